import { formatISO } from 'date-fns/formatISO';
import { unparse, type UnparseConfig } from 'papaparse';

import type { Draw } from './draw';

const LINE_BREAK = '\r\n';
/** Without it, Excel decodes a file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const CSV_CONFIG: UnparseConfig = {
  newline: LINE_BREAK,
  // The default pattern misses a multi-line cell, leading spaces and the full-width operators.
  escapeFormulae: /^\s*[=+\-@＝＋－＠]/,
  // Spreadsheets also split an unquoted cell at a semicolon or a tab.
  quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
};

function formatRows(rows: (string | number)[][]): string {
  return rows.length === 0 ? '' : unparse(rows, CSV_CONFIG) + LINE_BREAK;
}

export const CSV_HEADER = formatRows([
  ['time', 'winner', 'wheel', 'mode', 'probability', 'returned'],
]);

/**
 * Returns one terminated line a draw, so that results concatenate. Times are local with their UTC
 * offset, and the probability is not rounded.
 */
export function formatCsvLines(draws: readonly Draw[]): string {
  return formatRows(
    draws.map((draw) => [
      formatISO(draw.at),
      draw.optionName,
      draw.wheelName,
      draw.mode,
      draw.probability,
      draw.returnedAt === null ? '' : formatISO(draw.returnedAt),
    ]),
  );
}

export function createCsvFile(csvText: string, date: Date): { name: string; content: string } {
  return {
    name: `spinlight-history-${formatISO(date, { representation: 'date' })}.csv`,
    content: BYTE_ORDER_MARK + csvText,
  };
}
