import { parseHost } from '../../../src/core/github/hosts';
import { createHarness, DAY, MINUTE } from '../../support/harness';
import { ACTIVITY, openItem, pick } from './activity';
import { Device } from './device';
import { Model } from './model';

const AGES = [10 * DAY, 2 * DAY, MINUTE, 0];
const COMPANY = 'git.acme.test';

/** The manual's defaults. */
const SETTINGS = {
  syncInvolved: true,
  syncComments: true,
  syncStatuses: true,
  syncReviews: true,
  syncLabels: true,
  syncLinks: false,
  replyMarksRead: true,
};

/** Repositories with some past, of which the third is not watched, and quiet ones. */
function fill(scene, github, { items, quietRepos, server, slowness }) {
  Object.assign(github, server);
  // Accounts sync side by side, on one clock.
  if (slowness)
    github.slow = ms =>
      scene.h.clock.advance((ms * slowness) / scene.models.length);
  github.addTeam('acme/eng');
  github.addTeam('acme/core', { members: ['me'], parent: 'acme/eng' });
  github.addTeam('acme/web', { members: ['third'] });
  for (const [place, n] of items) {
    const name = `acme/app${place}`;
    const repo =
      github.findRepo(name) ?? github.addRepo(name, { watched: place !== 2 });
    github.ago(pick(AGES, n, 2), () => {
      const item = openItem(repo, n);
      ACTIVITY.comment(scene, item, Math.floor(n / 4));
      if (n % 7 === 0) item.close();
    });
  }
  for (let index = 0; index < quietRepos; index++)
    github.addRepo(`acme/quiet${index}`);
}

/** The servers, and a model for each account. A second server gives the same ids as the first. */
export function setScene(plan) {
  const h = createHarness();
  const accounts = [['github.com', h.github, 'me']];
  if (plan.second === 'account')
    accounts.push(['github.com', h.github, 'third']);
  if (plan.second === 'server')
    accounts.push([COMPANY, h.addWorld(COMPANY), 'me']);

  const settings = { ...SETTINGS, ...plan.settings };
  const now = () => h.clock.time + h.clock.skew;
  const models = accounts.map(([host, github, login], index) =>
    Object.assign(new Model(github, login, settings, now), {
      host,
      token: github.addToken(`ghp_${index}`, { login }),
    }),
  );
  if (plan.second === 'account')
    [models[0].beside, models[1].beside] = [models[1], models[0]];
  const worlds = [...new Set(models.map(({ github }) => github))];
  const scene = { h, models, worlds, device: new Device(h) };
  worlds.forEach(github => fill(scene, github, plan));
  for (const model of models) {
    for (const repo of model.github.repos)
      ['pr', 'issue'].forEach(kind => model.feed(repo, kind));
  }
  return scene;
}

/** The account and the item that a step is about. */
export function aim({ models }, { account = 0, target = 0 }) {
  const model = pick(models, account);
  return [model, pick(model.github.items, target)];
}

/** What the user types into the server's form. */
export const formOf = ({ host, token }) => ({
  bases: parseHost(host),
  token,
  label: '',
  enabled: true,
});

export async function connect({ h, models, device }, { settings }) {
  await device.launch();
  await h.tracker.updateSettings(settings);
  for (const model of models)
    model.id = (await h.tracker.servers.add(formOf(model))).id;
}
