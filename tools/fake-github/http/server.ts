import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Handler } from './router';
import type { HeaderMap } from './types';

export interface RunningServer {
  /** `http://127.0.0.1:PORT` */
  url: string;
  close(): Promise<void>;
}

/** Answers a Node request as if it had been made to `url`. */
export async function relay(
  handler: Handler,
  url: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const headers: HeaderMap = {};
  for (const [name, value] of Object.entries(request.headers)) {
    headers[name] = String(value);
  }
  try {
    const { method = 'GET' } = request;
    const body = await text(request);
    const reply = await handler.handle({ method, url, headers, body });
    if (reply.failure === 'offline') {
      response.destroy();
    } else if (reply.failure !== 'timeout') {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    }
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}

export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<RunningServer> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves a world on loopback with Enterprise Server's paths. A time-out never answers. */
export async function serve(
  handler: Handler,
  port = 0,
): Promise<RunningServer> {
  const server: RunningServer = await listenOnLoopback(
    (request, response) =>
      relay(handler, server.url + request.url, request, response),
    port,
  );
  return server;
}
