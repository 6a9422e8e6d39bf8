import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Markdown } from '../../src/features/item/markdown';
import { OriginContext } from '../../src/features/item/markdown/origin';
import { OpenItemContext } from '../../src/shared/navigation';
import { TrackerContext } from '../../src/shared/tracker';
import { ToastProvider } from '../../src/shared/ui';

const origin = {
  serverId: 's',
  webBase: 'https://git.test',
  repoName: 'acme/app',
  pageUrl: 'https://git.test/acme/app/pull/5',
};
const synced = {
  key: 's/I_7',
  server: { id: 's', webBase: origin.webBase },
  repo: { fullName: 'Acme/App' },
  row: { number: 7 },
};
const tracker = { snapshot: () => ({ items: { pr: [], issue: [synced] } }) };
export const openItem = jest.fn();
export const openURL = jest
  .spyOn(Linking, 'openURL')
  .mockResolvedValue(undefined);
export const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('offline'));

let texts = 0;
export const withProviders = children => (
  <TrackerContext value={tracker}>
    <ToastProvider>
      <OpenItemContext value={openItem}>
        <OriginContext value={origin}>{children}</OriginContext>
      </OpenItemContext>
    </ToastProvider>
  </TrackerContext>
);
export const show = (source: string, props = {}) =>
  render(
    withProviders(<Markdown source={source} id={`C_${texts++}`} {...props} />),
  );

/** Also fails on text outside a Text, which crashes a phone. */
function textOf(node, inText = false) {
  if (typeof node === 'string') {
    expect(inText).toBe(true);
    return node;
  }
  const children = Array.isArray(node) ? node : (node?.children ?? []);
  const isText = inText || node?.type === 'Text';
  return children
    .map(child => textOf(child, isText))
    .filter(Boolean)
    .join(isText ? '' : '|');
}
export const shownText = () => textOf(screen.toJSON());

beforeEach(() => jest.clearAllMocks());
