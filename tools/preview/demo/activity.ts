import type { FakeGitHub } from '../../fake-github/fakeGitHub';
import { LABELS } from '../../fake-github/workloads/labels';
import type { Writer } from '../../fake-github/workloads/writer';
import type { Item } from '../../fake-github/world/item';
import { VIEWER } from './catalog';
import { mention, pullBody, remark } from './text';

type Happening = (github: FakeGitHub, writer: Writer) => void;

const isOpen = (item: Item) => item.state === 'OPEN';

const openPulls = (github: FakeGitHub) =>
  github.repos.flatMap(repo => repo.pulls).filter(isOpen);

/** Picks one of the viewer's own items when there is one, since those alert. */
function pickMine<Kind extends Item>(items: Kind[], writer: Writer) {
  const mine = items.filter(item => item.author === VIEWER);
  const pool = mine.length > 0 ? mine : items;
  return writer.sample(pool, 1).at(0);
}

const commentOnMine: Happening = (github, writer) => {
  const item = pickMine(github.items.filter(isOpen), writer);
  item?.comment(writer.person(), remark(writer, item));
};

const commentAnywhere: Happening = (github, writer) => {
  const item = writer.pick(github.items.filter(isOpen));
  const body = writer.below(3) === 0 ? mention(writer) : remark(writer, item);
  item.comment(writer.person(), body);
};

const finishChecks: Happening = (github, writer) => {
  const pending = openPulls(github).filter(
    pull => pull.head.rollup === 'PENDING',
  );
  const pull = pickMine(pending, writer);
  const result = writer.below(3) === 0 ? 'FAILURE' : 'SUCCESS';
  pull?.head.runs
    .filter(run => run.completedAt === null)
    .forEach(run => pull.check(run.name, result));
};

const pushFix: Happening = (github, writer) => {
  const red = openPulls(github).filter(pull => pull.head.rollup === 'FAILURE');
  const pull = pickMine(red, writer);
  const names = pull?.head.runs.map(run => run.name);
  pull?.push();
  names?.forEach(name => pull?.check(name, 'IN_PROGRESS'));
};

const merge: Happening = (github, writer) => {
  const green = openPulls(github).filter(
    pull => pull.head.rollup === 'SUCCESS' && pull.mergeable === 'MERGEABLE',
  );
  writer.sample(green, 1).forEach(pull => pull.merge(writer.person()));
};

const openPull: Happening = (github, writer) => {
  const title = writer.title('pull');
  writer
    .pick(github.repos)
    .openPull({
      by: writer.person(),
      title,
      body: pullBody(title),
      labels: writer.sample(LABELS, 1),
      reviewers: writer.below(2) === 0 ? [VIEWER] : [],
    })
    .check('unit tests', 'IN_PROGRESS');
};

const ROUND = [
  commentOnMine,
  finishChecks,
  commentAnywhere,
  merge,
  commentOnMine,
  pushFix,
  finishChecks,
  openPull,
];

const PAUSE = 10_000;

/**
 * Makes something happen for every ten seconds that have passed, one round at
 * most. It runs when the app asks, so a demo left alone does not pile up work.
 */
export function keepBusy(github: FakeGitHub, writer: Writer): void {
  let lastTime = github.now();
  let turn = 0;
  github.beforeRequest = () => {
    github.clearLog();
    const due = Math.floor((github.now() - lastTime) / PAUSE);
    lastTime += due * PAUSE;
    for (let left = Math.min(due, ROUND.length); left > 0; left--) {
      ROUND[turn++ % ROUND.length]?.(github, writer);
    }
  };
}
