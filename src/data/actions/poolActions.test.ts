import { createWheel } from '../../../test/factories';
import { createScriptedRandom } from '../../../test/random';
import { readStoredDraws } from '../../../test/storedData';
import { completeSpin, launchStores } from '../../../test/stores';

async function launchAndSpin() {
  const stores = await launchStores({
    wheels: [createWheel({ removeWinners: true })],
    random: createScriptedRandom(0),
  });
  const { drawId } = await completeSpin(stores);
  return { ...stores, drawId };
}

describe('resetPool', () => {
  it('returns every winner to the pool', async () => {
    const { actions, getWheel } = await launchAndSpin();

    await actions.resetPool('wheel-1');

    expect(getWheel().options[0]).toMatchObject({ winCount: 0, removed: false });
  });

  it('keeps the history', async () => {
    const { actions, storage } = await launchAndSpin();

    await actions.resetPool('wheel-1');

    expect(readStoredDraws(storage.values)).toHaveLength(1);
  });
});

describe('putBackWin', () => {
  it('returns the win to the pool', async () => {
    const { actions, getWheel, drawId } = await launchAndSpin();

    await actions.putBackWin('wheel-1', drawId);

    expect(getWheel().options[0]).toMatchObject({ winCount: 0, removed: false });
  });

  it('marks the draw and keeps it in the history', async () => {
    const { actions, storage, drawId } = await launchAndSpin();

    await actions.putBackWin('wheel-1', drawId);

    expect(readStoredDraws(storage.values)).toMatchObject([
      { id: drawId, returnedAt: expect.any(String) },
    ]);
  });

  it('does nothing a second time', async () => {
    const { actions, getWheel, drawId } = await launchAndSpin();
    await actions.putBackWin('wheel-1', drawId);

    await actions.putBackWin('wheel-1', drawId);

    expect(getWheel().options[0].winCount).toBe(0);
  });

  it('does nothing for a draw that is no longer the latest', async () => {
    const stores = await launchAndSpin();
    await completeSpin(stores);

    await stores.actions.putBackWin('wheel-1', stores.drawId);

    expect(stores.getWheel().options.filter(({ removed }) => removed)).toHaveLength(2);
  });

  it('does nothing after Reset pool', async () => {
    const { actions, storage, drawId } = await launchAndSpin();
    await actions.resetPool('wheel-1');

    await actions.putBackWin('wheel-1', drawId);

    expect(readStoredDraws(storage.values)).toMatchObject([{ returnedAt: null }]);
  });
});

describe('setOptionEnabled', () => {
  it('refuses to disable the only enabled option', async () => {
    const { actions } = await launchStores({
      wheels: [createWheel({ options: [{}, { enabled: false }] })],
    });

    await expect(actions.setOptionEnabled('wheel-1', 'option-0', false)).rejects.toMatchObject({
      code: 'lastOptionEnabled',
    });
  });
});
