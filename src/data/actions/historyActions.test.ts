import { createDraw, createDraws, createLockFields, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { readStoredDraws } from '../../../test/storedData';
import { completeSpin, launchStores, startSpin } from '../../../test/stores';

const INDEX_KEY = 'spinlight/history';
const CORRUPT_VALUE = '{"version":1,"data":[{"id"';
const OVERSIZED_VALUE = 'x'.repeat(3 * 1024 * 1024);
const WHEELS = [createWheel(), createWheel({ id: 'wheel-2' })];
const WHEEL_IDS = ['wheel-1', 'wheel-2'];

const getIds = (draws) => draws.map(({ id }) => id);

async function readAllDraws({ actions }, wheelId = null, grants = []) {
  const draws = [];
  await actions.exportHistory(wheelId, grants, (batch) => void draws.push(...batch));
  return draws;
}

async function countDrawsByWheel({ actions }) {
  const wheels = await actions.listHistoryWheels();
  return Object.fromEntries(wheels.map(({ id, drawCount }) => [id, drawCount]));
}

async function obtainGrant({ actions }, wheelId = 'wheel-1') {
  return (await actions.verifyPin(wheelId, '1234')).grant;
}

/** Makes reads of `failingKey` reject. Returns a function that ends the fault. */
function failReads(storage, failingKey) {
  const { getItem } = storage;
  storage.getItem = (key) => (key === failingKey ? Promise.reject(new Error('I/O')) : getItem(key));
  return () => {
    storage.getItem = getItem;
  };
}

describe('readHistory', () => {
  it('returns nothing for an empty history', async () => {
    const { actions } = await launchStores();

    expect(await actions.readHistory(null)).toEqual({
      draws: [],
      nextCursor: null,
      unreadablePageCount: 0,
    });
  });

  it.each([1, 499, 500, 501, 1000, 1001])('returns %i draws, newest first', async (drawCount) => {
    const draws = createDraws(drawCount);
    const stores = await launchStores({ draws });

    expect(getIds(await readAllDraws(stores))).toEqual(getIds(draws).reverse());
  });

  it('continues into the previous page when the newest cannot fill a screen', async () => {
    const { actions } = await launchStores({ draws: createDraws(1003) });

    expect((await actions.readHistory(null)).draws).toHaveLength(503);
  });

  it("reads no page without the filtered wheel's draws", async () => {
    const draws = [createDraw({ wheelId: 'wheel-2' }), ...createDraws(1999)];
    const { actions, storage } = await launchStores({ draws });
    await actions.listHistoryWheels();
    const getItem = jest.spyOn(storage, 'getItem');

    await actions.readHistory('wheel-2');

    expect(getItem.mock.calls).toEqual([['spinlight/history/0']]);
  });

  it('neither repeats nor skips a draw when a spin starts a page between two batches', async () => {
    const draws = createDraws(1000);
    const stores = await launchStores({ wheels: WHEELS, draws });
    const first = await stores.actions.readHistory(null);
    await completeSpin(stores);

    const second = await stores.actions.readHistory(null, first.nextCursor);

    expect(getIds([...first.draws, ...second.draws])).toEqual(getIds(draws).reverse());
  });

  it('returns a draw that was put back with its mark', async () => {
    const stores = await launchStores({ wheels: WHEELS, draws: createDraws(500) });
    const { drawId } = await completeSpin(stores);

    await stores.actions.putBackWin('wheel-1', drawId);

    const returnedDraws = (await readAllDraws(stores)).filter(({ returnedAt }) => returnedAt);
    expect(getIds(returnedDraws)).toEqual([drawId]);
  });
});

describe('listHistoryWheels', () => {
  it('counts the draws of closed and open pages', async () => {
    const stores = await launchStores({ draws: createDraws(1201, WHEEL_IDS) });

    expect(await countDrawsByWheel(stores)).toEqual({ 'wheel-1': 601, 'wheel-2': 600 });
  });

  it('counts each draw once after spins across a page boundary and a restart', async () => {
    const stores = await launchStores({ wheels: WHEELS, draws: createDraws(499) });
    for (const wheelId of ['wheel-2', 'wheel-1', 'wheel-2']) await completeSpin(stores, wheelId);

    const restarted = await launchStores({ storage: stores.storage });

    expect(await countDrawsByWheel(restarted)).toEqual({ 'wheel-1': 500, 'wheel-2': 2 });
  });

  it('keeps a deleted wheel under the name of its latest draw', async () => {
    const draws = [createDraw({ wheelName: 'Old' }), createDraw({ id: 'next', wheelName: 'New' })];
    const { actions } = await launchStores({ wheels: WHEELS, draws });

    await actions.deleteWheel('wheel-1');

    expect(await actions.listHistoryWheels()).toEqual([
      { id: 'wheel-1', name: 'New', drawCount: 2 },
    ]);
  });

  it('rebuilds a missing index from the pages', async () => {
    const stores = await launchStores({ draws: createDraws(1200, WHEEL_IDS) });
    stores.storage.values.delete(INDEX_KEY);

    expect(await countDrawsByWheel(stores)).toEqual({ 'wheel-1': 600, 'wheel-2': 600 });
  });

  it('counts a page that has become readable again', async () => {
    const stores = await launchStores({ draws: createDraws(3) });
    const endFault = failReads(stores.storage, 'spinlight/history/0');
    await stores.actions.listHistoryWheels();

    endFault();

    expect(await countDrawsByWheel(stores)).toEqual({ 'wheel-1': 3 });
  });
});

describe('clearHistory', () => {
  it('removes every draw', async () => {
    const { actions, storage } = await launchStores({ draws: createDraws(1200, WHEEL_IDS) });

    await actions.clearHistory(null);

    expect(readStoredDraws(storage.values)).toEqual([]);
  });

  it("removes only the filtered wheel's draws", async () => {
    const draws = createDraws(1200, WHEEL_IDS);
    const { actions, storage } = await launchStores({ draws });

    await actions.clearHistory('wheel-1');

    expect(readStoredDraws(storage.values)).toEqual(draws.filter((_, index) => index % 2 === 1));
  });

  it('leaves the pool as it is', async () => {
    const stores = await launchStores({ wheels: [createWheel({ removeWinners: true })] });
    await completeSpin(stores);
    const storedWheel = stores.storage.values.get('spinlight/wheel/wheel-1');

    await stores.actions.clearHistory(null);

    expect(stores.storage.values.get('spinlight/wheel/wheel-1')).toBe(storedWheel);
  });

  it.each([
    [null, { 'wheel-1': 1 }],
    ['wheel-1', { 'wheel-1': 1, 'wheel-2': 300 }],
  ])('records the next spin after clearing wheelId %s', async (wheelId, expectedCounts) => {
    const stores = await launchStores({ wheels: WHEELS, draws: createDraws(600, WHEEL_IDS) });
    await stores.actions.clearHistory(wheelId);

    await completeSpin(stores);

    const restarted = await launchStores({ storage: stores.storage });
    expect(await countDrawsByWheel(restarted)).toEqual(expectedCounts);
  });

  it('lets Put back mark no other draw after its own was cleared', async () => {
    const stores = await launchStores({ wheels: WHEELS });
    const { drawId } = await completeSpin(stores, 'wheel-1');
    await stores.actions.clearHistory(null);
    await completeSpin(stores, 'wheel-2');

    await stores.actions.putBackWin('wheel-1', drawId);

    expect(await readAllDraws(stores)).toMatchObject([{ wheelId: 'wheel-2', returnedAt: null }]);
  });

  it('is refused while a spin runs', async () => {
    const stores = await launchStores({ wheels: WHEELS, draws: createDraws(3) });
    await startSpin(stores);

    await expect(stores.actions.clearHistory(null)).rejects.toMatchObject({ code: 'spinRunning' });
  });

  it('removes nothing if its first write fails', async () => {
    const stores = await launchStores({ draws: createDraws(3) });
    failWrites(stores.storage);

    await expect(stores.actions.clearHistory(null)).rejects.toMatchObject({
      code: 'storageFailed',
    });
    expect(await readAllDraws(stores)).toHaveLength(3);
  });

  it('rejects if draws remain because a read failed during the removal', async () => {
    const { actions, storage } = await launchStores({ draws: createDraws(600) });
    const endFault = failReads(storage, 'spinlight/history/0');
    storage.afterWrite = (key) => key === INDEX_KEY && endFault();

    await expect(actions.clearHistory(null)).rejects.toMatchObject({ code: 'storageFailed' });
  });

  it('updates an index that was unreadable earlier in the same run', async () => {
    const stores = await launchStores({ draws: createDraws(600, WHEEL_IDS) });
    const endFault = failReads(stores.storage, INDEX_KEY);
    await stores.actions.listHistoryWheels();
    endFault();

    await stores.actions.clearHistory('wheel-1');

    expect(await countDrawsByWheel(stores)).toEqual({ 'wheel-2': 300 });
  });
});

// Page 0 holds only wheel-1, and pages 1 and 2 hold both wheels.
const MIXED_DRAWS = createDraws(1010).map((draw, index) =>
  index >= 500 && index % 2 === 0 ? { ...draw, wheelId: 'wheel-2' } : draw,
);

describe.each([
  { wheelId: null, keptDraws: [], keptCounts: {} },
  {
    wheelId: 'wheel-1',
    keptDraws: MIXED_DRAWS.filter(({ wheelId }) => wheelId === 'wheel-2'),
    keptCounts: { 'wheel-2': 255 },
  },
])('a faulty clearHistory of wheelId $wheelId', ({ wheelId, keptDraws, keptCounts }) => {
  // The pending record, three pages, the index and the removal of the record.
  const WRITE_INDEXES = [0, 1, 2, 3, 4, 5];
  const FAULTS = ['beforeWrite', 'afterWrite'].flatMap((hook) =>
    WRITE_INDEXES.map((writeIndex) => ({ hook, writeIndex })),
  );

  /** Runs a Clear that rejects at one write, before or after storage has applied it. */
  async function runFaultyClear({ hook, writeIndex }) {
    const stores = await launchStores({ wheels: WHEELS, draws: MIXED_DRAWS });
    let writeCount = 0;
    stores.storage[hook] = () => {
      if (writeCount++ === writeIndex) throw new Error('Injected fault');
    };
    await expect(stores.actions.clearHistory(wheelId)).rejects.toThrow();
    return stores;
  }

  async function readOutcome(stores) {
    const draws = readStoredDraws(stores.storage.values);
    return { draws, counts: await countDrawsByWheel(stores) };
  }

  it('has no write that the faults miss', async () => {
    const { actions, storage } = await launchStores({ draws: MIXED_DRAWS });
    storage.afterWrite = jest.fn();

    await actions.clearHistory(wheelId);

    expect(storage.afterWrite).toHaveBeenCalledTimes(WRITE_INDEXES.length);
  });

  it.each(FAULTS.slice(1))('finishes at launch after $hook $writeIndex', async (fault) => {
    const { storage } = await runFaultyClear(fault);

    const restarted = await launchStores({ storage });

    expect(await readOutcome(restarted)).toEqual({ draws: keptDraws, counts: keptCounts });
  });

  it.each(FAULTS)('finishes on a retry after $hook $writeIndex', async (fault) => {
    const stores = await runFaultyClear(fault);

    await stores.actions.clearHistory(wheelId);

    expect(await readOutcome(stores)).toEqual({ draws: keptDraws, counts: keptCounts });
  });

  it.each(FAULTS)('never removes a spin that follows $hook $writeIndex', async (fault) => {
    const stores = await runFaultyClear(fault);

    const { drawId } = await completeSpin(stores);

    const restarted = await launchStores({ storage: stores.storage });
    expect((await restarted.actions.readHistory('wheel-1')).draws[0].id).toBe(drawId);
  });
});

describe('the lock', () => {
  const launchLocked = (overrides = {}) =>
    launchStores({
      wheels: [createWheel({ ...createLockFields(), ...overrides }), WHEELS[1]],
      draws: createDraws(4, WHEEL_IDS),
    });

  it.each([null, 'wheel-1'])('refuses clearing wheelId %s without a grant', async (wheelId) => {
    const { actions } = await launchLocked();

    await expect(actions.clearHistory(wheelId)).rejects.toMatchObject({ code: 'wheelLocked' });
  });

  it('allows clearing with a grant', async () => {
    const stores = await launchLocked();

    await stores.actions.clearHistory(null, [await obtainGrant(stores)]);

    expect(await countDrawsByWheel(stores)).toEqual({});
  });

  it("allows clearing another wheel's draws", async () => {
    const stores = await launchLocked();

    await stores.actions.clearHistory('wheel-2');

    expect(await countDrawsByWheel(stores)).toEqual({ 'wheel-1': 2 });
  });

  it('allows exporting a wheel whose odds are shown', async () => {
    expect(await readAllDraws(await launchLocked())).toHaveLength(4);
  });

  it.each([null, 'wheel-1'])('refuses exporting hidden odds of wheelId %s', async (wheelId) => {
    const stores = await launchLocked({ hiddenOdds: true });

    await expect(readAllDraws(stores, wheelId)).rejects.toMatchObject({ code: 'wheelLocked' });
  });

  it('allows one export of hidden odds a grant', async () => {
    const stores = await launchLocked({ hiddenOdds: true });
    const grants = [await obtainGrant(stores)];

    await readAllDraws(stores, null, grants);

    await expect(readAllDraws(stores, null, grants)).rejects.toMatchObject({ code: 'wheelLocked' });
  });

  it('protects draws whose page was unreadable earlier in the same run', async () => {
    const { actions, storage } = await launchLocked();
    const endFault = failReads(storage, 'spinlight/history/0');
    await actions.listHistoryWheels();
    endFault();

    await expect(actions.clearHistory(null)).rejects.toMatchObject({ code: 'wheelLocked' });
  });
});

describe.each([
  ['corrupt', CORRUPT_VALUE],
  ['oversized', OVERSIZED_VALUE],
  ['newer-format', '{"version":2,"data":[]}'],
])('a %s value', (_kind, value) => {
  // Page 1 is closed, and page 2 is open.
  const launchWithValue = (key) =>
    launchStores({
      wheels: WHEELS,
      draws: createDraws(1100, WHEEL_IDS),
      entries: { [key]: value },
    });

  describe.each([
    ['spinlight/history/1', 600],
    ['spinlight/history/2', 1000],
    [INDEX_KEY, 1100],
  ])('at %s', (key, readableCount) => {
    it('hides no other draw', async () => {
      expect(await readAllDraws(await launchWithValue(key))).toHaveLength(readableCount);
    });

    it('does not stop the next spin from being listed first', async () => {
      const stores = await launchWithValue(key);

      const { drawId } = await completeSpin(stores);

      expect((await stores.actions.readHistory('wheel-1')).draws[0].id).toBe(drawId);
    });

    it.each([null, 'wheel-1'])('does not stop clearing wheelId %s', async (wheelId) => {
      const stores = await launchWithValue(key);

      await stores.actions.clearHistory(wheelId);

      expect(await readAllDraws(stores, wheelId)).toEqual([]);
    });

    it('survives spins and clears unchanged', async () => {
      const stores = await launchWithValue(key);

      for (const wheelId of ['wheel-1', null]) {
        await completeSpin(stores);
        await stores.actions.clearHistory(wheelId);
      }
      await completeSpin(stores);

      expect(stores.storage.values.get(key) === value).toBe(true);
    });
  });

  it.each([
    ['spinlight/history/1', null],
    ['spinlight/history/1', 'wheel-2'],
    ['spinlight/history/2', null],
    ['spinlight/history/2', 'wheel-2'],
  ])('at %s is reported by the export of wheelId %s', async (key, wheelId) => {
    const { actions } = await launchWithValue(key);

    expect(await actions.exportHistory(wheelId, [], () => {})).toBe(1);
  });
});

describe('a page that becomes corrupt while the app runs', () => {
  it('is kept, and the next draw starts a new page', async () => {
    const stores = await launchStores({ wheels: WHEELS });
    const { storage } = stores;
    await completeSpin(stores);
    storage.values.set('spinlight/history/0', CORRUPT_VALUE);

    const { drawId } = await completeSpin(stores);

    expect(storage.values.get('spinlight/history/0')).toBe(CORRUPT_VALUE);
    expect(getIds(await readAllDraws(stores))).toEqual([drawId]);
  });
});
