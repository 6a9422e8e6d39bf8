/** The client over the axios build and the XMLHttpRequest that a phone runs, with only the native module stood in for. */
import { GITHUB_COM } from '../../src/core/github/hosts';
import { LIMITS } from '../../src/core/model/limits';

jest.mock('axios', () => {
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('../../node_modules/axios/dist/browser/axios.cjs');
});
jest.mock('react-native/Libraries/Network/RCTNetworking', () => {
  const events = new (require('node:events').EventEmitter)();
  const networking = {
    emit: (name, ...args) => events.emit(name, [1, ...args]),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    sendRequest: jest.fn((...args) => args[8](1)),
    abortRequest: jest.fn(),
  };
  return { __esModule: true, default: networking };
});

const native = jest.requireMock(
  'react-native/Libraries/Network/RCTNetworking',
).default;
const { Client } = require('../../src/core/github/client');

/** Starts a request, and gives a way to send its reply in parts. */
async function begin() {
  jest.clearAllMocks();
  const url = `${GITHUB_COM.apiBase}/user`;
  const client = new Client({ bases: GITHUB_COM, token: 'a', now: Date.now });
  const outcome = client.get(url).catch(error => error);
  await new Promise(setImmediate);
  native.emit('didReceiveNetworkResponse', 200, {}, url);
  const send = (text, loaded) =>
    native.emit('didReceiveNetworkIncrementalData', text, loaded, -1);
  return { outcome, send };
}

test('a reply that comes in parts is read whole', async () => {
  const { outcome, send } = await begin();
  send('{"login":', 9);
  send('"me"}', 14);
  native.emit('didCompleteNetworkResponse', null, false);

  expect(await outcome).toMatchObject({ body: { login: 'me' } });
});

test.each([
  ['iOS', LIMITS.replyBytes + 1],
  // It counts the bytes once, before it reads any.
  ['Android', 0],
])(
  'on %s, a reply that never ends is cut off once it passes the limit',
  async (_, loaded) => {
    const { outcome, send } = await begin();
    const incremental = native.sendRequest.mock.calls[0][6];
    expect(incremental).toBe(true);
    send('[', 0);
    send('1,'.repeat(LIMITS.replyBytes / 2), loaded);

    expect(await outcome).toMatchObject({ kind: 'tooLarge' });
    expect(native.abortRequest).toHaveBeenCalledWith(1);
  },
);
