import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE } from '../support/harness';
import {
  h,
  inTurn,
  open,
  openURL,
  press,
  repo,
  settled,
  startOpening,
  until,
} from './detailSetup';

const newsLine = () => screen.queryByText(/^Since you last looked:/);

/** The list reuses its views, so their own order says nothing. */
const order = () =>
  screen
    .getByTestId('conversation')
    .queryAll(view => view.props.index !== undefined)
    .sort((a, b) => a.props.index - b.props.index)
    .flatMap(row => row.queryAll(view => view.type === 'Text'))
    .flatMap(
      ({ children }) => /^New$|“.*”|^Said \w+/.exec(children.join('')) ?? [],
    );

test('what is new is summed up, and gathered under the rule until the next visit', async () => {
  const pull = repo.openPull({ by: 'ana', title: 'Fix', reviewers: ['me'] });
  h.clock.advance(MINUTE);
  const { thread } = pull.review('bo', 'COMMENTED').inline('Said first');
  inTurn(() => pull.comment('bo', 'Said second'));
  await h.connect();
  await open(pull);
  await screen.unmount();

  // It was committed before the last look, and pushed after it.
  h.github.ago(1.5 * MINUTE, () => pull.push('ana', 'Late'));
  inTurn(
    () => thread.reply('ana', 'Said third'),
    () => pull.review('bo', 'APPROVED'),
  );
  await h.sync();
  await open(pull);
  expect(newsLine()).toHaveTextContent(
    'Since you last looked: 1 comment, 1 commit, bo approved',
  );
  expect(order()).toEqual([
    '“Fix”',
    'Said second',
    'New',
    '“Late”',
    'Said first',
    'Said third',
  ]);

  await screen.unmount();
  await open(pull);
  expect(newsLine()).toBeNull();
  expect(order()).toEqual([
    '“Fix”',
    'Said first',
    'Said third',
    '“Late”',
    'Said second',
  ]);
});

describe('a comment that only the opening refresh brings', () => {
  async function openWhile(meanwhile) {
    const pull = repo.openPull({ by: 'me' });
    await h.connect();
    pull.comment('ana', 'Said late');
    let answer;
    h.github.beforeRequest = () => new Promise(resolve => (answer = resolve));
    await startOpening(pull);
    await until(() => expect(answer).toBeDefined());
    await meanwhile();
    await act(() => answer());
    await settled();
    return () => h.item(pull).unreadCount;
  }

  async function scroll() {
    const list = screen.getByTestId('conversation');
    const size = { width: 400, height: 900 };
    await fireEvent(screen.getByTestId('conversation-pane'), 'layout', {
      nativeEvent: { layout: size },
    });
    await fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 60 },
        contentSize: size,
        layoutMeasurement: size,
      },
    });
  }

  test('is read if the view can still go to it', async () => {
    const unread = await openWhile(() => {});
    expect(unread()).toBe(0);
    expect(screen.getByTestId('unread-mark')).toBeTruthy();
    expect(screen.queryByText('1 new comment')).toBeNull();
  });

  test.each([
    ['the user has scrolled', scroll],
    ['it comes late', () => h.clock.advance(6000)],
  ])('waits for its button if %s', async (_, meanwhile) => {
    const unread = await openWhile(meanwhile);
    expect(unread()).toBe(1);
    await press('1 new comment');
    await until(() => expect(unread()).toBe(0));
    expect(screen.queryByText('1 new comment')).toBeNull();
  });

  test('stays unread if the user has left', async () => {
    const unread = await openWhile(() => screen.unmount());
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(unread()).toBe(1);
  });
});

test('Mark all read takes the marks away', async () => {
  const pull = repo.openPull({ by: 'me' });
  pull.comment('ana');
  await h.connect();
  await open(pull);
  expect(screen.getAllByTestId(/unread-mark|news-rule/)).toHaveLength(2);
  await press('Mark all read');
  await until(() => expect(newsLine()).toBeNull());
  expect(screen.queryByTestId(/unread-mark|news-rule/)).toBeNull();
});

test.each([
  ['push', (from, _to) => `pull/1/files/${from}..HEAD`],
  ['forcePush', (from, to) => `compare/${from}..${to}`],
])('after a %s, "New commits" compares with my review', async (push, path) => {
  const pull = repo.openPull({ by: 'ana' });
  const reviewed = pull.head.oid;
  pull.review('me', 'CHANGES_REQUESTED');
  await h.connect();
  pull[push]();
  await open(pull);
  for (const link of screen.getAllByRole('link', { name: /New commits/ }))
    await fireEvent.press(link);
  const url = `https://github.com/acme/app/${path(reviewed, pull.head.oid)}`;
  expect(openURL.mock.calls).toEqual([[url], [url]]);
});
