import { startRetentionJob } from './retention';

const HOUR_MS = 3_600_000;
const log = { info: jest.fn(), error: jest.fn() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startRetentionJob', () => {
  it('deletes batches at start until one is empty', async () => {
    const deleteExpiredBatch = jest
      .fn()
      .mockResolvedValueOnce(1000)
      .mockResolvedValueOnce(5)
      .mockResolvedValue(0);
    startRetentionJob({ deleteExpiredBatch }, log);
    await jest.advanceTimersByTimeAsync(0);
    expect(deleteExpiredBatch).toHaveBeenCalledTimes(3);
  });

  it('runs again an hour after a failure', async () => {
    const deleteExpiredBatch = jest.fn().mockRejectedValue(new Error('Query failed'));
    startRetentionJob({ deleteExpiredBatch }, log);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(deleteExpiredBatch).toHaveBeenCalledTimes(2);
  });

  it('starts no batch after it is stopped', async () => {
    const deleteExpiredBatch = jest.fn().mockResolvedValue(1000);
    const stopJob = startRetentionJob({ deleteExpiredBatch }, log);
    stopJob();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(deleteExpiredBatch).toHaveBeenCalledTimes(1);
  });
});
