import type { FastifyBaseLogger } from 'fastify';

import type { WheelRepository } from './wheelRepository';

const INTERVAL_MS = 60 * 60 * 1000;

/** Deletes the expired wheels now and then every hour, until the returned function is called. */
export function startRetentionJob(repository: WheelRepository, log: FastifyBaseLogger): () => void {
  let isStopped = false;

  async function deleteExpiredWheels(): Promise<void> {
    try {
      while (!isStopped) {
        const rowCount = await repository.deleteExpiredBatch();
        if (rowCount === 0) return;
        log.info({ rowCount }, 'Deleted expired wheels');
      }
    } catch (error) {
      log.error({ err: error }, 'Deleting expired wheels failed');
    }
  }

  void deleteExpiredWheels();
  const timer = setInterval(deleteExpiredWheels, INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
