import axios from 'axios';
import { Agent } from 'node:https';
import { listenWithOwnCertificate } from '../../../tools/fake-github/http/secureServer';
import { relay } from '../../../tools/fake-github/http/server';
import { createHarness } from '../../support/harness';

/** Every name leads to loopback, so that no request leaves this computer. */
const lookup = (_name, _options, done) =>
  done(null, [{ address: '127.0.0.1', family: 4 }]);

/** The real core, talking through Node's HTTPS client to servers on loopback. */
export function overSockets() {
  const h = createHarness();
  const hosts = [];
  const network = {
    h,
    /** Replaces the 20 seconds that the app waits. */
    timeout: undefined,

    /** A host that serves the fake GitHub, except where its `intercept` answers and returns something. */
    async listen(name, certifiedName = name) {
      const server = await listenWithOwnCertificate(
        (request, response) => {
          host.requests.push(request);
          if (!host.intercept?.(request, response))
            relay(host.handler, host.url + request.url, request, response);
        },
        [certifiedName],
      );
      const host = {
        ...server,
        url: server.url.replace('127.0.0.1', name),
        trusted: true,
        handler: h.github,
        intercept: undefined,
        requests: [],
      };
      hosts.push(host);
      return host;
    },
    close: () => Promise.all(hosts.map(host => host.close())),
  };

  const send = config =>
    axios.getAdapter('http')({
      ...config,
      proxy: false,
      timeout: network.timeout ?? config.timeout,
      httpsAgent: new Agent({
        lookup,
        ca: hosts.filter(host => host.trusted).map(host => host.certificate),
      }),
    });
  h.start(port => (port.send ? { send } : port));
  return network;
}
