import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math';
import type { ConversationRow } from './rows';

export type RowList = FlashListRef<ConversationRow>;

/** Where a visit starts, the end, or a point that is `share` of the way down a row. */
export type Place = 'start' | 'end' | { key: string; share: number };

/** News with this much of it on the first screen needs no jump. */
const GLIMPSE = 140;

export function indexOf(place: Place, rows: readonly ConversationRow[]) {
  if (place === 'end') return rows.length - 1;
  const index = rows.findIndex(row =>
    place === 'start'
      ? row.type === 'rule' && row.isStart
      : row.key === place.key,
  );
  return Math.max(index, 0);
}

/** Rows that have not been drawn have guessed heights, so this changes as the list comes nearer. */
export function offsetOf(place: Place, list: RowList) {
  const window = list.getWindowSize().height;
  const most = Math.max(list.getChildContainerDimensions().height - window, 0);
  if (place === 'end') return most;
  const { y = 0, height = 0 } =
    list.getLayout(indexOf(place, list.props.data ?? [])) ?? {};
  if (place !== 'start') return clamp(y + place.share * height, 0, most);
  return y + GLIMPSE <= window ? 0 : Math.min(y, most);
}

export function currentPlace(list: RowList): Place | undefined {
  const index = list.getFirstVisibleIndex();
  const key = list.props.data?.[index]?.key;
  const layout = list.getLayout(index);
  if (!key || !layout) return undefined;
  const passed = list.getAbsoluteLastScrollOffset() - layout.y;
  return { key, share: passed / Math.max(layout.height, 1) };
}
