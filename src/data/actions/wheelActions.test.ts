import { createOption, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { readStoredDraws } from '../../../test/storedData';
import { completeSpin, launchStores } from '../../../test/stores';

const USED_WHEEL = createWheel({
  options: [{ name: 'Ana', winCount: 2, removed: true }, 'Ben', 'Chloé'],
});

describe('saveWheel', () => {
  it('keeps the wins of an option that is renamed and moved', async () => {
    const { actions, getWheel } = await launchStores({ wheels: [USED_WHEEL] });
    const options = [createOption({ id: 'new' }), createOption({ id: 'option-0', name: 'Anna' })];

    await actions.saveWheel('wheel-1', { ...USED_WHEEL, options });

    expect(getWheel().options[1]).toMatchObject({
      name: 'Anna',
      order: 1,
      winCount: 2,
      removed: true,
    });
  });

  it('changes no field that the Editor does not own', async () => {
    const { actions, getWheel } = await launchStores({ wheels: [USED_WHEEL] });

    await actions.saveWheel('wheel-1', { ...USED_WHEEL, id: 'other', locked: true });

    expect(getWheel()).toMatchObject({ id: 'wheel-1', locked: false });
  });

  it('keeps the saved wheel when the write fails', async () => {
    const { actions, getWheel, storage } = await launchStores({ wheels: [USED_WHEEL] });
    failWrites(storage);

    await actions.saveWheel('wheel-1', { ...USED_WHEEL, name: 'Renamed' }).catch(() => {});

    expect(getWheel()).toEqual(USED_WHEEL);
  });
});

describe('duplicateWheel', () => {
  it('copies the options without their wins', async () => {
    const { actions } = await launchStores({ wheels: [USED_WHEEL] });

    const copy = await actions.duplicateWheel('wheel-1');

    expect(copy.options[0]).toMatchObject({
      name: 'Ana',
      wheelId: copy.id,
      winCount: 0,
      removed: false,
    });
  });

  it('shortens a long name to fit the suffix', async () => {
    const { actions } = await launchStores({ wheels: [createWheel({ name: '🎁'.repeat(60) })] });

    const copy = await actions.duplicateWheel('wheel-1');

    expect(copy.name).toBe(`${'🎁'.repeat(53)} (copy)`);
  });
});

describe('deleteWheel', () => {
  it("keeps the wheel's draws", async () => {
    const stores = await launchStores({ wheels: [createWheel()] });
    await completeSpin(stores);

    await stores.actions.deleteWheel('wheel-1');

    expect(readStoredDraws(stores.storage.values)).toHaveLength(1);
  });
});
