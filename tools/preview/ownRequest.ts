import type { IncomingMessage } from 'node:http';

/**
 * Listening on loopback does not keep websites out: a page can post to this port, which
 * shows in `Origin`, or point its own name at 127.0.0.1, which shows in `Host`.
 */
export function isOwnRequest({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost']
    .map(name => new URL(`http://${name}:${socket.localPort}`))
    .some(
      ({ host, origin }) =>
        headers.host?.toLowerCase() === host &&
        (headers.origin === undefined || headers.origin === origin),
    );
}
