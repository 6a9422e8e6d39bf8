import {
  changeWorkload,
  FakeGitHub,
  workloadL,
  workloadS,
  workloadSkewed,
  type Item,
} from '../../tools/fake-github';
import { START } from './client';

const world = () => new FakeGitHub({ now: () => START });

const involvesMe = (item: Item) =>
  item.assignees.includes('me') ||
  [item, ...item.replies].some(
    post => post.author === 'me' || post.body.includes('@me'),
  );

it.each([
  ['S', workloadS, 1],
  ['L', workloadL, 10],
])('builds workload %s as defined', (_, fill, scale) => {
  const { repos, items } = fill(world());
  const pulls = repos.flatMap(repo => repo.pulls);
  const shapes = (values: unknown[]) => [...new Set(values.map(String))];
  expect(repos).toHaveLength(50 * scale);
  expect(
    shapes(repos.map(repo => [repo.pulls.length, repo.issues.length])),
  ).toEqual(['20,20']);
  expect(
    shapes(
      items.map(item => [item.state, item.comments.length, item.labels.length]),
    ),
  ).toEqual(['OPEN,5,2']);
  expect(
    shapes(pulls.map(pull => [pull.replies.length - 5, pull.head.runs.length])),
  ).toEqual(['2,4']);
  expect(items.filter(involvesMe).length).toBe(40 * scale);
  expect(pulls.filter(involvesMe).length).toBe(20 * scale);
  const unfinished = pulls.filter(pull => pull.head.rollup !== 'SUCCESS');
  expect(unfinished.map(pull => [pull.head.rollup, involvesMe(pull)])).toEqual(
    Array(10 * scale).fill(['PENDING', true]),
  );
  expect(items.every(item => item.updatedAt < START)).toBe(true);
});

it('gives the same text for the same seed', () => {
  const titles = (seed: number) =>
    workloadS(world(), seed).items.map(item => item.title);
  expect(titles(2)).toEqual(titles(2));
  expect(titles(2)).not.toEqual(titles(3));
});

it('changes one pull request and one issue in each of 5 repositories', () => {
  const github = workloadS(world());
  changeWorkload(github);
  const changed = github.items.filter(item => item.updatedAt === START);
  expect(changed.length).toBe(10);
  expect(new Set(changed.map(item => item.repo.id + item.type)).size).toBe(10);
  expect(new Set(changed.map(item => item.repo.id)).size).toBe(5);
});

it('builds the skewed world', () => {
  const { issues } = workloadSkewed(world()).repos[0];
  const { comments, body, labels } = issues.at(-1)!;
  expect([issues, comments, body, labels].map(({ length }) => length)).toEqual([
    10_000, 2000, 65_536, 100,
  ]);
});
