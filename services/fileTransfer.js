import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/plain': 'public.plain-text',
};

export const fileTransfer = {
  /** Offers `text` as a file through the share sheet. */
  async shareFile({name, mimeType, text}) {
    const file = new File(Paths.cache, name);
    file.create({overwrite: true});
    file.write(text);
    await shareAsync(file.uri, {
      mimeType,
      UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
    });
  },

  /** Resolves to `{size, readText}`, or to null when the picker is cancelled. */
  async pickFile() {
    // No type filter: mail and chat apps save JSON under various MIME types.
    const {canceled, result: file} = await File.pickFileAsync({
      mimeTypes: '*/*',
    });
    return canceled ? null : {size: file.size, readText: () => file.text()};
  },
};
