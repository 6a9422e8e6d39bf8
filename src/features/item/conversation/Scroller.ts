import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { currentPlace, offsetOf, type Place, type RowList } from './places';

/** A list that has been still for this long has measured the rows around its place. */
const SETTLE_MS = 200;

const isNear = (a: number, b: number) => Math.abs(a - b) < 2;

/**
 * Knows a visit's place in its conversation. While the item opens, and after a jump or a change of
 * width, it holds the list at that place as rows are measured or added. Any move of the user's ends that.
 */
export class Scroller {
  place: Place = 'start';
  private list: RowList | null = null;
  private width = 0;
  private isOpening = true;
  /** The offset that the list is held at; NaN until that has been worked out. */
  private held: number | undefined;
  private settling: ReturnType<typeof setTimeout> | undefined;

  /** A change of language mounts a new list, which goes to the place of the old one. */
  attach = (list: RowList | null) => {
    this.release();
    this.list = list;
    this.width = 0;
    this.held = list?.props.initialScrollIndex ? NaN : 0;
  };

  setOpening(isOpening: boolean) {
    this.isOpening = isOpening;
    if (!isOpening && this.held !== undefined) this.waitToSettle();
  }

  isHolding() {
    return this.held !== undefined;
  }

  toRow(key: string) {
    this.goTo({ key, share: 0 });
  }

  toTop() {
    this.toRow('overview');
  }

  toEnd() {
    this.goTo('end');
  }

  scrollBy(screenfuls: number) {
    const { list } = this;
    this.onTouch();
    list?.scrollToOffset({
      offset: Math.max(
        list.getAbsoluteLastScrollOffset() +
          screenfuls * list.getWindowSize().height,
        0,
      ),
      animated: false,
    });
  }

  onRowsLaidOut = () => {
    const { list, held } = this;
    if (!list?.getLayout(0) || held === undefined) return;
    const offset = offsetOf(this.place, list);
    this.held = offset;
    if (isNear(offset, held)) return;
    list.scrollToOffset({ offset, animated: false });
    this.waitToSettle();
  };

  onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { held, settling } = this;
    const isResizing = !isNear(nativeEvent.layoutMeasurement.width, this.width);
    if (isResizing || this.width === 0) return;
    if (held !== undefined && isNear(nativeEvent.contentOffset.y, held)) return;
    // The list makes corrections of its own while it settles.
    if (held !== undefined && settling)
      this.list?.scrollToOffset({ offset: held, animated: false });
    else this.onTouch();
  };

  /** Another width wraps all text anew, and in a browser a page that is covered has none. */
  onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const hasChanged = layout.width !== this.width;
    const isStarting = this.place === 'start' && this.held !== undefined;
    this.width = layout.width;
    if (hasChanged && this.width > 0 && !isStarting) this.goTo(this.place);
  };

  onTouch = () => {
    this.release();
    if (this.list?.getLayout(0) && this.width > 0)
      this.place = currentPlace(this.list) ?? this.place;
  };

  private goTo(place: Place) {
    this.place = place;
    this.held = NaN;
    this.onRowsLaidOut();
  }

  private release() {
    clearTimeout(this.settling);
    this.settling = this.held = undefined;
  }

  private waitToSettle() {
    clearTimeout(this.settling);
    this.settling = setTimeout(() => this.settle(), SETTLE_MS);
  }

  private async settle() {
    const { list, held, settling } = this;
    // The list misses a scroll that comes just after its data changed, and would draw the wrong rows.
    if (
      list &&
      held !== undefined &&
      !isNear(list.getAbsoluteLastScrollOffset(), held)
    )
      await list.scrollToIndex({ index: 0, viewOffset: held });
    if (this.settling !== settling) return;
    if (this.isOpening) this.settling = undefined;
    else this.onTouch();
  }
}
