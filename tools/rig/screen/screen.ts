import { compact, uniq } from 'es-toolkit';
import type { Thread } from '../thread';
import {
  accessibleName,
  ancestry,
  isField,
  isText,
  reachable,
  testIdOf,
  textOf,
  type NativeView,
} from './view';

/** An accessible name or a `testID`. */
type Name = string | RegExp;

const namesOf = (view: NativeView) =>
  compact([testIdOf(view), accessibleName(view)]);

/** Reads the screen, and queues what a finger or a keyboard would send. */
export class Screen {
  private edits = 0;

  constructor(private readonly thread: Thread) {}

  all(name: Name, within = this.thread.views.root) {
    const matches = (text: string) =>
      typeof name === 'string' ? text === name : name.test(text);
    return reachable(within).filter(view => namesOf(view).some(matches));
  }

  has(name: Name) {
    return this.all(name).length > 0;
  }

  /** The first, unless an open sheet has one. */
  get(name: Name, wanted: (view: NativeView) => unknown = () => true) {
    const found = this.all(name).filter(wanted);
    const inSheet = found.find(view =>
      ancestry(view).some(outer => outer.name.endsWith('ModalHostView')),
    );
    const view = inSheet ?? found[0];
    if (!view) throw new Error(`Found no ${name}\n${this.outline()}`);
    return view;
  }

  isBusy(name: Name) {
    const { props } = this.get(name);
    return Boolean(props['aria-busy'] ?? Object(props.accessibilityState).busy);
  }

  text(within = this.thread.views.root) {
    return reachable(within).filter(isText).map(textOf).join('\n');
  }

  outline() {
    const names = reachable(this.thread.views.root).flatMap(namesOf);
    return `On screen: ${uniq(names)
      .map(name => name.slice(0, 40))
      .join(' | ')}`;
  }

  /** The test ids that hold a view which React has rendered since the last call. */
  async redrawn() {
    const tags = await this.thread.probe<number[]>('redrawn');
    const views = tags.flatMap(tag => ancestry(this.thread.views.byTag(tag)));
    return compact(uniq(views.map(testIdOf)));
  }

  tap(name: Name) {
    const view = this.get(name);
    const touch = {
      identifier: 0,
      target: view.tag,
      timestamp: this.thread.phone.time,
      pageX: 0,
      pageY: 0,
    };
    const event = { ...touch, changedTouches: [touch] };
    this.send(view, 'topTouchStart', { ...event, touches: [touch] });
    this.send(view, 'topTouchEnd', { ...event, touches: [] });
  }

  setText(name: Name, text: string) {
    this.send(this.get(name, isField), 'topChange', {
      text,
      eventCount: ++this.edits,
    });
  }

  /** Chooses one of the actions that a view offers to a screen reader. */
  act(view: NativeView, label: RegExp) {
    const offered = (view.props.accessibilityActions ?? []) as {
      name: string;
      label: string;
    }[];
    const action = offered.find(each => label.test(each.label));
    if (!action)
      throw new Error(`${label} is not among ${JSON.stringify(offered)}`);
    this.send(view, 'topAccessibilityAction', { actionName: action.name });
  }

  /** Scrolls the list that holds a view, to so many times its own height from the top. */
  scroll(name: Name, screenfuls: number, delay = 0) {
    const list = ancestry(this.get(name)).find(
      view => view.name === 'RCTScrollView',
    );
    if (!list?.frame) throw new Error(`${name} is in no list`);
    const payload = {
      contentOffset: { x: 0, y: screenfuls * list.frame.height },
      contentSize: list.children.at(-1)?.frame,
      layoutMeasurement: list.frame,
    };
    const events = [{ tag: list.tag, name: 'topScroll', payload }];
    this.thread.post({ type: 'events', events, discrete: false }, delay);
  }

  private send({ tag }: NativeView, name: string, payload: object) {
    this.thread.post({
      type: 'events',
      events: [{ tag, name, payload }],
      discrete: true,
    });
  }
}
