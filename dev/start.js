const {buildPreviewBundle, startDevServer} = require('./startDevServer');

const DEFAULT_PORT = 8081;

async function startDevelopment() {
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const {origin, metroProcess} = await startDevServer({
    port,
    onOutput: (text) => process.stdout.write(text),
  });
  metroProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => process.exit(0));

  console.log(`\nBrowser preview: ${origin}/`);
  console.log('Building the preview. The first build takes about a minute.\n');
  // Metro stays up after a failed build, and rebuilds when the source is fixed.
  await buildPreviewBundle(origin).then(
    () => console.log(`\nPreview ready: ${origin}/`),
    (error) => console.error(error.message),
  );
}

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
