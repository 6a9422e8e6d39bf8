import { isEqual } from 'es-toolkit';
import type { Node as LayoutNode } from 'yoga-layout';
import type { ViewEvent, ViewUpdate } from '../messages';
import {
  applyStyle,
  createLayoutNode,
  holdsText,
  layoutLoaded,
} from './layout';
import type { NativeView } from './view';

export const ROOT_TAG = 1;
const EMPTY_ROOT: NativeView = {
  tag: ROOT_TAG,
  name: 'Root',
  props: {},
  children: [],
};

/** The views that React has committed, laid out. */
export class ViewTree {
  private readonly mounted = new Map<
    number,
    { view: NativeView; node: LayoutNode }
  >();

  constructor(
    private readonly window: { width: number; height: number },
    private readonly dispatch: (events: ViewEvent[]) => void,
  ) {}

  get root() {
    return this.byTag(ROOT_TAG) ?? EMPTY_ROOT;
  }

  byTag(tag: number) {
    return this.mounted.get(tag)?.view;
  }

  /** Gives the frames that changed, by tag. */
  async commit(children: ViewUpdate[]) {
    await layoutLoaded;
    const { node } = this.update({ ...EMPTY_ROOT, children });
    this.dropUnmounted();
    node.calculateLayout(this.window.width, this.window.height);
    const moved = this.readFrames();
    const events = moved
      .filter(({ props }) => props.onLayout)
      .map(({ tag, frame }) => ({
        tag,
        name: 'topLayout',
        payload: { layout: frame },
      }));
    if (events.length > 0) this.dispatch(events);
    return moved.map(({ tag, frame }) => [tag, frame]);
  }

  private create(tag: number, name: string) {
    const view: NativeView = { tag, name, props: {}, children: [] };
    const entry = { view, node: createLayoutNode(view) };
    this.mounted.set(tag, entry);
    return entry;
  }

  private update(update: ViewUpdate) {
    if (typeof update === 'number') return this.mounted.get(update)!;
    const { tag, name, props } = update;
    const { view, node } = this.mounted.get(tag) ?? this.create(tag, name);
    if (props) {
      view.props = props;
      const fillsWindow = name.endsWith('ModalHostView');
      applyStyle(node, { ...props, ...(fillsWindow && this.window) });
    }
    while (node.getChildCount() > 0) node.removeChild(node.getChild(0));
    view.children = [];
    for (const [index, childUpdate] of update.children.entries()) {
      const child = this.update(childUpdate);
      child.view.parent = view;
      view.children.push(child.view);
      if (!holdsText(view)) node.insertChild(child.node, index);
    }
    if (holdsText(view)) node.markDirty();
    return { view, node };
  }

  private dropUnmounted() {
    const kept = new Set([this.root]);
    for (const view of kept) view.children.forEach(child => kept.add(child));
    for (const [tag, { view, node }] of this.mounted) {
      if (kept.has(view)) continue;
      this.mounted.delete(tag);
      node.free();
    }
  }

  private readFrames() {
    return [...this.mounted.values()].flatMap(({ view, node }) => {
      const { left: x, top: y, width, height } = node.getComputedLayout();
      const frame = { x, y, width: width || 0, height: height || 0 };
      return isEqual(frame, view.frame) ? [] : Object.assign(view, { frame });
    });
  }
}
