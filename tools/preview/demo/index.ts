import { FakeGitHub } from '../../fake-github/fakeGitHub';
import { paintLabels } from '../../fake-github/workloads/labels';
import { Writer } from '../../fake-github/workloads/writer';
import { DEMO_TOKEN } from '../addresses';
import { keepBusy } from './activity';
import { CATALOG, VIEWER } from './catalog';
import { addEveryday } from './everyday';
import { addFeatured } from './featured';

/** A small company's GitHub, in which things keep happening. */
export function createDemo(now?: () => number): FakeGitHub {
  const github = new FakeGitHub({
    now,
    login: VIEWER,
    token: DEMO_TOKEN,
    inlineAvatars: true,
  });
  const writer = new Writer(2024);
  for (const entry of CATALOG) {
    const repo = github.addRepo(entry.name);
    paintLabels(repo);
    addEveryday(repo, entry, writer);
    addFeatured(github, repo);
  }
  keepBusy(github, writer);
  return github;
}
