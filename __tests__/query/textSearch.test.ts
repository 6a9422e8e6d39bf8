import { filterOf, parse, TextSearch } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { list, titled } from './lists';

const items = titled('Timeout', 'In the body', 'In a comment');
const stored = {
  body: { [items[1].key]: 'A TIMEOUT in the café' },
  comments: { [items[2].key]: 'Also a timeout' },
};
const reader = () =>
  jest.fn(async (keys, place) => keys.map(key => stored[place][key] ?? ''));
const running = new AbortController().signal;

const searchFor = query =>
  new TextSearch(filterOf(parse(query), { now: 0 }).sought);

async function searched(
  among,
  query,
  { search = searchFor(query), read = reader() } = {},
) {
  for (;;) {
    const shown = list(among, query, { search });
    if (shown.undecided.length === 0) return shown;
    await search.readRound(shown.undecided, read, running);
  }
}

test.each([
  ['timeout', ['Timeout']],
  ['timeout in:body', ['In the body']],
  ['in:comments timeout', ['In a comment']],
  ['timeout in:title,body', ['Timeout', 'In the body']],
  ['timeout in:body in:comments -cafe', ['In a comment']],
  ['timeout -in:title', ['In the body', 'In a comment']],
  ['in:body', ['Timeout', 'In the body', 'In a comment']],
  ['cafe OR also in:body,comments', ['In the body', 'In a comment']],
  ['NOT (cafe OR also) in:body,comments', ['Timeout']],
  [`cafe OR #${items[0].row.number} in:body`, ['Timeout', 'In the body']],
])('%s', async (query, titles) => {
  expect((await searched(items, query)).titles).toEqual(titles);
});

test('reads only what the other terms leave, and only once', async () => {
  const query = `timeout in:body #${items[1].row.number}`;
  const options = { search: searchFor(query), read: reader() };
  await searched(items, query, options);
  await searched(items.with(1, { ...items[1], muted: true }), query, options);
  expect(options.read.mock.calls).toEqual([[[items[1].key], 'body']]);
});

test('an item that was fetched again is read again', async () => {
  const query = 'timeout in:body';
  const search = searchFor(query);
  await searched(items, query, { search });
  const edited = items.with(0, { ...items[0], row: { ...items[0].row } });
  const read = async keys => keys.map(() => 'timeout');
  expect((await searched(edited, query, { search, read })).count).toBe(2);
});

describe('a long search', () => {
  const query = 'word in:body';
  const many = Array.from({ length: 1200 }, () => makeItem());
  const read = async keys => keys.map(() => 'word');

  test('shows matches before it ends, and ends when left to run', async () => {
    const search = searchFor(query);
    await search.readRound(many, read, running);
    expect(list(many, query, { search }).count).toBe(25);
    expect((await searched(many, query, { search, read })).count).toBe(1200);
  });

  test('stops when told to', async () => {
    const [stop, spy] = [new AbortController(), jest.fn(read)];
    const round = searchFor(query).readRound(many, spy, stop.signal);
    stop.abort();
    await round;
    expect(spy).not.toHaveBeenCalled();
  });
});

test.each([
  ['localhost:3000', 'See localhost:3000'],
  ['🐛', 'A :bug: here'],
])('%s is looked for in the text', async (word, text) => {
  const read = async keys =>
    keys.map(key => (key === items[1].key ? text : ''));
  expect(await searched(items, `${word} in:body`, { read })).toMatchObject({
    titles: ['In the body'],
    faults: [],
  });
});

test('says so when comments are not synced', () => {
  expect(
    list(items, 'timeout in:comments', { commentsOff: true }).faults,
  ).toEqual([{ kind: 'noComments' }]);
});
