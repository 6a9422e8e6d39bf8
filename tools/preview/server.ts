import type { RequestListener } from 'node:http';
import {
  listenOnLoopback,
  relay,
  type RunningServer,
} from '../fake-github/http/server';
import {
  CONNECT_HASH,
  DEMO_ORIGIN,
  DEMO_PATH,
  NEW_DEMO_PATH,
} from './addresses';
import { createDemo } from './demo';
import type { StaticFiles } from './files';
import { isOwnRequest } from './ownRequest';

const MAX_DEMOS = 5;

/**
 * Serves the app on loopback. Each demo gets a port of its own, and so its own
 * browser storage: it starts clean and never mixes with a real server's data.
 */
export async function startPreview(
  files: StaticFiles,
  port: number,
): Promise<RunningServer> {
  const demos: RunningServer[] = [];

  async function startDemo(): Promise<string> {
    const demo = await listenOnLoopback(site(), 0);
    if (demos.push(demo) > MAX_DEMOS) {
      await demos.shift()?.close();
    }
    return `${demo.url}/${CONNECT_HASH}`;
  }

  function site(): RequestListener {
    const github = createDemo();
    return async (request, response) => {
      const { url = '/', method } = request;
      const file = files.get(url.replace(/\?.*/, ''));
      if (!isOwnRequest(request)) {
        const own = `http://127.0.0.1:${request.socket.localPort}/`;
        response.writeHead(403).end(`The preview answers only at ${own}`);
      } else if (url.startsWith(`${DEMO_PATH}/`)) {
        const address = url.replace(DEMO_PATH, DEMO_ORIGIN);
        await relay(github, address, request, response);
      } else if (url === NEW_DEMO_PATH && method === 'POST') {
        response.end(await startDemo());
      } else if (file) {
        const headers = {
          'content-type': file.type,
          'cache-control': 'no-cache',
        };
        response.writeHead(200, headers).end(file.content);
      } else {
        response.writeHead(404).end('Not found');
      }
    };
  }

  const main = await listenOnLoopback(site(), port);
  return {
    url: main.url,
    async close() {
      await Promise.all([main, ...demos].map(server => server.close()));
    },
  };
}
