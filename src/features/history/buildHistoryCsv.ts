import type { Actions, LockGrant } from '../../data';
import { CSV_HEADER, formatCsvLines } from '../../domain/historyCsv';

export interface HistoryCsv {
  text: string;
  drawCount: number;
  /** Pages whose draws are missing from `text`. */
  unreadablePageCount: number;
}

interface BuildOptions {
  grants?: readonly LockGrant[];
  /** Aborting it rejects the build at the next batch. */
  signal?: AbortSignal;
  onProgress?(drawCount: number): void;
}

/** Converts one batch at a time, so that only the text stays in memory. */
export async function buildHistoryCsv(
  actions: Pick<Actions, 'exportHistory'>,
  wheelId: string | null,
  { grants = [], signal, onProgress }: BuildOptions = {},
): Promise<HistoryCsv> {
  const chunks = [CSV_HEADER];
  let drawCount = 0;
  const unreadablePageCount = await actions.exportHistory(wheelId, grants, (draws) => {
    if (signal?.aborted) throw new Error(`Export aborted at drawCount ${drawCount}`);
    chunks.push(formatCsvLines(draws));
    drawCount += draws.length;
    onProgress?.(drawCount);
  });
  return { text: chunks.join(''), drawCount, unreadablePageCount };
}
