import type { FakeGitHub } from '../../fake-github/fakeGitHub';
import type { CheckState } from '../../fake-github/world/commit';
import type { Pull } from '../../fake-github/world/pull';
import type { Repo } from '../../fake-github/world/repo';
import { CATALOG } from './catalog';

const LABEL_COLORS = {
  'kind/bug': 'd73a4a',
  'kind/feature': 'a2eeef',
  'kind/docs': '0075ca',
  'kind/perf': 'fbca04',
  'area: ui': 'c5def5',
  'area: api': 'bfd4f2',
  'area: offline': 'd4c5f9',
  'priority: high': 'd93f0b',
  'priority: low': 'c2e0c6',
  'good first issue': '7057ff',
  'help wanted': '008672',
  'needs review': 'e99695',
  security: 'b60205',
  dependencies: '0366d6',
};

/** What the demo's items are written with. */
export interface Company {
  me: string;
  /** Gives a repository, making it if need be. Only the catalog's are watched. */
  repo(name: string): Repo;
  /** Runs `act` that many minutes ago. */
  ago<Result>(minutes: number, act: () => Result): Result;
}

export function addCompany(github: FakeGitHub): Company {
  const me = github.login;
  const parent = github.addTeam('wayfare/engineering').name;
  github.addTeam('wayfare/apps', {
    parent,
    members: [me, 'priya-n', 'omar-h', 'kwame-b'],
  });
  github.addTeam('wayfare/backend', {
    parent,
    members: [me, 'chen-wei', 'lucia-r'],
  });

  function addRepo(name: string): Repo {
    const watched = CATALOG.some(entry => entry.name === name);
    const repo = github.addRepo(name, { watched });
    Object.entries(LABEL_COLORS).forEach(([label, color]) =>
      repo.label(label, { color }),
    );
    return repo;
  }
  return {
    me,
    repo: name => github.findRepo(name) ?? addRepo(name),
    ago: (minutes, act) => github.ago(minutes * 60_000, act),
  };
}

/** Runs the repository's checks: the last gets `state`, and the others pass. */
export function runChecks(
  pull: Pull,
  state: CheckState = 'SUCCESS',
  title?: string,
): Pull {
  const entry = CATALOG.find(({ name }) => name === pull.repo.fullName);
  const names = entry?.checks ?? ['lint', 'unit tests'];
  names.slice(0, -1).forEach(name => pull.check(name, 'SUCCESS'));
  names.slice(-1).forEach(name => pull.check(name, state, { title }));
  return pull;
}
