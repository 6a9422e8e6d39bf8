import type { Repo } from '../world/repo';

const COLORS = {
  bug: 'd73a4a',
  enhancement: 'a2eeef',
  documentation: '0075ca',
  'good first issue': '7057ff',
  'help wanted': '008672',
  performance: 'fbca04',
  security: 'b60205',
  dependencies: '0366d6',
  'needs review': 'e99695',
  'priority: high': 'd93f0b',
  'area: ui': 'c5def5',
  'area: api': 'bfd4f2',
};

export const LABELS = Object.keys(COLORS);
/** Those that GitHub does not give a new repository. */
export const OWN_LABELS = LABELS.slice(5);

/** Gives a repository the usual labels in their usual colours. */
export function paintLabels(repo: Repo): void {
  Object.entries(COLORS).forEach(([name, color]) =>
    repo.label(name, { color }),
  );
}
