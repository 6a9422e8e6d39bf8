// Yoga, which lays out React Native's views, with a guess at the size of text.
import { camelCase, sumBy, upperFirst } from 'es-toolkit';
import * as yoga from 'yoga-layout/load';
import { isField, isText, textOf, type NativeView } from './view';

const LETTER_WIDTH_EM = 0.55;
const LINE_HEIGHT_EM = 1.25;

let Yoga: yoga.Yoga;
export const layoutLoaded = yoga.loadYoga().then(loaded => (Yoga = loaded));

type Setter = (node: yoga.Node, value: never) => void;

/** Yoga's constant for a style's keyword: `Align.FlexStart` for "flex-start". */
const constant = (names: object, keyword: string) =>
  Reflect.get(names, upperFirst(camelCase(keyword))) ?? 0;

const SETTERS: Record<string, Setter> = {
  alignItems: (node, value) => node.setAlignItems(constant(yoga.Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(constant(yoga.Align, value)),
  display: (node, value) => node.setDisplay(constant(yoga.Display, value)),
  flexDirection: (node, value) =>
    node.setFlexDirection(constant(yoga.FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(constant(yoga.Wrap, value)),
  justifyContent: (node, value) =>
    node.setJustifyContent(constant(yoga.Justify, value)),
  overflow: (node, value) => node.setOverflow(constant(yoga.Overflow, value)),
  position: (node, value) =>
    node.setPositionType(constant(yoga.PositionType, value)),
  gap: (node, value) => node.setGap(yoga.Gutter.All, value),
  rowGap: (node, value) => node.setGap(yoga.Gutter.Row, value),
  columnGap: (node, value) => node.setGap(yoga.Gutter.Column, value),
};
for (const size of [
  'Width',
  'Height',
  'MinWidth',
  'MinHeight',
  'MaxWidth',
  'MaxHeight',
  'AspectRatio',
  'Flex',
  'FlexGrow',
  'FlexShrink',
  'FlexBasis',
] as const) {
  SETTERS[camelCase(size)] = (node, value) => node[`set${size}`](value);
}
for (const side of [
  '',
  'Top',
  'Right',
  'Bottom',
  'Left',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
] as const) {
  const edge = yoga.Edge[side || 'All'];
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[side.toLowerCase() || 'inset'] = (node, value) =>
    node.setPosition(edge, value);
}

function measureText(view: NativeView, room: number) {
  const { fontSize, lineHeight, numberOfLines } = view.props;
  const em = Number(fontSize ?? 14);
  const widths = textOf(view)
    .split('\n')
    .map(line => line.length * em * LETTER_WIDTH_EM);
  const limit = room || Infinity;
  const lines = sumBy(widths, width => Math.ceil(width / limit) || 1);
  return {
    width: Math.min(limit, Math.max(...widths)),
    height:
      Math.min(lines, Number(numberOfLines) || Infinity) *
      Number(lineHeight ?? em * LINE_HEIGHT_EM),
  };
}

/** Its size comes from its text, not from its children's layout. */
export const holdsText = (view: NativeView) => isText(view) || isField(view);

export function createLayoutNode(view: NativeView) {
  const node = Yoga.Node.create();
  if (holdsText(view)) node.setMeasureFunc(room => measureText(view, room));
  return node;
}

export function applyStyle(node: yoga.Node, style: object) {
  // A fresh node has the defaults for what the style no longer sets.
  const styled = Yoga.Node.create();
  for (const [name, value] of Object.entries(style)) {
    if (['number', 'string'].includes(typeof value))
      SETTERS[name]?.(styled, value as never);
  }
  node.copyStyle(styled);
  styled.free();
}
