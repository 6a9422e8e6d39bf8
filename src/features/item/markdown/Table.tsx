import { isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fonts, space, stylesHook } from '../../../shared/theme';
import { Wide } from './blocks';
import { Run } from './inlines';

type Cell = ReactNode[];

const CHARACTER_WIDTH = 9;
const COLUMN = { least: 56, most: 240 };

function lengthOf(node: ReactNode): number {
  if (Array.isArray(node)) {
    return node.reduce((sum, child) => sum + lengthOf(child), 0);
  }
  if (
    isValidElement<{ text?: string; alt?: string; children?: ReactNode }>(node)
  ) {
    return lengthOf(node.props.text ?? node.props.alt ?? node.props.children);
  }
  return typeof node === 'string' ? node.length : 0;
}

/** Rows are laid out one by one, so a column's width is judged beforehand from its longest text. */
function widthOf(column: (Cell | undefined)[]) {
  const wanted =
    Math.max(...column.map(lengthOf)) * CHARACTER_WIDTH + 2 * space.sm;
  return Math.min(Math.max(wanted, COLUMN.least), COLUMN.most);
}

export function Table({ header, rows }: { header: Cell[]; rows: Cell[][] }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lines = [header, ...rows];
  const widths = header.map(
    (_, column) => widthOf(lines.map(cells => cells[column])) * fontScale,
  );
  return (
    <Wide>
      <View role="table" style={styles.table}>
        {lines.map((cells, line) => (
          <View
            key={line}
            role="row"
            style={[styles.row, line === 0 ? styles.header : styles.ruled]}
          >
            {cells.map((cell, column) => (
              <View
                key={column}
                role={line === 0 ? 'columnheader' : 'cell'}
                style={[styles.cell, { width: widths[column] }]}
              >
                <Run style={line === 0 && fonts.bold}>{cell}</Run>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Wide>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.inset },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  cell: { flexGrow: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
}));
