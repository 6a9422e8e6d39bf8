import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { Markdown } from '../../src/features/item/markdown';
import {
  fetchMock,
  openURL,
  show,
  shownText,
  withProviders,
} from './markdownSetup';

test.each([
  '![Shot](https://b.test/a.png)',
  '<img width="90" alt="Shot" src="https://b.test/a.png" />',
])('%s loads only when tapped', async source => {
  const getSize = jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, done) => done(400, 300));
  await show(source);
  expect(JSON.stringify(screen.toJSON())).not.toContain('a.png');
  expect(getSize).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByText('Tap to load from b.test'));
  await screen.findByRole('link', { name: 'Shot' });
  expect(JSON.stringify(screen.toJSON())).toContain('https://b.test/a.png');
});

test('an image that fails opens on the web instead', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_, _done, fail) => fail(new Error('404')));
  await show('![](https://b.test/a.png)');
  await fireEvent.press(screen.getByRole('button'));
  await fireEvent.press(await screen.findByText(/Could not load/));
  expect(openURL).toHaveBeenCalledWith('https://b.test/a.png');
});

describe('images', () => {
  const UUID = '0a1b2c3d-1111-2222-3333-444455556666';
  const UPLOAD = `https://git.test/user-attachments/assets/${UUID}`;
  let getSize;
  const fetched = () => getSize.mock.calls.map(([url]) => url);

  beforeEach(() => {
    getSize = jest
      .spyOn(Image, 'getSize')
      .mockImplementation((url, done) =>
        url.includes('badge') ? done(90, 20) : done(800, 600),
      );
  });

  test('one tap names the hosts and loads all, and a badge stays in its line', async () => {
    await show(
      '![A](https://a.test/a) ![B](https://b.test/b)\n\nBuild ![CI](https://c.test/badge) now',
    );
    await fireEvent.press(
      screen.getAllByText('Tap to load from a.test, b.test and 1 more host')[0],
    );
    const badge = await within(screen.getByText(/Build/)).findByRole('img', {
      name: 'CI',
    });
    expect(badge).toHaveStyle({ width: 90, height: 20 });
    expect(screen.getAllByRole('link')).toHaveLength(2);
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('a private upload loads from its signed address', async () => {
    const signed = `https://private-user-images.githubusercontent.com/1/2-${UUID}.png?jwt=a&b=1`;
    const signImages = jest.fn(
      async () => `<p><img src="${signed.replace('&', '&amp;')}"></p>`,
    );
    await show(`![Shot](${UPLOAD})`, { signImages });
    expect(signImages).not.toHaveBeenCalled();
    await fireEvent.press(screen.getByRole('button'));
    await screen.findByRole('link', { name: 'Shot' });
    expect(fetched()).toEqual([signed]);
    expect(JSON.stringify(screen.toJSON())).toContain(
      `"source":{"uri":"${signed}"}`,
    );
  });

  test('an upload that cannot be signed is tried as written', async () => {
    await show(`![Shot](${UPLOAD})`, {
      signImages: () => Promise.reject(new Error('502')),
    });
    await fireEvent.press(screen.getByRole('button'));
    await screen.findByRole('link', { name: 'Shot' });
    expect(fetched()).toEqual([UPLOAD]);
  });

  test('an SVG badge is drawn without what would fetch or loop', async () => {
    getSize.mockImplementation((_, _done, fail) =>
      fail(new Error('unknown format')),
    );
    fetchMock.mockResolvedValueOnce(
      new Response(
        '<svg width="80" height="20"><image href="https://c.test/spy"/><pattern id="loop"><rect fill="url(#loop)"/></pattern><rect width="80" height="20"/></svg>',
        { headers: { 'content-type': 'image/svg+xml' } },
      ),
    );
    await show('![CI](https://b.test/ci.svg)');
    await fireEvent.press(screen.getByText('Load 1 image from b.test'));
    expect(await screen.findByRole('img', { name: 'CI' })).toHaveStyle({
      width: 80,
    });
    expect(fetchMock.mock.calls).toEqual([
      ['https://b.test/ci.svg', { credentials: 'omit' }],
    ]);
    const drawn = JSON.stringify(screen.toJSON());
    expect(drawn).toContain('RNSVGRect');
    expect(drawn).not.toMatch(/c\.test|loop/);
  });

  test('folds and images stay with their comment when its views are reused', async () => {
    const source =
      '<details><summary>More</summary>\n\n![Shot](https://b.test/a)\n</details>';
    const { rerender } = await show(source, { id: 'first' });
    const become = (id: string, text = source) =>
      rerender(withProviders(<Markdown source={text} id={id} />));
    await fireEvent.press(screen.getByText('More'));
    await fireEvent.press(screen.getByText('Shot'));
    await screen.findByRole('link', { name: 'Shot' });

    await become('second');
    expect(shownText()).toBe('More');
    await become('first');
    expect(screen.getByRole('link', { name: 'Shot' })).toBeTruthy();

    await become('first', `${source}\n\n![Added by an edit](https://c.test/a)`);
    expect(screen.getByText('Tap to load from c.test')).toBeTruthy();
    expect(fetched()).toEqual(['https://b.test/a']);
  });
});
