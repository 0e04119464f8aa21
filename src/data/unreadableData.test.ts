import { createWheel } from '../../test/factories';
import { createMemoryStorage } from '../../test/memoryStorage';
import { completeSpin, launchStores } from '../../test/stores';

const BAD_KEY = 'spinlight/wheel/bad';

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id":"ba'],
  ['an empty value', ''],
  [
    'a value out of range',
    JSON.stringify({ version: 1, data: createWheel({ id: 'bad', speed: 9 }) }),
  ],
  ['a later format version', JSON.stringify({ version: 2, data: createWheel({ id: 'bad' }) })],
  ['a value that Android cannot read', 'x'.repeat(2_200_000)],
])('a stored wheel with %s', (_description, text) => {
  const launch = () => launchStores({ wheels: [createWheel()], entries: { [BAD_KEY]: text } });

  it('hides no other wheel', async () => {
    const { data } = await launch();

    expect(Object.keys(data.getState().wheels)).toEqual(['wheel-1']);
  });

  it('is reported', async () => {
    const { data } = await launch();

    expect(data.getState().loadProblems.unreadableWheelCount).toBe(1);
  });

  it('stays in storage unchanged', async () => {
    const stores = await launch();

    await completeSpin(stores);
    await stores.actions.clearHistory(null);

    expect(stores.storage.values.get(BAD_KEY)).toBe(text);
  });
});

describe('an unreadable pending record', () => {
  it('is not overwritten by the next spin', async () => {
    const stores = await launchStores({
      wheels: [createWheel()],
      entries: { 'spinlight/pending/bad': '{' },
    });

    await completeSpin(stores);

    expect(stores.storage.values.get('spinlight/pending/bad')).toBe('{');
  });
});

describe('storage that cannot be listed', () => {
  it('starts with an empty list and reports the failure', async () => {
    const storage = {
      ...createMemoryStorage(),
      getAllKeys: () => Promise.reject(new Error('I/O error')),
    };

    const { data } = await launchStores({ storage });

    expect(data.getState()).toMatchObject({
      isLoaded: true,
      wheels: {},
      loadProblems: { isStorageUnavailable: true },
    });
  });
});
