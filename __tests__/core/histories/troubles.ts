/** What can go wrong while the app works. Each arms itself, and gives a test of whether it struck. */
import { pick } from './activity';

const FORBIDDEN = {
  reply: { status: 403, headers: {}, body: '{"message":"Forbidden"}' },
};

const REPLIES = {
  timeout: 'timeout',
  offline: 'offline',
  unauthorized: 401,
  forbidden: FORBIDDEN,
  notFound: 404,
  tooManyRequests: { status: 429, retryAfter: 60 },
  rateLimited: 'rateLimited',
  badGateway: 502,
  cutOff: 'cutOff',
  loginPage: 'loginPage',
};

function fail({ github }, fault, options) {
  const rule = github.fail(fault, options);
  return () => rule.hits > 0;
}

const TIMES = [1, 2, Infinity];

export const FAULTS = Object.fromEntries(
  Object.entries(REPLIES).map(([name, fault]) => [
    name,
    (scene, n) =>
      fail(scene, fault, { nth: 1 + (n % 7), times: pick(TIMES, n) }),
  ]),
);

/** Spoils one node in answers that are otherwise good, near what changed last. */
function partialData(scene, n) {
  const { items } = scene.github;
  const item = items.reduce((a, b) => (b.updatedAt >= a.updatedAt ? b : a));
  const { id } = pick([item, item, item.repo, ...item.replies.slice(-2)], n);
  const as = pick(['forbid', 'malform'], n, 4);
  return fail(scene, { node: id, as }, { nth: 1 + (n % 4), times: Infinity });
}

function fullStorage({ h }, n) {
  let room = n % 12;
  h.storage.beforeWrite = () => {
    if (room-- <= 0) throw new Error('database or disk is full');
  };
  return () => room < 0;
}

function lockedKeychain({ h }) {
  h.secrets.locked = true;
  return () => true;
}

function kill({ device }, n) {
  device.fuse = n;
  return () => device.fuse < 0;
}

export const TROUBLES = {
  ...FAULTS,
  partialData,
  fullStorage,
  lockedKeychain,
  kill,
};

export function disarm({ h, worlds, device }) {
  for (const github of worlds) {
    github.clearFaults();
    github.beforeRequest = undefined;
    github.maxTimelines = Infinity;
  }
  h.storage.beforeWrite = undefined;
  h.secrets.locked = false;
  device.fuse = Infinity;
}
