export default function stopServer() {
  globalThis.devServer.stop();
}
