import { parse } from 'papaparse';

import appConfig from '../../../app.config';
import { createDraws, createWheel } from '../../../test/factories';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createStorageEntries } from '../../../test/storedData';
import { completeSpin, launchStores } from '../../../test/stores';
import { buildHistoryCsv } from './buildHistoryCsv';
import { createHistoryFeed } from './historyFeed';

const DRAW_COUNT = 100_000;
const [, { sizeInMb }] = appConfig.plugins.find(([name]) => name.includes('AsyncStorageSize'));

const createUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const WHEEL_IDS = Array.from({ length: 1000 }, (_, index) => createUuid(index));

// The largest data there can be: the longest names in 4-byte characters, and wheels that
// alternate, so that every draw adds an entry to the index.
const entries = createStorageEntries({
  wheels: [createWheel({ id: WHEEL_IDS[0] })],
  draws: createDraws(DRAW_COUNT, WHEEL_IDS).map((draw, index) => ({
    ...draw,
    id: createUuid(index),
    optionId: createUuid(index),
    wheelName: '🎡'.repeat(60),
    optionName: '🎁'.repeat(35) + index,
    mode: 'weighted',
    probability: 1 / 990_001,
  })),
});

function launchLargeHistory() {
  const capacityBytes = sizeInMb * 1024 * 1024;
  return launchStores({ storage: createMemoryStorage(entries, { capacityBytes }) });
}

const getDrawNumber = (optionName) => Number(optionName.replaceAll('🎁', ''));

/** The numbers of every `step`th draw, newest first. */
const countDown = (step) =>
  Array.from({ length: DRAW_COUNT / step }, (_, index) => DRAW_COUNT - 1 - index * step);

async function listDrawNumbers(wheelId) {
  const feed = createHistoryFeed(await launchLargeHistory(), wheelId);
  await feed.refresh();
  while (feed.store.getState().nextCursor !== null) await feed.loadNextBatch();
  return feed.store.getState().draws.map(({ optionName }) => getDrawNumber(optionName));
}

describe("100,000 draws of 1,000 wheels within Android's limits", () => {
  it('all list, newest first', async () => {
    expect(await listDrawNumbers(null)).toEqual(countDown(1));
  });

  it('filter by wheel', async () => {
    expect(await listDrawNumbers(WHEEL_IDS[999])).toEqual(countDown(1000));
  });

  it('all export', async () => {
    const { actions } = await launchLargeHistory();

    const { text } = await buildHistoryCsv(actions, null);

    const rows = parse(text, { header: true, skipEmptyLines: true }).data;
    expect(rows.map(({ winner }) => getDrawNumber(winner))).toEqual(countDown(1));
  });

  it('leave room for the next spin', async () => {
    const stores = await launchLargeHistory();

    const { drawId } = await completeSpin(stores, WHEEL_IDS[0]);

    expect((await stores.actions.readHistory(null)).draws[0].id).toBe(drawId);
  });

  it('fit in values that Android can read', () => {
    const sizes = Object.values(entries).map((value) => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(2 * 1024 * 1024);
  });

  it('are not read at launch', async () => {
    const { storage } = await launchLargeHistory();

    expect(storage.readBytes).toBe(Buffer.byteLength(entries[`spinlight/wheel/${WHEEL_IDS[0]}`]));
  });
});
