import type { Frame, Props } from '../messages';

export interface NativeView {
  tag: number;
  name: string;
  props: Props;
  children: NativeView[];
  parent?: NativeView;
  frame?: Frame;
}

export const isText = ({ name }: NativeView) =>
  name === 'RCTText' || name === 'RCTSelectableText';
export const isField = ({ name }: NativeView) => name.includes('TextInput');

const isHidden = ({ props }: NativeView) =>
  props.display === 'none' ||
  props['aria-hidden'] === true ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

/** The view and all within it that a screen reader can reach. A stack shows only its top screen. */
export function reachable(view: NativeView): NativeView[] {
  if (isHidden(view)) return [];
  const shown =
    view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return [view, ...shown.flatMap(reachable)];
}

export const textOf = (view: NativeView): string =>
  view.name === 'RCTRawText'
    ? String(view.props.text)
    : view.children.map(textOf).join('');

export const testIdOf = ({ props }: NativeView) => String(props.testID ?? '');

/** Its label, or the text of a control that has none. */
export function accessibleName(view: NativeView) {
  const {
    accessibilityLabel,
    'aria-label': ariaLabel,
    accessible,
  } = view.props;
  const label = ariaLabel ?? accessibilityLabel;
  if (typeof label === 'string') return label;
  return accessible && !isText(view)
    ? reachable(view).filter(isText).map(textOf).join(' ')
    : '';
}

/** The view, its parent and so on. */
export const ancestry = (view?: NativeView): NativeView[] =>
  view ? [view, ...ancestry(view.parent)] : [];
