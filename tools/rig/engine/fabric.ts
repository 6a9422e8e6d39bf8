// React's side of the UI manager. Each commit is sent to the rig, which lays it out.
import { noop } from 'es-toolkit';
import type { Frame, Props, ViewEvent, ViewUpdate } from '../messages';
import { send, untimed } from './requests';

const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;

/** React's handle on a view. It holds a new props object after each render. */
interface Fiber {
  stateNode?: { canonical?: { currentProps: object } };
}

/** What all the versions of one view share. */
export interface Family {
  tag: number;
  name: string;
  fiber: Fiber;
  parent?: Family;
  frame?: Frame;
  committed?: ShadowNode;
  lastRendered?: object;
}

export interface ShadowNode {
  family: Family;
  props: Props;
  children: ShadowNode[];
}

type Dispatch = (fiber: Fiber, name: string, payload: object) => void;

export let mounted = new Map<number, Family>();
let dispatch: Dispatch;
let eventPriority = DEFAULT_PRIORITY;

function mount(node: ShadowNode, parent?: Family): ViewUpdate {
  const { family, props } = node;
  const { tag, name, committed } = family;
  mounted.set(tag, Object.assign(family, { parent, committed: node }));
  const children = node.children.map(child => mount(child, family));
  if (node === committed) return tag;
  return { tag, name, children, ...(props !== committed?.props && { props }) };
}

function commit(nodes: ShadowNode[]) {
  // Hermes goes on counting the memory of a map that was cleared, which would read as a leak.
  mounted = new Map();
  const children = nodes.map(node => mount(node));
  const moved = send<[number, Frame][]>({ type: 'commit', children });
  for (const [tag, frame] of moved) {
    const family = mounted.get(tag);
    if (family) family.frame = frame;
  }
}

export function dispatchEvents(events: ViewEvent[], discrete: boolean) {
  eventPriority = discrete ? DISCRETE_PRIORITY : DEFAULT_PRIORITY;
  for (const { tag, name, payload } of events) {
    const family = mounted.get(tag);
    if (family) dispatch(family.fiber, name, { ...payload, target: tag });
  }
  eventPriority = DEFAULT_PRIORITY;
}

/** The tags of the views that React has rendered since the last call, changed or not. */
export function redrawn() {
  return [...mounted.values()].flatMap(family => {
    const before = family.lastRendered;
    family.lastRendered = family.fiber.stateNode?.canonical?.currentProps;
    return before === family.lastRendered ? [] : family.tag;
  });
}

const clone = (node: ShadowNode, children: ShadowNode[], changes?: Props) => ({
  family: node.family,
  props: changes ? { ...node.props, ...changes } : node.props,
  children,
});

export const uiManager = {
  createNode: (
    tag: number,
    name: string,
    _surface: number,
    props: Props | null,
    fiber: Fiber,
  ) => ({ family: { tag, name, fiber }, props: props ?? {}, children: [] }),
  cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, []),
  cloneNodeWithNewProps: (node: ShadowNode, changes: Props) =>
    clone(node, node.children, changes),
  cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: Props) =>
    clone(node, [], changes),
  appendChild: (parent: ShadowNode, child: ShadowNode) =>
    parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
  completeRoot: (_surface: number, nodes: ShadowNode[]) =>
    untimed(() => commit(nodes)),
  registerEventHandler(handler: Dispatch) {
    dispatch = handler;
  },
  findShadowNodeByTag_DEPRECATED: (tag: number) => mounted.get(tag)?.committed,
  unstable_DefaultEventPriority: DEFAULT_PRIORITY,
  unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
  unstable_getCurrentEventPriority: () => eventPriority,
  configureNextLayoutAnimation: noop,
  dispatchCommand: noop,
  sendAccessibilityEvent: noop,
  setIsJSResponder: noop,
  setNativeProps: noop,
};
