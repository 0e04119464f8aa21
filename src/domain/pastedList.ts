import type { OptionFields } from './draftOptions';
import { LIMITS } from './limits';
import { parsePastedRows, type PastedRow } from './pastedRows';
import { getOptionFieldError, OPTION_FIELDS } from './wheelDraft';

export const MAX_PASTE_LENGTH = 30_000;
/** Above the option limit, so that the user can choose which lines to leave out. */
const MAX_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 12;
const MAX_LINE_LENGTH = 5000;
const NAME_HEADING = /^((first|last|full|given|family|student) )?(sur)?names?:?$/i;

export type ColumnRole = 'name' | 'ignore' | 'weight' | 'maxWins';

export interface PastedColumn {
  /** The index into a row's `cells`. */
  index: number;
  isNumeric: boolean;
  defaultRole: ColumnRole;
  /** The column's non-empty cells. */
  values: string[];
}

export interface PastedList {
  rows: PastedRow[];
  columns: PastedColumn[];
  /** Why the text was refused. The list is then empty. */
  error?: string;
}

export interface PastedEntry {
  lineNumber: number;
  fields: OptionFields;
  isIncluded: boolean;
  isLikelyHeader: boolean;
  error?: string;
}

export interface PasteChoices {
  /** By column index. A column without an entry has its default role. */
  roles: Readonly<Record<number, ColumnRole>>;
  excludedRowIndexes: ReadonlySet<number>;
}

/** True for digits without letters: a number, and also a price, date or phone number. */
function isNumeric(cell: string): boolean {
  return /\p{Nd}/u.test(cell) && !/\p{L}/u.test(cell.replace(/e[+-]\d+$/i, ''));
}

function isMailAddress(cell: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(cell);
}

/** True when most cells match. A first cell that does not match is taken for a header. */
function matchesColumn(values: readonly string[], matches: (cell: string) => boolean): boolean {
  const cells = matches(values[0] ?? '') ? values : values.slice(1);
  return cells.filter(matches).length > cells.length / 2;
}

function describeColumns(rows: readonly PastedRow[], columnCount: number): PastedColumn[] {
  const columns = Array.from({ length: columnCount }, (_, index): PastedColumn => {
    const values = rows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    const isNumericColumn = matchesColumn(values, isNumeric);
    const isIgnored = isNumericColumn || matchesColumn(values, isMailAddress);
    return {
      index,
      values,
      isNumeric: isNumericColumn,
      defaultRole: isIgnored ? 'ignore' : 'name',
    };
  }).filter(({ values }) => values.length > 0);

  if (columns.some(({ defaultRole }) => defaultRole === 'name')) return columns;
  // Ticket numbers or addresses are the names when no other text is present.
  return columns.map((column, position) =>
    position === 0 ? { ...column, isNumeric: false, defaultRole: 'name' } : column,
  );
}

function refuseList(error: string): PastedList {
  return { rows: [], columns: [], error };
}

export function parsePastedList(text: string): PastedList {
  const limit = `A wheel holds up to ${LIMITS.optionCount.max} options.`;
  if (text.length > MAX_PASTE_LENGTH) return refuseList(`That's too much text. ${limit}`);
  const longLineIndex = text.split(/\r\n?|\n/).findIndex(({ length }) => length > MAX_LINE_LENGTH);
  if (longLineIndex !== -1) return refuseList(`Line ${longLineIndex + 1} is too long for a list.`);

  const rows = parsePastedRows(text);
  if (rows.length > MAX_ROW_COUNT) {
    return refuseList(`This list has ${rows.length.toLocaleString()} lines. ${limit}`);
  }
  const columns = describeColumns(rows, Math.max(0, ...rows.map(({ cells }) => cells.length)));
  if (columns.length > MAX_COLUMN_COUNT) {
    return refuseList(`This list has ${columns.length} columns. Copy up to ${MAX_COLUMN_COUNT}.`);
  }
  return { rows, columns };
}

export function getColumnRole(column: PastedColumn, { roles }: PasteChoices): ColumnRole {
  return roles[column.index] ?? column.defaultRole;
}

/** Weight and Max wins each take one column, so the column that had `role` becomes ignored. */
export function assignColumnRole(
  choices: PasteChoices,
  columnIndex: number,
  role: ColumnRole,
): PasteChoices {
  const isExclusive = role === 'weight' || role === 'maxWins';
  const keptRoles = Object.entries(choices.roles).filter(
    ([, otherRole]) => !isExclusive || otherRole !== role,
  );
  return { ...choices, roles: { ...Object.fromEntries(keptRoles), [columnIndex]: role } };
}

function readFields({ cells }: PastedRow, list: PastedList, choices: PasteChoices): OptionFields {
  const getCells = (role: ColumnRole): string[] =>
    list.columns
      .filter((column) => getColumnRole(column, choices) === role)
      .map(({ index }) => cells[index] ?? '');
  const [weight] = getCells('weight');
  const [maxWins] = getCells('maxWins');
  return {
    name: getCells('name').filter(Boolean).join(' '),
    // An empty weight leaves the option's own. An empty Max wins means no limit.
    ...(weight ? { weight: weight.replace(/ ?%$/, '') } : {}),
    ...(maxWins === undefined ? {} : { maxWins }),
  };
}

function getFieldsError(fields: OptionFields): string | undefined {
  return OPTION_FIELDS.map((field) => {
    const text = fields[field];
    return text === undefined ? undefined : getOptionFieldError(field, text);
  }).find(Boolean);
}

/**
 * The first row with several cells, or else the first row, is a header if it has a heading such as
 * "Name" or text in a column of numbers. The rows above it are titles, and are counted too.
 */
function countHeaderRows({ rows, columns }: PastedList): number {
  const rowIndex = Math.max(
    0,
    rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1),
  );
  const isHeader = columns.some((column) => {
    const cell = rows[rowIndex]?.cells[column.index] ?? '';
    return NAME_HEADING.test(cell) || (column.isNumeric && cell !== '' && !isNumeric(cell));
  });
  return isHeader ? rowIndex + 1 : 0;
}

/** Returns one entry a row. An included entry that cannot become an option has an `error`. */
export function buildPastedEntries(list: PastedList, choices: PasteChoices): PastedEntry[] {
  const headerRowCount = countHeaderRows(list);
  let includedCount = 0;
  return list.rows.map((row, rowIndex) => {
    const fields = readFields(row, list, choices);
    const isIncluded = !choices.excludedRowIndexes.has(rowIndex);
    if (isIncluded) includedCount += 1;
    const error =
      includedCount > LIMITS.optionCount.max
        ? `Past the limit of ${LIMITS.optionCount.max} options`
        : getFieldsError(fields);
    return {
      lineNumber: row.lineNumber,
      fields,
      isIncluded,
      isLikelyHeader: rowIndex < headerRowCount,
      error: isIncluded ? error : undefined,
    };
  });
}
