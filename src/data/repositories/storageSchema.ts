import { z } from 'zod';

import { drawSchema } from '../../domain/draw';
import { spinPlanSchema } from '../../domain/spinPlan';
import { countSchema, idSchema, timestampSchema } from '../../domain/wheel';

// docs/storage-format.md describes this format. A change needs a new version and a migration.

export const FORMAT_VERSION = 1;

export const KEY_PREFIXES = {
  wheel: 'spinlight/wheel/',
  settings: 'spinlight/settings/',
  historyPage: 'spinlight/history/',
  pendingOperation: 'spinlight/pending/',
} as const;

export const HISTORY_INDEX_KEY = 'spinlight/history';

/** A page of the longest names stays far below the 2 MB that Android can read from one key. */
export const HISTORY_PAGE_SIZE = 500;

/** Oldest draw first. */
export const historyPageSchema = z.array(drawSchema);

/** By wheel id: the name at its latest draw, and its number of draws by page number. */
export const historyIndexSchema = z.record(
  idSchema,
  z.object({ name: z.string(), drawCounts: z.record(z.string(), countSchema) }),
);
export type HistoryIndex = z.infer<typeof historyIndexSchema>;

const historyPositionSchema = z.object({ pageNumber: countSchema, drawIndex: countSchema });
export type HistoryPosition = z.infer<typeof historyPositionSchema>;

/** A change of several keys. It is stored before the first write and removed after the last. */
export const pendingOperationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('draw'),
    id: idSchema,
    draw: drawSchema,
    position: historyPositionSchema,
    plan: spinPlanSchema,
  }),
  z.object({
    type: z.literal('putBack'),
    id: idSchema,
    wheelId: idSchema,
    drawId: idSchema,
    pageNumber: countSchema,
    returnedAt: timestampSchema,
  }),
  z.object({ type: z.literal('clearHistory'), id: idSchema, wheelId: idSchema.nullable() }),
]);
export type PendingOperation = z.infer<typeof pendingOperationSchema>;
