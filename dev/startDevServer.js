const {spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const {setTimeout: delay} = require('node:timers/promises');

const {createProxyServer} = require('httpxy');

const PAGE_PATH = path.join(__dirname, 'index.html');
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function findFreePort() {
  const server = http.createServer().listen(0);
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(metroOrigin, metroProcess) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (metroProcess.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${metroOrigin}/status`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Metro did not start at ${metroOrigin}: ${metroProcess.stderr.read() ?? ''}`,
  );
}

/** Serves the preview page at the root, where Metro would serve a manifest, and forwards the rest. */
function createFrontServer(metroOrigin) {
  // A reused connection fails if Metro closes it at that moment.
  const agent = new http.Agent({keepAlive: false});
  const proxy = createProxyServer({target: metroOrigin, agent});
  const server = http.createServer((request, response) => {
    if (request.url.split('?')[0] === '/') {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(fs.readFileSync(PAGE_PATH));
    } else {
      proxy.web(request, response).catch(() => response.destroy());
    }
  });
  server.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
  });
  return server;
}

/**
 * Starts one server on `port` (0 for any) for the phone and the browser preview.
 * `onOutput` receives Metro's log. Resolves to `{origin, metroProcess, stop}`.
 */
async function startDevServer({port = 0, onOutput = () => {}} = {}) {
  const metroPort = await findFreePort();
  const metroOrigin = `http://localhost:${metroPort}`;
  const metroProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      ...['--dev-client', '--scheme', 'dewlight'],
      '--port',
      String(metroPort),
    ],
    {
      cwd: path.join(__dirname, '..'),
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {...process.env, ...EXPO_ENVIRONMENT},
    },
  );
  process.on('exit', () => metroProcess.kill());
  await waitUntilListening(metroOrigin, metroProcess);

  const server = createFrontServer(metroOrigin).listen(port);
  await once(server, 'listening');
  const origin = `http://localhost:${server.address().port}`;
  for (const stream of [metroProcess.stdout, metroProcess.stderr]) {
    stream.setEncoding('utf8');
    stream.on('data', (text) => onOutput(text.replaceAll(metroOrigin, origin)));
  }

  function stop() {
    metroProcess.kill();
    server.close();
    server.closeAllConnections();
  }
  return {origin, metroProcess, stop};
}

/** Builds the preview bundle ahead of the first visit. */
async function buildPreviewBundle(origin, {isProduction = false} = {}) {
  const response = await fetch(
    `${origin}/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Preview bundle failed with status ${response.status}: ${body.slice(0, 2000)}`,
    );
  }
}

module.exports = {buildPreviewBundle, EXPO_ENVIRONMENT, startDevServer};
