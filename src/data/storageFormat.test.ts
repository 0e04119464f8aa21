import fixture from '../../test/fixtures/storage-v1.json';
import { launchStores } from '../../test/stores';

// The fixture is what release 1.0 stores. It never changes, and every later release must open it.

function launchFixture() {
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);
  return launchStores({ entries: Object.fromEntries(entries) });
}

function findFixtureWheel(name) {
  return Object.values(fixture).find(({ data }) => data.name === name).data;
}

afterEach(() => jest.useRealTimers());

describe('stored format version 1', () => {
  it('opens with nothing unreadable', async () => {
    const { data } = await launchFixture();

    expect(Object.values(data.getState().loadProblems).filter(Boolean)).toEqual([]);
  });

  it.each(['Expo prizes', 'Lunch'])('opens every field of the wheel %s', async (name) => {
    const expectedWheel = findFixtureWheel(name);

    const { getWheel } = await launchFixture();

    expect(getWheel(expectedWheel.id)).toMatchObject(expectedWheel);
  });

  it('opens the settings', async () => {
    const { data } = await launchFixture();

    expect(data.getState().settings).toMatchObject({
      defaultTheme: 3,
      sound: true,
      haptics: false,
    });
  });

  it('opens the history, with the pending draw committed', async () => {
    const { actions } = await launchFixture();

    const { draws } = await actions.readHistory(null);

    expect(draws).toMatchObject([
      { wheelName: 'Class 4B', optionName: '小明', mode: 'fair', probability: 0.5 },
      { wheelName: 'Class 4B', optionName: 'محمد', mode: 'fair', probability: 1 / 3 },
      { wheelName: 'Expo prizes', optionName: 'Coffee ☕', returnedAt: expect.any(String) },
      { wheelName: 'Expo prizes', optionName: 'Headphones', mode: 'weighted', probability: 0.05 },
    ]);
  });

  it("adds the pending draw's win to the stored ones", async () => {
    const { getWheel } = await launchFixture();

    const { options } = getWheel(findFixtureWheel('Class 4B').id);

    expect(options.map(({ winCount }) => winCount)).toEqual([0, 1, 1]);
  });

  it('accepts the stored PIN after its delay', async () => {
    const { id, pinRetryAt } = findFixtureWheel('Expo prizes');
    jest.useFakeTimers({ now: new Date(pinRetryAt) });
    const { actions } = await launchFixture();

    expect(await actions.verifyPin(id, '2468')).toMatchObject({ status: 'granted' });
  });
});
