import {buildPreviewBundle, startDevServer} from '../../dev/startDevServer';

export default async function startServer() {
  globalThis.devServer = await startDevServer();
  process.env.PREVIEW_ORIGIN = globalThis.devServer.origin;
  await buildPreviewBundle(process.env.PREVIEW_ORIGIN, {isProduction: true});
}
