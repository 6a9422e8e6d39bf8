import { act, render } from '@testing-library/react-native';
import { ItemRow } from '../../src/shared/item';
import { TrackerContext } from '../../src/shared/tracker';
import { createHarness } from '../support/harness';
import { makeItem } from '../support/makeItem';

export const NOW = createHarness().clock.now();

export const labelsNamed = (...names) =>
  names.map(name => ({ name, color: 'd73a4a', description: '' }));

/** Draws one wide row, and gives a function that changes the settings. */
export async function showRow(item, props = {}) {
  const { tracker } = createHarness();
  await tracker.open();
  await render(
    <TrackerContext value={tracker}>
      <ItemRow item={makeItem(item)} room={1000} {...props} />
    </TrackerContext>,
  );
  return patch => act(() => tracker.updateSettings(patch));
}
