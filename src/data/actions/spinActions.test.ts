import { createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { createScriptedRandom } from '../../../test/random';
import { readStoredDraws } from '../../../test/storedData';
import { completeSpin, launchStores, startSpin } from '../../../test/stores';

const AT_REST = { angle: 0, velocity: 0 };

function launchWithWheel(overrides = {}, random = createScriptedRandom()) {
  return launchStores({ wheels: [createWheel(overrides), createWheel({ id: 'wheel-2' })], random });
}

describe('startSpin', () => {
  it('enters spinning before its first write', async () => {
    const { actions, spin } = await launchWithWheel();
    await actions.setActiveWheel('wheel-1');

    void actions.startSpin(AT_REST);

    expect(spin.getState()).toMatchObject({ status: 'spinning', plan: null });
  });

  it('stores one pending draw for a double tap', async () => {
    const { actions, storage } = await launchWithWheel();
    await actions.setActiveWheel('wheel-1');

    await Promise.all([actions.startSpin(AT_REST), actions.startSpin(AT_REST)]);

    expect(
      [...storage.values.keys()].filter((key) => key.startsWith('spinlight/pending/')),
    ).toHaveLength(1);
  });

  it('returns to idle when the pending draw cannot be stored', async () => {
    const stores = await launchWithWheel();
    failWrites(stores.storage);

    await expect(startSpin(stores)).rejects.toMatchObject({ code: 'storageFailed' });
    expect(stores.spin.getState().status).toBe('idle');
  });

  it('is refused for an empty pool', async () => {
    const stores = await launchWithWheel({ options: [{ removed: true }, { removed: true }] });

    await expect(startSpin(stores)).rejects.toMatchObject({ code: 'poolEmpty' });
  });

  it('is allowed on a locked wheel', async () => {
    const stores = await launchWithWheel({ locked: true });

    await startSpin(stores);

    expect(stores.spin.getState().status).toBe('spinning');
  });

  it.each([
    ['saveWheel', ({ actions, getWheel }) => actions.saveWheel('wheel-1', getWheel())],
    ['resetPool', ({ actions }) => actions.resetPool('wheel-1')],
    ['deleteWheel', ({ actions }) => actions.deleteWheel('wheel-1')],
    ['clearHistory', ({ actions }) => actions.clearHistory(null)],
    ['clearAllData', ({ actions }) => actions.clearAllData()],
  ])('makes the store refuse %s until the spin ends', async (_name, runAction) => {
    const stores = await launchWithWheel();
    await startSpin(stores);

    await expect(runAction(stores)).rejects.toMatchObject({ code: 'spinRunning' });
  });
});

describe('finishSpin', () => {
  it('stores the draw with its wheel, winner, mode and probability', async () => {
    const options = [
      { name: 'Ana', weight: 1 },
      { name: 'Ben', weight: 3 },
    ];
    const stores = await launchWithWheel(
      { oddsMode: 'weighted', options },
      createScriptedRandom(10),
    );

    await completeSpin(stores);

    expect(readStoredDraws(stores.storage.values)).toMatchObject([
      {
        wheelId: 'wheel-1',
        wheelName: 'Test wheel',
        optionId: 'option-1',
        optionName: 'Ben',
        mode: 'weighted',
        probability: 0.75,
      },
    ]);
  });

  it('counts the win once when several callers finish the same draw', async () => {
    const stores = await launchWithWheel({}, createScriptedRandom(2));
    const { drawId } = await startSpin(stores);

    await Promise.all([stores.actions.finishSpin(drawId), stores.actions.finishSpin(drawId)]);
    await stores.actions.finishSpin(drawId);

    expect(stores.getWheel().options.map(({ winCount }) => winCount)).toEqual([0, 0, 1]);
  });

  it('removes the winner when removeWinners is on', async () => {
    const stores = await launchWithWheel({ removeWinners: true }, createScriptedRandom(1));

    await completeSpin(stores);

    expect(stores.getWheel().options.map(({ removed }) => removed)).toEqual([false, true, false]);
  });

  it('ignores the id of an earlier draw', async () => {
    const stores = await launchWithWheel();
    const earlierPlan = await completeSpin(stores);
    await startSpin(stores);

    await stores.actions.finishSpin(earlierPlan.drawId);

    expect(stores.spin.getState().status).toBe('spinning');
  });

  it('reveals the winner as unfinished when the commit fails', async () => {
    const stores = await launchWithWheel();
    const { drawId } = await startSpin(stores);
    failWrites(stores.storage);

    await stores.actions.finishSpin(drawId);

    expect([stores.spin.getState().status, stores.data.getState().hasUnfinishedOperation]).toEqual([
      'revealed',
      true,
    ]);
  });

  it('makes the store refuse other changes while the commit keeps failing', async () => {
    const stores = await launchWithWheel();
    const { drawId } = await startSpin(stores);
    failWrites(stores.storage, 'spinlight/history');
    await stores.actions.finishSpin(drawId);

    await expect(stores.actions.resetPool('wheel-1')).rejects.toMatchObject({
      code: 'storageFailed',
    });
  });
});

describe('setActiveWheel', () => {
  it('commits the running spin when another wheel opens', async () => {
    const stores = await launchWithWheel();
    const { drawId } = await startSpin(stores);

    await stores.actions.setActiveWheel('wheel-2');

    expect(readStoredDraws(stores.storage.values)).toMatchObject([{ id: drawId }]);
  });
});

describe('a launch after the app closed mid-spin', () => {
  it('reveals the planned winner', async () => {
    const stores = await launchWithWheel();
    const plan = await startSpin(stores);

    const { spin } = await launchStores({ storage: stores.storage });

    expect(spin.getState()).toEqual({ status: 'revealed', wheelId: 'wheel-1', plan });
  });
});
