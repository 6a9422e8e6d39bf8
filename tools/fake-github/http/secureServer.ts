import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { generate } from 'selfsigned';

/** Listens on loopback with a certificate that only a client who is given it will trust, as a company's server might. */
export async function listenWithOwnCertificate(
  listener: RequestListener,
  hostNames: string[] = [],
) {
  const { private: key, cert } = await generate(
    // Of trusted certificates that share a subject, OpenSSL tries only one.
    [{ name: 'commonName', value: `Fake GitHub ${randomUUID()}` }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [
            { type: 7, ip: '127.0.0.1' },
            ...hostNames.map(value => ({ type: 2 as const, value })),
          ],
        },
      ],
    },
  );
  const server = createServer({ key, cert }, listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    certificate: cert,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
