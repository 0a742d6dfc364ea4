export type TableRow = string[];

/** Drops empty rows and trailing empty cells, and puts the text of each cell on one line. */
export function normalizeRows(rows: TableRow[]): TableRow[] {
  return rows
    .map((row) => row.map((cell) => cell.replace(/\s+/g, ' ').trim()))
    .map((row) => row.slice(0, row.findLastIndex(Boolean) + 1))
    .filter((row) => row.length > 0);
}

/** Returns tab-separated lines, the same for every spreadsheet format. */
export function formatRows(rows: TableRow[]): string {
  return rows.map((row) => row.join('\t')).join('\n');
}
