import { createDraws, createWheel } from '../../test/factories';
import { createMemoryStorage } from '../../test/memoryStorage';
import { readStoredDraws, readStoredWheels } from '../../test/storedData';
import { completeSpin, launchStores, startSpin } from '../../test/stores';

/** Rejects write number `writeIndex`. With the `afterWrite` hook, that write is still stored. */
function failWriteAt(storage, hookName, writeIndex) {
  const fault = { hasFired: false, snapshot: undefined };
  let writeCount = 0;
  storage[hookName] = () => {
    if (writeCount++ !== writeIndex) return;
    fault.hasFired = true;
    fault.snapshot = Object.fromEntries(storage.values);
    throw new Error('Injected write failure');
  };
  return fault;
}

function countStoredResults({ values }, earlierDrawCount) {
  const [wheel] = readStoredWheels(values);
  return {
    drawCount: readStoredDraws(values).length - earlierDrawCount,
    winCount: wheel.options.reduce((sum, { winCount }) => sum + winCount, 0),
    pendingCount: [...values.keys()].filter((key) => key.startsWith('spinlight/pending/')).length,
  };
}

// A commit writes the page and the wheel and removes its record. Opening a page adds the index.
const COMMIT_CASES = [
  { earlierDrawCount: 0, writeCount: 4 },
  { earlierDrawCount: 7, writeCount: 3 },
  { earlierDrawCount: 499, writeCount: 3 },
  { earlierDrawCount: 500, writeCount: 4 },
].flatMap(({ earlierDrawCount, writeCount }) =>
  Array.from({ length: writeCount }, (_, writeIndex) =>
    ['beforeWrite', 'afterWrite'].map((hookName) => ({ earlierDrawCount, writeIndex, hookName })),
  ).flat(),
);

describe.each(COMMIT_CASES)(
  'a commit after $earlierDrawCount draws that fails in $hookName of write $writeIndex',
  ({ earlierDrawCount, writeIndex, hookName }) => {
    async function failCommit() {
      const stores = await launchStores({
        wheels: [createWheel()],
        draws: createDraws(earlierDrawCount),
      });
      const { drawId } = await startSpin(stores);
      const fault = failWriteAt(stores.storage, hookName, writeIndex);
      await stores.actions.finishSpin(drawId);
      expect(fault.hasFired).toBe(true);
      return { stores, snapshot: fault.snapshot };
    }

    it('has one draw and one win after a restart', async () => {
      const { snapshot } = await failCommit();

      const { storage } = await launchStores({ storage: createMemoryStorage(snapshot) });

      expect(countStoredResults(storage, earlierDrawCount)).toEqual({
        drawCount: 1,
        winCount: 1,
        pendingCount: 0,
      });
    });

    it('has two draws and two wins after another spin', async () => {
      const { stores } = await failCommit();

      await completeSpin(stores);

      expect(countStoredResults(stores.storage, earlierDrawCount)).toEqual({
        drawCount: 2,
        winCount: 2,
        pendingCount: 0,
      });
    });

    it('counts every draw once in the index after another spin', async () => {
      const { stores } = await failCommit();

      await completeSpin(stores);

      expect(await stores.actions.listHistoryWheels()).toMatchObject([
        { drawCount: earlierDrawCount + 2 },
      ]);
    });
  },
);

describe('a pending draw whose write was stored but reported as failed', () => {
  it('is not counted once the host spins again', async () => {
    const stores = await launchStores({ wheels: [createWheel()] });
    failWriteAt(stores.storage, 'afterWrite', 0);
    await startSpin(stores).catch(() => {});
    await completeSpin(stores);

    const { storage } = await launchStores({ storage: stores.storage });

    expect(countStoredResults(storage, 0)).toEqual({ drawCount: 1, winCount: 1, pendingCount: 0 });
  });
});

describe.each([1, 2, 3])('a Put back that is interrupted before write %i', (writeIndex) => {
  it('is completed at the next launch', async () => {
    const stores = await launchStores({ wheels: [createWheel()] });
    const { drawId } = await completeSpin(stores);
    const fault = failWriteAt(stores.storage, 'beforeWrite', writeIndex);
    await stores.actions.putBackWin('wheel-1', drawId).catch(() => {});

    const { storage } = await launchStores({ storage: createMemoryStorage(fault.snapshot) });

    expect(countStoredResults(storage, 0)).toEqual({ drawCount: 1, winCount: 0, pendingCount: 0 });
  });
});
