import type { Row } from './layOutRows';

export interface PositionedRow {
  row: Row;
  /** Distance from the top margin, in points. */
  top: number;
}

function groupKeptRows(rows: Row[]): Row[][] {
  const groups: Row[][] = [];
  let group: Row[] = [];
  for (const row of rows) {
    if (group.length === 0) groups.push(group);
    group.push(row);
    if (!row.keepsWithNext) group = [];
  }
  return groups;
}

/** Fills pages with rows. Rows that keep together are split only if no page can hold them. */
export function paginateRows(rows: Row[], pageHeight: number): PositionedRow[][] {
  let page: PositionedRow[] = [];
  let bottom = 0;
  const pages = [page];
  const startPageUnlessFits = (height: number) => {
    if (page.length === 0 || bottom + height <= pageHeight) return;
    page = [];
    bottom = 0;
    pages.push(page);
  };

  for (const group of groupKeptRows(rows)) {
    const groupHeight = group.reduce((sum, row) => sum + row.spaceBefore + row.height, 0);
    if (groupHeight <= pageHeight) startPageUnlessFits(groupHeight);
    for (const row of group) {
      startPageUnlessFits(row.spaceBefore + row.height);
      const top = page.length === 0 ? 0 : bottom + row.spaceBefore;
      page.push({ row, top });
      bottom = top + row.height;
    }
  }
  return pages;
}
