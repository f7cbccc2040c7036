import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

/**
 * Serves `answer({method, url, headers, body})`, which gives
 * `{status?, headers?, body}`, on a free loopback port. Returns `{url, close}`.
 */
export async function serveOnLoopback(answer) {
  const server = createServer(async (request, response) => {
    try {
      const {
        status = 200,
        headers,
        body,
      } = await answer({
        method: request.method,
        url: new URL(request.url, 'http://127.0.0.1'),
        headers: request.headers,
        body: await text(request),
      });
      response.writeHead(status, headers).end(body);
    } catch (error) {
      response.writeHead(500).end(error.stack);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
