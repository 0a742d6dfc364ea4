import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';

import { formatRows, normalizeRows, type TableRow } from './table-rows';
import { assertWithinLimit, CONTENT_LIMITS } from '../attachment-limits';
import { calculateSum } from '../calculate-sum';

interface Table {
  name: string;
  rows: TableRow[];
  hasUnreadRows: boolean;
}

/** Enough rows to prove that a sheet exceeds the limit, even if some of them are empty. */
const FIRST_PASS_ROW_COUNT = Math.round(CONTENT_LIMITS.rowCount.max * 1.1);

/** Formats without a unit or zero padding. They only round a number and group its digits. */
const PLAIN_NUMBER_FORMAT = /^(General|[#,]*0(\.[0#]+)?)$/;
const FULL_DATE_FORMAT = /d.*y|y.*d/i;
const SPREADSHEET_PRECISION = 15;

/** Returns the displayed text, except where that would round a number or confuse day and month. */
function formatCell(cell: CellObject, date1904?: boolean): string {
  const { t: type, v: value = '', w: displayedText = String(value) } = cell;
  const format = String(cell.z ?? 'General');
  if (type === 'n' && PLAIN_NUMBER_FORMAT.test(format)) {
    return String(parseFloat(Number(value).toPrecision(SPREADSHEET_PRECISION)));
  }
  if (type === 'n' && FULL_DATE_FORMAT.test(format) && SSF.is_date(format)) {
    const isoFormat = Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
    return SSF.format(isoFormat, value, { date1904 });
  }
  return displayedText;
}

function readRows(sheet: WorkSheet, date1904?: boolean): TableRow[] {
  // The arrays are sparse; filter, map and flat skip their holes.
  const cellRows: CellObject[][] = (sheet['!data'] ?? []).filter(Boolean);
  // Distant columns and repeated shared strings make a small file yield a huge text.
  assertWithinLimit('textByteCount', calculateSum(cellRows.map((cells) => cells.length)));
  const rows = cellRows.map((cells) => cells.map((cell) => formatCell(cell, date1904)));
  assertWithinLimit('textByteCount', calculateSum(rows.flat().map((text) => text.length)));
  return normalizeRows(rows);
}

/** Reads the first `sheetRows` rows of each sheet, or all of them. */
function readTables(bytes: Buffer, sheetRows?: number): Table[] {
  const { Sheets: sheets, Workbook: metadata } = read(bytes, {
    sheetRows,
    dense: true,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
  });
  const tables = Object.entries(sheets).map(([name, sheet]) => ({
    name,
    rows: readRows(sheet, metadata?.WBProps?.date1904),
    hasUnreadRows: '!fullref' in sheet,
  }));
  assertWithinLimit('rowCount', tables.flatMap(({ rows }) => rows).length);
  return tables;
}

export function readWorkbookText(bytes: Buffer): string {
  // Parsing 100,000 rows takes seconds, so a bounded first pass refuses such a workbook.
  const firstPassTables = readTables(bytes, FIRST_PASS_ROW_COUNT);
  const isIncomplete = firstPassTables.some(({ hasUnreadRows }) => hasUnreadRows);
  return (isIncomplete ? readTables(bytes) : firstPassTables)
    .filter(({ rows }) => rows.length > 0)
    .map(({ name, rows }) => `# ${name}\n${formatRows(rows)}`)
    .join('\n\n');
}
