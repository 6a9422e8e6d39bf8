// What a ref to a view can ask.
import { noop } from 'es-toolkit';
import { mounted, type Family, type ShadowNode } from './fabric';

type Report = (...numbers: number[]) => void;

/** From the corner of an ancestor, or else of the window. */
function rectangle({ family }: ShadowNode, ancestor?: ShadowNode) {
  let [x, y] = [0, 0];
  let view: Family | undefined = family;
  for (; view && view !== ancestor?.family; view = view.parent) {
    x += view.frame?.x ?? 0;
    y += view.frame?.y ?? 0;
  }
  return [x, y, family.frame?.width ?? 0, family.frame?.height ?? 0] as const;
}

export const dom = {
  linkRootNode: (tag: number) => ({ family: { tag } }),
  isConnected: ({ family }: ShadowNode) => mounted.has(family.tag),
  getParentNode: ({ family }: ShadowNode) => family.parent?.fiber,
  getBoundingClientRect: (node: ShadowNode) => rectangle(node),
  measure(node: ShadowNode, report: Report) {
    const [pageX, pageY, width, height] = rectangle(node);
    const { x = 0, y = 0 } = node.family.frame ?? {};
    report(x, y, width, height, pageX, pageY);
  },
  measureInWindow: (node: ShadowNode, report: Report) =>
    report(...rectangle(node)),
  measureLayout: (
    node: ShadowNode,
    ancestor: ShadowNode,
    _onFail: unknown,
    report: Report,
  ) => report(...rectangle(node, ancestor)),
  setNativeProps: noop,
};
