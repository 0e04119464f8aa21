import decodeQrCode from 'jsqr';

export interface Bitmap {
  /** RGBA. */
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

/** The start is inclusive and the end is exclusive. */
type Span = readonly [start: number, end: number];

interface Region {
  columns: Span;
  rows: Span;
}

/** A version 1 code at 2 pixels a module. */
const MIN_CODE_SIZE = 42;
const QUIET_ZONE_SIZE = 16;

function getLength([start, end]: Span): number {
  return end - start;
}

/** Returns the runs of `lines` in which every line has both dark and light pixels. */
function findMixedSpans(
  lines: Span,
  positions: Span,
  isDark: (line: number, position: number) => boolean,
): Span[] {
  function isMixed(line: number): boolean {
    for (let position = positions[0] + 1; position < positions[1]; position++) {
      if (isDark(line, position) !== isDark(line, positions[0])) return true;
    }
    return false;
  }

  const spans: Span[] = [];
  let start = lines[0];
  for (let line = lines[0]; line <= lines[1]; line++) {
    if (line < lines[1] && isMixed(line)) continue;
    if (line - start >= MIN_CODE_SIZE) spans.push([start, line]);
    start = line + 1;
  }
  return spans;
}

/** Cuts `region` along plain rows and columns, recursively. A QR code contains none. */
function splitRegion(bitmap: Bitmap, region: Region): Region[] {
  const isDark = (row: number, column: number): boolean =>
    (bitmap.data[(row * bitmap.width + column) * 4 + 1] ?? 0) < 128;
  const cells = findMixedSpans(region.rows, region.columns, isDark).flatMap((rows) =>
    findMixedSpans(region.columns, rows, (column, row) => isDark(row, column)).map((columns) => ({
      rows,
      columns,
    })),
  );
  const isWhole = ({ rows, columns }: Region): boolean =>
    getLength(rows) === getLength(region.rows) && getLength(columns) === getLength(region.columns);
  return cells.flatMap((cell) => (isWhole(cell) ? cell : splitRegion(bitmap, cell)));
}

function cropWithQuietZone(bitmap: Bitmap, { rows, columns }: Region): Bitmap {
  const width = getLength(columns) + 2 * QUIET_ZONE_SIZE;
  const height = getLength(rows) + 2 * QUIET_ZONE_SIZE;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = rows[0]; row < rows[1]; row++) {
    const offset = (row * bitmap.width + columns[0]) * 4;
    const pixels = bitmap.data.subarray(offset, offset + getLength(columns) * 4);
    data.set(pixels, ((row - rows[0] + QUIET_ZONE_SIZE) * width + QUIET_ZONE_SIZE) * 4);
  }
  return { data, width, height };
}

/** Returns the text of each QR code. jsQR reads one code an image, so a sheet is cut up first. */
export function decodeQrCodes(bitmap: Bitmap): string[] {
  return splitRegion(bitmap, { rows: [0, bitmap.height], columns: [0, bitmap.width] })
    .map((region) => cropWithQuietZone(bitmap, region))
    .flatMap(({ data, width, height }) => decodeQrCode(data, width, height)?.data ?? []);
}
