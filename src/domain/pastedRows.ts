import Papa from 'papaparse';

import { removeListMarkers } from './listMarkers';
import { isBlank } from './text';

export interface PastedRow {
  /** The line of the pasted text, from 1. For a list on one line, the position in that line. */
  lineNumber: number;
  cells: string[];
}

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/**
 * The byte order mark, zero-width space, soft hyphen, word joiner, direction marks, embeddings and
 * isolates, and U+FFFC, which stands for an attachment in text copied from a note.
 */
const INVISIBLE_CHARACTER =
  /[\uFEFF\u200B\u00AD\u2060\u200E\u200F\u202A-\u202E\u2066-\u2069\uFFFC]/g;
/** Matching the character before the separators keeps the search linear. */
const TRAILING_SEPARATORS = /(^|[^ ,;\n])[ ,;]+$/gm;
const CODE_FENCE = /^```\w*$/gm;
const BRACKETED_ADDRESS = /<[^\s<>@]+@[^\s<>@]+>/;
const RECIPIENT_SEPARATOR = /(@[^\s,;<>"@]+>?) *[,;]/g;
const RECIPIENT_HEADER = /^ *(to|cc|bcc|from):/i;
/** The conjunction in "Ana, Ben, and Cy". */
const FINAL_CONJUNCTION = /, (?:and|or|&) (?=[^,]+$)/;
/** A CSV line of text, then a number or mail address in a later cell, but not "Paris, 1900". */
const CSV_LINES = {
  ';': /^[^;]+;(.*;)? ?"?(\d[\d.,]*|[^\s;@]+@[^\s;@]+)"?(;|$)/,
  ',': /^("[^"]+"|[^,]*[^\d,]),(\S.*,)?"?(\d[\d.]*|[^\s,@]+@[^\s,@]+)"?(,|$)/,
};

function cleanCell(cell: string): string {
  const text = cell.replace(/\s+/g, ' ').trim();
  return isBlank(text) ? '' : text.replace(TRAILING_SEPARATORS, '$1');
}

function parseDelimitedText(text: string, delimiter: string): string[][] {
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<string[]>(text, config);
  // Quotes that do not enclose whole cells belong to the names. Fast mode reads them as text.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { ...config, fastMode: true }).data;
}

/** Returns the display name of `"Doe, Jane" <jane@example.org>`, or the address if there is none. */
function getRecipientName(recipient: string): string {
  const name = cleanCell(recipient.replace(BRACKETED_ADDRESS, '')).replace(/^(["'])(.*)\1$/, '$2');
  return name || recipient.replace(/[<>"]/g, '');
}

function splitRecipients(line: string): string[] {
  return line
    .replace(RECIPIENT_HEADER, '')
    .replace(RECIPIENT_SEPARATOR, '$1\n')
    .split('\n')
    .map(getRecipientName);
}

function splitSingleLine(text: string): string[] {
  const line = text
    .trim()
    .replace(/[，、،]/g, ',')
    .replace(/[；؛]/g, ';');
  if (BRACKETED_ADDRESS.test(line) && !line.includes('\t')) return splitRecipients(line);
  // In "$1,000, $500" only a comma before a space separates two options.
  const comma = /\d,\d/.test(line) && line.includes(', ') ? ', ' : ',';
  const delimiter = ['\t', ';'].find((candidate) => line.includes(candidate)) ?? comma;
  // A quote opens a cell only directly after the delimiter.
  const cellStart = new RegExp(`${delimiter} *"`, 'g');
  const list = delimiter.startsWith(',') ? line.replace(FINAL_CONJUNCTION, ', ') : line;
  return parseDelimitedText(list.replace(cellStart, `${delimiter}"`), delimiter).flat();
}

/** Returns a tab, unless most lines are CSV with a number or mail address. */
function detectDelimiter(lines: readonly string[]): string {
  if (lines.some((line) => line.trim().includes('\t'))) return '\t';
  const csvFormat = Object.entries(CSV_LINES).find(([, pattern]) => {
    const matchCount = lines.filter((line) => pattern.test(line.trim())).length;
    return matchCount > lines.length / 2;
  });
  return csvFormat?.[0] ?? '\t';
}

function splitLines(text: string, delimiter: string): PastedRow[] {
  let nextLineNumber = 1;
  return parseDelimitedText(text, delimiter).map((cells) => {
    const lineNumber = nextLineNumber;
    // A quoted cell can span lines.
    nextLineNumber += cells.join('').split('\n').length;
    return { lineNumber, cells };
  });
}

function splitRows(text: string): PastedRow[] {
  const lines = text.split('\n').filter((line) => !isBlank(line));
  if (lines.length === 1) {
    return splitSingleLine(text).map((cell, index) => ({ lineNumber: index + 1, cells: [cell] }));
  }
  if (BRACKETED_ADDRESS.test(text) && !lines.some((line) => line.trim().includes('\t'))) {
    return text
      .split('\n')
      .flatMap((line, index) =>
        splitRecipients(line).map((name) => ({ lineNumber: index + 1, cells: [name] })),
      );
  }
  return splitLines(text, detectDelimiter(lines));
}

/** Splits text copied from notes, mail or a spreadsheet into rows. Blank rows are omitted. */
export function parsePastedRows(text: string): PastedRow[] {
  const plainText = text
    .replace(LINE_BREAK, '\n')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(CODE_FENCE, '')
    .replace(TRAILING_SEPARATORS, '$1');
  const rows = splitRows(plainText)
    .map((row) => ({ ...row, cells: row.cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
  const lines = removeListMarkers(rows.map(({ cells }) => cells.join('\t')));
  return rows
    .map((row, index) => ({ ...row, cells: lines[index]?.split('\t') ?? [] }))
    .filter(({ cells }) => cells.some(Boolean));
}
