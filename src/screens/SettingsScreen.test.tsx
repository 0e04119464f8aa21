import { screen } from '@testing-library/react-native';

import { createDraws, createLockFields, createWheel } from '../../test/factories';
import { failWrites } from '../../test/memoryStorage';
import { pressControl, renderApp } from '../../test/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6', scheme: 'spinlight' } }));

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings', 'tab');
  return app;
}

describe('Settings', () => {
  it('saves the default theme', async () => {
    const { stores } = await openSettings();

    await pressControl('Sorbet', 'radio');

    expect(stores.data.getState().settings.defaultTheme).toBe(5);
  });

  it.each([
    ['Sound', { sound: false, haptics: true }],
    ['Haptics', { sound: true, haptics: false }],
  ])('turns off only %s', async (name, expectedSettings) => {
    const { stores } = await openSettings();

    await pressControl(name, 'switch');

    expect(stores.data.getState().settings).toMatchObject(expectedSettings);
  });

  it('leaves a switch as it was when the save fails', async () => {
    const { services } = await openSettings();
    failWrites(services.storage);

    await pressControl('Sound', 'switch');

    expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });

  it("shows the app's version", async () => {
    await openSettings();

    expect(screen.getByText('Version 4.5.6')).toBeOnTheScreen();
  });
});

describe('Clear all data', () => {
  async function requestClear(wheels) {
    const { services } = await openSettings({ wheels, draws: createDraws(3), settings: {} });
    await pressControl('Clear all data');
    return services.storage;
  }

  it('removes every key after the confirmation', async () => {
    const storage = await requestClear([createWheel()]);

    await pressControl('Delete everything');

    expect([...storage.values.keys()]).toEqual([]);
  });

  it('removes nothing when it is cancelled', async () => {
    const storage = await requestClear([createWheel()]);

    await pressControl('Cancel');

    expect(storage.values.size).toBe(4);
  });

  it('names each locked wheel instead of asking for confirmation', async () => {
    await requestClear([
      createWheel({ id: 'a', name: 'Gala', ...createLockFields() }),
      createWheel({ id: 'b', name: 'Lunch' }),
      createWheel({ id: 'c', name: 'Expo', ...createLockFields(null) }),
    ]);

    const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(['Close', 'Gala, Unlock', 'Expo, Unlock']);
  });

  it('continues once the locked wheel is unlocked', async () => {
    const storage = await requestClear([createWheel(createLockFields('1234'))]);
    await pressControl('Test wheel, Unlock');
    for (const digit of '1234') await pressControl(digit);

    await pressControl('Continue');
    await pressControl('Delete everything');

    expect([...storage.values.keys()]).toEqual([]);
  });
});

describe('How the draw works', () => {
  it('shows the chances of weights 2, 1 and 1', async () => {
    await openSettings();

    await pressControl('How the draw works');

    const percentages = screen.getAllByText(/%$/).map(({ props }) => props.children);
    expect(percentages).toEqual(['50.0%', '25.0%', '25.0%']);
  });
});
