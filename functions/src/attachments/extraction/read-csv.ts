import Papa from 'papaparse';

import { decodeText } from './decode-text';
import { formatRows, normalizeRows, type TableRow } from './table-rows';
import { assertWithinLimit } from '../attachment-limits';

/** In order of precedence: a comma is also a decimal separator and punctuation. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 100;
/** Excel's optional first line. */
const DELIMITER_DECLARATION = /^"?sep=.?"?\n/;

/** Returns how many sample rows have the most common column count, if that is at least 2. */
function countConsistentRows(text: string, delimiter: string): number {
  const { data: rows } = Papa.parse<TableRow>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  const columnCounts = rows.map((row) => row.length).filter((columnCount) => columnCount > 1);
  const frequencies = columnCounts.map(
    (columnCount) => columnCounts.filter((otherCount) => otherCount === columnCount).length,
  );
  return Math.max(0, ...frequencies);
}

/** Papa Parse's own guess fails on a narrow table below a title row. */
function selectDelimiter(text: string): string | undefined {
  const rowCounts = DELIMITERS.map((delimiter) => countConsistentRows(text, delimiter));
  return DELIMITERS[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** Values stay as they were written: no number or date is reinterpreted. */
export function readCsvText(bytes: Buffer): string {
  const text = decodeText(bytes).replace(DELIMITER_DECLARATION, '');
  const rows = normalizeRows(Papa.parse<TableRow>(text, { delimiter: selectDelimiter(text) }).data);
  assertWithinLimit('rowCount', rows.length);
  return formatRows(rows);
}
