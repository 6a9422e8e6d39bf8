import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { clamp, sumBy } from 'es-toolkit/math';
import { attribute, childrenNamed, type HtmlElement } from './html';
import { checkLimit, costCounter, MAX_COLUMNS } from './limits';
import type { BlockOf, TableCell, TextBlock } from './tree';

interface PlacedCell extends Pick<TableCell, 'kind' | 'blocks'> {
  start: number;
  end: number;
  rowsBelow: number;
}

type CellReader = (cell: HtmlElement) => TextBlock[];

/** How many cells a table may grow to for each that was written, by spanning rows. */
const MAX_GROWTH = 10;

const spanOf = (cell: HtmlElement, name: string) =>
  clamp(parseInt(attribute(cell, name) ?? '', 10) || 1, 1, 1000);

const emptyCell = (start: number, end: number): PlacedCell => ({
  start,
  end,
  rowsBelow: 0,
  kind: 'data',
  blocks: [],
});

/** Places a row's cells from the left, around those that reach down from the row above. */
function placeRow(cells: HtmlElement[], above: PlacedCell[], read: CellReader) {
  const row: PlacedCell[] = [];
  const waiting = [...cells].reverse();
  let column = 0;

  function placeUpTo(limit: number) {
    while (column < limit) {
      const cell = waiting.pop();
      if (!cell) return;
      const start = column;
      column = Math.min(start + spanOf(cell, 'colspan'), limit);
      row.push({
        start,
        end: column,
        rowsBelow: spanOf(cell, 'rowspan') - 1,
        kind: cell.tagName === 'th' ? 'header' : 'data',
        blocks: read(cell),
      });
    }
  }

  for (const { start, end, rowsBelow } of above) {
    if (rowsBelow === 0) continue;
    placeUpTo(start);
    if (column < start) row.push(emptyCell(column, start));
    row.push({
      ...emptyCell(start, end),
      kind: 'continued',
      rowsBelow: rowsBelow - 1,
    });
    column = end;
  }
  placeUpTo(Infinity);
  return row;
}

function placeSection(section: HtmlElement, read: CellReader) {
  const rows = childrenNamed(section, 'tr').map(row =>
    childrenNamed(row, 'td', 'th'),
  );
  const addCells = costCounter(MAX_GROWTH * sumBy(rows, row => row.length));
  let above: PlacedCell[] = [];
  return rows.map(cells => {
    checkLimit(cells.length, MAX_COLUMNS);
    above = placeRow(cells, above, read);
    addCells(above.length);
    return above;
  });
}

/** Lays a table out on a grid, so that each value is under its own heading. */
export function toTable(
  table: HtmlElement,
  read: CellReader,
): BlockOf<'table'> {
  const placed = ['thead', 'tbody', 'tfoot']
    .flatMap(tag => childrenNamed(table, tag))
    .flatMap(section => placeSection(section, read))
    .filter(row => row.length > 0);

  // Only a column in which some cell starts is drawn: `colspan="100"` means the whole row.
  const starts = uniq(placed.flat().map(cell => cell.start));
  const columnCount = starts.length;
  checkLimit(columnCount, MAX_COLUMNS);
  const columnAt = memoize(
    (position: number) => starts.filter(start => start < position).length,
  );

  const rows = placed.map(row =>
    [...row, emptyCell(row.at(-1)?.end ?? 0, Infinity)]
      .map(({ start, end, kind, blocks }) => {
        const column = columnAt(start);
        return { column, columnSpan: columnAt(end) - column, kind, blocks };
      })
      .filter(cell => cell.columnSpan > 0),
  );
  return { type: 'table', columnCount, rows };
}
