/** Shares a file as a download, and picks one with a file input. */
export function createBrowserFileTransfer(isShareFailing) {
  return {
    async shareFile({name, mimeType, text}) {
      if (isShareFailing) {
        throw new Error('Simulated share failure');
      }
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
      link.download = name;
      link.click();
    },

    pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      return new Promise((resolve) => {
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const [file] = input.files;
          resolve({size: file.size, readText: () => file.text()});
        };
        input.click();
      });
    },
  };
}
