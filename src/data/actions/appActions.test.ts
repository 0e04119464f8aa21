import { createDraws, createLockFields, createWheel } from '../../../test/factories';
import { failWrites } from '../../../test/memoryStorage';
import { completeSpin, launchStores, startSpin } from '../../../test/stores';

const SETTINGS_KEY = 'spinlight/settings/0';
const INITIAL_SETTINGS = { defaultTheme: 0, sound: true, haptics: true };

describe('settings', () => {
  it('start with the first theme, sound and haptics', async () => {
    const { data } = await launchStores();

    expect(data.getState().settings).toEqual(INITIAL_SETTINGS);
  });

  it('survive a restart', async () => {
    const { actions, storage } = await launchStores();
    await actions.updateSettings({ defaultTheme: 5, sound: false });

    const { data } = await launchStores({ storage });

    expect(data.getState().settings).toEqual({ defaultTheme: 5, sound: false, haptics: true });
  });

  it('keep both of two changes made at once', async () => {
    const { actions, data } = await launchStores();

    await Promise.all([
      actions.updateSettings({ sound: false }),
      actions.updateSettings({ haptics: false }),
    ]);

    expect(data.getState().settings).toMatchObject({ sound: false, haptics: false });
  });

  it('stay as they were when the write fails', async () => {
    const { actions, data, storage } = await launchStores();
    failWrites(storage);

    await expect(actions.updateSettings({ sound: false })).rejects.toMatchObject({
      code: 'storageFailed',
    });
    expect(data.getState().settings).toEqual(INITIAL_SETTINGS);
  });

  it('refuse a theme that does not exist', async () => {
    const { actions } = await launchStores();

    await expect(actions.updateSettings({ defaultTheme: 7 })).rejects.toThrow('from 0 to 6');
  });
});

describe('unreadable settings', () => {
  const entries = { [SETTINGS_KEY]: '{"version":1' };

  it('are reported and replaced by the initial ones', async () => {
    const { data } = await launchStores({ entries });

    expect(data.getState()).toMatchObject({
      settings: INITIAL_SETTINGS,
      loadProblems: { areSettingsUnreadable: true },
    });
  });

  it('are not overwritten by a change', async () => {
    const { actions, storage } = await launchStores({ entries });

    await actions.updateSettings({ sound: false });

    expect(storage.values.get(SETTINGS_KEY)).toBe('{"version":1');
  });

  it('do not stop a change from surviving a restart', async () => {
    const { actions, storage } = await launchStores({ entries });
    await actions.updateSettings({ sound: false });

    const { data } = await launchStores({ storage });

    expect(data.getState().settings.sound).toBe(false);
  });
});

describe('clearAllData', () => {
  const launchWithData = (overrides = {}) =>
    launchStores({
      wheels: [createWheel()],
      draws: createDraws(600),
      settings: { defaultTheme: 3, sound: false },
      ...overrides,
    });

  it('removes every key, unreadable ones included', async () => {
    const { actions, storage } = await launchWithData({
      entries: {
        'spinlight/wheel/corrupt': '{',
        'spinlight/pending/corrupt': '{',
        'spinlight/history/7': 'x'.repeat(3 * 1024 * 1024),
      },
    });

    await actions.clearAllData();

    expect([...storage.values.keys()]).toEqual([]);
  });

  it('returns to the state of a fresh install', async () => {
    const { actions, data } = await launchWithData({ entries: { 'spinlight/wheel/corrupt': '{' } });

    await actions.clearAllData();

    const fresh = (await launchStores()).data.getState();
    expect(data.getState()).toEqual({ ...fresh, historyRevision: 1 });
  });

  it('empties a history that was already loaded', async () => {
    const { actions } = await launchWithData();
    await actions.listHistoryWheels();

    await actions.clearAllData();

    expect(await actions.listHistoryWheels()).toEqual([]);
  });

  it('closes a revealed winner', async () => {
    const stores = await launchWithData();
    await completeSpin(stores);

    await stores.actions.clearAllData();

    expect(stores.spin.getState()).toEqual({ status: 'idle', wheelId: null, plan: null });
  });

  it('removes nothing while a wheel is locked', async () => {
    const { actions, storage } = await launchWithData({
      wheels: [createWheel(), createWheel({ id: 'wheel-2', ...createLockFields(null) })],
    });
    const values = new Map(storage.values);

    await expect(actions.clearAllData()).rejects.toMatchObject({ code: 'wheelLocked' });
    expect(storage.values).toEqual(values);
  });

  it('is refused while a spin runs', async () => {
    const stores = await launchWithData();
    await startSpin(stores);

    await expect(stores.actions.clearAllData()).rejects.toMatchObject({ code: 'spinRunning' });
  });

  it('drops a draw that could not be committed', async () => {
    const stores = await launchWithData();
    const endFault = failWrites(stores.storage, 'spinlight/history');
    await completeSpin(stores);
    endFault();

    await stores.actions.clearAllData();
    await stores.actions.retryUnfinishedOperation();

    expect([...stores.storage.values.keys()]).toEqual([]);
  });

  describe.each([
    'spinlight/history',
    'spinlight/history/0',
    'spinlight/history/1',
    'spinlight/settings/0',
    'spinlight/wheel/wheel-1',
  ])('after failing to remove %s', (key) => {
    async function runFaultyClear() {
      const stores = await launchWithData();
      const endFault = failWrites(stores.storage, key);
      await expect(stores.actions.clearAllData()).rejects.toMatchObject({ code: 'storageFailed' });
      endFault();
      return stores;
    }

    it('shows what a restart would show', async () => {
      const { actions, data, storage } = await runFaultyClear();

      const restarted = await launchStores({ storage });

      expect(data.getState()).toEqual({ ...restarted.data.getState(), historyRevision: 1 });
      expect(await actions.listHistoryWheels()).toEqual(
        await restarted.actions.listHistoryWheels(),
      );
    });

    it('removes every key on a retry', async () => {
      const { actions, storage } = await runFaultyClear();

      await actions.clearAllData();

      expect([...storage.values.keys()]).toEqual([]);
    });
  });
});
