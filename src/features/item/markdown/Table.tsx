import { sumBy } from 'es-toolkit/math';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { BlockOf, TableCell } from '../../../core/text';
import { space, stylesHook } from '../../../shared/theme';
import { columnWidths } from './columnWidths';
import { Bordered, ScrollsSideways, type DrawBlocks } from './frames';
import { useImageStates } from './useImages';

export function Table({
  columnCount,
  rows,
  draw,
}: BlockOf<'table'> & { draw: DrawBlocks }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const images = useImageStates();
  const columns = useMemo(
    () => columnWidths({ columnCount, rows }, images),
    [columnCount, rows, images],
  );
  const contents = useMemo(
    () => new Map(rows.flat().map(cell => [cell, draw(cell.blocks)])),
    [rows, draw],
  );

  function sizeOf({
    column,
    columnSpan,
  }: Pick<TableCell, 'column' | 'columnSpan'>) {
    const spanned = columns.slice(column, column + columnSpan);
    return {
      width: sumBy(spanned, ({ width }) => width) * Math.max(fontScale, 1),
      flexGrow: sumBy(spanned, ({ share }) => share),
    };
  }

  return (
    <Bordered>
      <ScrollsSideways>
        <View
          role="table"
          style={sizeOf({ column: 0, columnSpan: columnCount })}
        >
          {rows.map((cells, row) => (
            <View key={row} role="row" style={styles.row}>
              {cells.map(cell => (
                <View
                  key={cell.column}
                  role={
                    cell.kind === 'header' && cell.blocks.length > 0
                      ? 'columnheader'
                      : 'cell'
                  }
                  style={[
                    styles.cell,
                    sizeOf(cell),
                    cell.kind === 'header' && styles.header,
                    cell.column > 0 && styles.lineBefore,
                    row > 0 && cell.kind !== 'continued' && styles.lineAbove,
                  ]}
                >
                  {contents.get(cell)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollsSideways>
    </Bordered>
  );
}

const useStyles = stylesHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderColor: colors.line,
  },
  header: { backgroundColor: colors.inset },
  lineBefore: { borderLeftWidth: 1 },
  lineAbove: { borderTopWidth: 1 },
}));
