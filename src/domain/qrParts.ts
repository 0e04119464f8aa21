/** The byte capacity of a version 20 QR code at error correction level M. */
const MAX_QR_LENGTH = 666;
const CODE_ID_LENGTH = 8;
const MAX_CHUNK_LENGTH =
  MAX_QR_LENGTH - 'spinlight://part/'.length - CODE_ID_LENGTH - '/99/99/'.length;
const PART_PATTERN = /spinlight:\/\/part\/([\w-]{8})\/([1-9]\d?)\/([1-9]\d?)\/([\w-]+)/;

/** A slice of an inline code that is too long for one QR code. */
export interface QrPart {
  /** The last characters of the inline code, which include the checksum of its content. */
  codeId: string;
  /** Starts at 0. */
  index: number;
  count: number;
  chunk: string;
}

/** One entry for each part of a code, in order: its chunk, or null while it is missing. */
export type PartChunks = readonly (string | null)[];

/** Returns the text of each QR code for `inlineCode`. Parts have nearly equal lengths. */
export function createQrTexts(inlineCode: string): string[] {
  const singleText = `spinlight://import/${inlineCode}`;
  if (singleText.length <= MAX_QR_LENGTH) return [singleText];

  const codeId = inlineCode.slice(-CODE_ID_LENGTH);
  const count = Math.ceil(inlineCode.length / MAX_CHUNK_LENGTH);
  const getOffset = (index: number): number => Math.ceil((index * inlineCode.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const chunk = inlineCode.slice(getOffset(index), getOffset(index + 1));
    return `spinlight://part/${codeId}/${index + 1}/${count}/${chunk}`;
  });
}

export function parseQrPart(text: string): QrPart | null {
  const [, codeId, number, count, chunk] = PART_PATTERN.exec(text) ?? [];
  if (!codeId || !chunk || Number(number) > Number(count)) return null;
  return { codeId, index: Number(number) - 1, count: Number(count), chunk };
}

/** Returns a function that stores a part and returns the chunks of that part's own code. */
export function createPartCollector(): (part: QrPart) => PartChunks {
  const chunksByCode = new Map<string, PartChunks>();
  return function collectPart({ codeId, index, count, chunk }) {
    const key = `${codeId}/${count}`;
    const chunks = [...(chunksByCode.get(key) ?? Array<null>(count).fill(null))];
    chunks[index] = chunk;
    chunksByCode.set(key, chunks);
    return chunks;
  };
}

/** Returns the inline code, or null while a part is missing. */
export function joinChunks(chunks: PartChunks): string | null {
  return chunks.includes(null) ? null : chunks.join('');
}

/** Lists the numbers of the missing parts, with each run as a range: "2, 5–9". */
export function formatMissingParts(chunks: PartChunks): string {
  const ranges: { first: number; last: number }[] = [];
  chunks.forEach((chunk, index) => {
    if (chunk !== null) return;
    const number = index + 1;
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  });
  return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
