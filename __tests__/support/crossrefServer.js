import {once} from 'node:events';
import http from 'node:http';

/** Starts a loopback server that records its requests and answers with `respond(request, response)`. */
export async function startCrossrefServer(respond) {
  const requests = [];
  const server = http.createServer((request, response) => {
    requests.push(request);
    respond(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export function sendWork(response, message) {
  response.setHeader('Content-Type', 'application/json');
  response.end(
    JSON.stringify({
      status: 'ok',
      'message-type': 'work',
      message: {DOI: '10.1000/example', ...message},
    }),
  );
}
