import { Finder } from '../../src/core/query';
import { makeItem } from '../support/makeItem';
import { list, scopeOf, titled } from './lists';

const items = titled('Timeout', 'In the body', 'In a comment');
const stored = {
  body: { [items[1].key]: 'A TIMEOUT in the café' },
  comments: { [items[2].key]: 'Also a timeout' },
};
const reader = () =>
  jest.fn(async (keys, place) => keys.map(key => stored[place][key] ?? ''));
const running = new AbortController().signal;

async function search(
  among,
  query,
  { finder = new Finder(), read = reader(), commentsOff = false } = {},
) {
  for (;;) {
    const shown = list(among, query, { finder, commentsOff });
    if (!shown.reading) {
      return shown;
    }
    await shown.reading(read, running);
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
])('%s', async (query, titles) => {
  expect((await search(items, query)).titles).toEqual(titles);
});

test('reads only what the other terms leave, and only once', async () => {
  const [finder, read] = [new Finder(), reader()];
  const query = `timeout in:body #${items[1].row.number}`;
  await search(items, query, { finder, read });
  await search(items.with(1, { ...items[1], muted: true }), query, {
    finder,
    read,
  });
  expect(read.mock.calls).toEqual([[[items[1].key], 'body']]);
});

test('an item that was fetched again is read again', async () => {
  const finder = new Finder();
  await search(items, 'timeout in:body', { finder });
  const edited = items.with(0, { ...items[0], row: { ...items[0].row } });
  const read = async keys => keys.map(() => 'timeout');
  expect(
    (await search(edited, 'timeout in:body', { finder, read })).count,
  ).toBe(2);
});

test('a long search stops when told to, and ends when left to run', async () => {
  const many = Array.from({ length: 1200 }, () => makeItem());
  const stop = new AbortController();
  const read = jest.fn(async keys => {
    stop.abort();
    return keys.map(() => 'word');
  });
  await list(many, 'word in:body').reading(read, stop.signal);
  expect(read).toHaveBeenCalledTimes(1);
  expect((await search(many, 'word in:body', { read })).count).toBe(1200);
});

test('a view that searches text has an unread count too', async () => {
  const finder = new Finder();
  const scope = scopeOf(items.map(item => ({ ...item, unreadCount: 2 })));
  const views = [{ query: 'timeout in:body' }];
  await finder.countUnread(scope, views).reading(reader(), running);
  expect(finder.countUnread(scope, views)).toEqual({
    counts: [2],
    reading: null,
  });
});

test.each([
  ['localhost:3000', 'See localhost:3000'],
  ['🐛', 'A :bug: here'],
])('%s is looked for in the text', async (word, text) => {
  const read = async keys =>
    keys.map(key => (key === items[1].key ? text : ''));
  expect(await search(items, `${word} in:body`, { read })).toMatchObject({
    titles: ['In the body'],
    faults: [],
  });
});

test('comments are read again when their sync option changes', async () => {
  const [finder, query] = [new Finder(), 'timeout in:comments'];
  const off = {
    finder,
    commentsOff: true,
    read: async keys => keys.map(() => ''),
  };
  expect(await search(items, query, off)).toMatchObject({
    count: 0,
    faults: [{ kind: 'noComments' }],
  });
  expect((await search(items, query, { finder })).count).toBe(1);
  expect((await search(items, query, off)).count).toBe(0);
});
