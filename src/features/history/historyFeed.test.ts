import { createDraws, createWheel } from '../../../test/factories';
import { completeSpin, launchStores } from '../../../test/stores';
import { createHistoryFeed } from './historyFeed';

async function openFeed(storedData, initialWheelId = null) {
  const stores = await launchStores({ wheels: [createWheel()], ...storedData });
  const feed = createHistoryFeed(stores, initialWheelId);
  await feed.refresh();
  return { ...stores, feed, getState: feed.store.getState };
}

describe('the history feed', () => {
  afterEach(() => jest.useRealTimers());

  it('loads one batch at first', async () => {
    const { getState } = await openFeed({ draws: createDraws(1500) });

    expect(getState().draws).toHaveLength(500);
  });

  it('appends a batch once when it is requested twice', async () => {
    const { feed, getState } = await openFeed({ draws: createDraws(1500) });

    await Promise.all([feed.loadNextBatch(), feed.loadNextBatch()]);

    expect(getState().draws).toHaveLength(1000);
  });

  it('drops a batch of the previous filter', async () => {
    const { feed, getState } = await openFeed({ draws: createDraws(1500, ['wheel-1', 'other']) });

    await Promise.all([feed.loadNextBatch(), feed.selectWheel('other')]);

    expect(getState().draws.map(({ wheelId }) => wheelId)).toEqual(Array(250).fill('other'));
  });

  it('ends on the last of two quick selections', async () => {
    const { feed, getState } = await openFeed({ draws: createDraws(4, ['wheel-1', 'other']) });

    await Promise.all([feed.selectWheel('other'), feed.selectWheel(null)]);

    expect(getState()).toMatchObject({ filter: { wheelId: null }, draws: { length: 4 } });
  });

  it('keeps its state when nothing has changed', async () => {
    const { feed, getState } = await openFeed({ draws: createDraws(3) });
    const state = getState();

    await feed.refresh();

    expect(getState()).toBe(state);
  });

  it('keeps the loaded batches when only a wheel has changed', async () => {
    const { actions, feed, getState } = await openFeed({ draws: createDraws(1500) });
    await feed.loadNextBatch();
    await actions.deleteWheel('wheel-1');

    await feed.refresh();

    expect(getState().draws).toHaveLength(1000);
  });

  it('starts with a new draw after a refresh', async () => {
    const stores = await openFeed({ draws: createDraws(3) });
    const { drawId } = await completeSpin(stores);

    await stores.feed.refresh();

    expect(stores.getState().draws[0].id).toBe(drawId);
  });

  it("returns to every wheel when a deleted wheel's draws are cleared", async () => {
    const { actions, feed, getState } = await openFeed({
      draws: createDraws(4, ['wheel-1', 'deleted']),
    });
    await feed.selectWheel('deleted');
    await actions.clearHistory('deleted');

    await feed.refresh();

    expect(getState().filter).toMatchObject({ wheelId: null, drawCount: 2 });
  });

  it('keeps reporting an unreadable page after later batches', async () => {
    const { feed, getState } = await openFeed({
      draws: createDraws(1500),
      entries: { 'spinlight/history/2': '{' },
    });

    await feed.loadNextBatch();

    expect(getState().unreadablePageCount).toBe(1);
  });

  it('moves to the next day', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-11T23:59'), advanceTimers: true });
    const { feed, getState } = await openFeed({});
    jest.setSystemTime(new Date('2027-01-12T07:00'));

    await feed.refresh();

    expect(new Date(getState().todayMs)).toEqual(new Date('2027-01-12T00:00'));
  });
});
