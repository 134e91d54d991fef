import { sum } from 'd3-array';

import { CONTENT_HEIGHT, LINE_HEIGHT, ROW_PADDING } from './styles';
import { getRowHeight, type TableRow } from './tableRows';

const TABLE_HEADER_HEIGHT = LINE_HEIGHT + ROW_PADDING;

/** A heading stays with the row after it, and a total with the row before it. */
function groupInseparableRows(rows: TableRow[]): TableRow[][] {
  const groups: TableRow[][] = [];
  rows.forEach((row, index) => {
    const isTotal = row.type === 'subtotal' || row.type === 'grand-total';
    if (index > 0 && (isTotal || rows[index - 1].type === 'heading')) {
      groups[groups.length - 1].push(row);
    } else groups.push([row]);
  });
  return groups;
}

/**
 * Divides `rows` into pages. The first page also holds an introduction of `introductionHeight`
 * points.
 */
export function paginateRows(rows: TableRow[], introductionHeight: number): TableRow[][] {
  const pages: TableRow[][] = [[]];
  let usedHeight = introductionHeight;
  for (const group of groupInseparableRows(rows)) {
    const groupHeight = sum(group, getRowHeight);
    if (usedHeight + groupHeight > CONTENT_HEIGHT - TABLE_HEADER_HEIGHT) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(...group);
    usedHeight += groupHeight;
  }
  return pages;
}
