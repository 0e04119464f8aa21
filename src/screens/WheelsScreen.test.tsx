import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Keyboard, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createLockFields, createNames, createWheel } from '../../test/factories';
import { failWrites } from '../../test/memoryStorage';
import { advanceTime, pressControl, renderApp } from '../../test/renderApp';
import { readStoredWheels } from '../../test/storedData';

const UNREADABLE_ENTRIES = { 'spinlight/wheel/broken': '{' };

function createWheels(names) {
  return names.map((name, index) => createWheel({ id: `wheel-${index}`, name }));
}

function getStoredNames({ storage }) {
  return readStoredWheels(storage.values).map(({ name }) => name);
}

function getCardNames() {
  return screen
    .queryAllByRole('button', { name: /, \d+ options, / })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

/** iOS shows a native sheet, which Jest replaces with a mock. */
async function chooseMenuOption(label) {
  await advanceTime(400);
  if (Platform.OS !== 'ios') return pressControl(label);
  const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
  act(() => onSelect(options.indexOf(label)));
  await advanceTime(400);
}

async function runMenuOption(label) {
  await pressControl('More for Test wheel');
  await chooseMenuOption(label);
}

beforeEach(() => {
  ActionSheetIOS.showActionSheetWithOptions = jest.fn();
});

describe('the empty home screen', () => {
  it('saves a template in the default theme', async () => {
    const { services } = await renderApp({ settings: { defaultTheme: 3 } });

    await pressControl('Dice');

    expect(readStoredWheels(services.storage.values)).toMatchObject([{ name: 'Dice', theme: 3 }]);
  });

  it('creates one wheel for a double tap', async () => {
    const { services } = await renderApp();
    const chip = screen.getByRole('button', { name: 'Dice' });

    fireEvent.press(chip);
    fireEvent.press(chip);
    await advanceTime(400);

    expect(getStoredNames(services)).toEqual(['Dice']);
  });

  it('creates the wheel at Retry after a failed write', async () => {
    const { services } = await renderApp();
    const restoreWrites = failWrites(services.storage);
    await pressControl('Dice');
    restoreWrites();

    await pressControl('Retry');

    expect(getStoredNames(services)).toEqual(['Dice']);
  });

  it('says what could not be loaded', async () => {
    await renderApp({ entries: UNREADABLE_ENTRIES });

    expect(screen.getByText("Couldn't load 1 wheel")).toBeOnTheScreen();
  });
});

describe('the wheel list', () => {
  it("reads out a card's name, option count, last spin and pills", async () => {
    const lastSpunAt = new Date(Date.now() - 120_000).toISOString();

    await renderApp({ wheels: [createWheel({ ...createLockFields(), lastSpunAt })] });

    expect(
      screen.getByLabelText('Test wheel, 3 options, spun 2 min ago, Locked'),
    ).toBeOnTheScreen();
  });

  it("reads out a card's countdown", async () => {
    const lockExpiresAt = new Date(Date.now() + 600_000).toISOString();

    await renderApp({ wheels: [createWheel({ ...createLockFields(), lockExpiresAt })] });

    expect(screen.getByRole('button', { name: /, Unlocks in 10 min$/ })).toBeOnTheScreen();
  });

  it('updates the last spin as time passes', async () => {
    await renderApp({ wheels: [createWheel({ lastSpunAt: new Date().toISOString() })] });

    await advanceTime(181_000);

    expect(screen.getByText('3 options · spun 3 min ago')).toBeOnTheScreen();
  });

  it('says what could not be loaded', async () => {
    await renderApp({ wheels: [createWheel()], entries: UNREADABLE_ENTRIES });

    expect(screen.getByText("Couldn't load 1 wheel")).toBeOnTheScreen();
  });

  it('mounts at most 10 cards of 1,000 at launch', async () => {
    await renderApp({ wheels: createWheels(createNames(1000)) });

    expect(getCardNames().length).toBeLessThanOrEqual(10);
  });
});

describe('search', () => {
  const wheels = createWheels([...createNames(7), 'Café']);

  it("closes its keyboard for a card's menu", async () => {
    await renderApp({ wheels });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('More for Name 1');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('is absent with 7 wheels', async () => {
    await renderApp({ wheels: wheels.slice(0, 7) });

    expect(screen.queryByLabelText('Search wheels')).toBeNull();
  });

  it('narrows the list', async () => {
    await renderApp({ wheels });

    fireEvent.changeText(screen.getByLabelText('Search wheels'), 'CAFE');

    expect(getCardNames()).toEqual(['Café']);
  });

  it('says when nothing matches', async () => {
    await renderApp({ wheels });

    fireEvent.changeText(screen.getByLabelText('Search wheels'), 'bingo');

    expect(screen.getByText('No wheels match')).toBeOnTheScreen();
  });

  it('restores the list at Clear search', async () => {
    await renderApp({ wheels });
    fireEvent.changeText(screen.getByLabelText('Search wheels'), 'bingo');

    await pressControl('Clear search');

    expect(getCardNames()).toContain('Name 1');
  });
});

describe("a card's menu", () => {
  it('opens at a long press', async () => {
    const { services } = await renderApp({ wheels: [createWheel()] });

    act(() => fireGestureHandler(getByGestureTestId('long-press-wheel-1')));
    await chooseMenuOption('Duplicate');

    expect(getStoredNames(services)).toHaveLength(2);
  });

  it('puts a duplicate at the top of the list', async () => {
    await renderApp({ wheels: [createWheel({ updatedAt: '2020-01-01T00:00:00.000Z' })] });

    await runMenuOption('Duplicate');

    expect(getCardNames()).toEqual(['Test wheel (copy)', 'Test wheel']);
  });

  it.each([
    ['Delete wheel', []],
    ['Cancel', ['Test wheel']],
  ])('after Delete and %s leaves %j', async (label, expectedNames) => {
    const { services } = await renderApp({ wheels: [createWheel()] });
    await runMenuOption('Delete');

    await pressControl(label);

    expect(getStoredNames(services)).toEqual(expectedNames);
  });

  it.each([
    ['1234', []],
    ['0000', ['Test wheel']],
  ])('deleting a locked wheel with PIN %s leaves %j', async (pin, expectedNames) => {
    const { services } = await renderApp({ wheels: [createWheel(createLockFields())] });
    await runMenuOption('Delete');

    for (const label of ['Delete wheel', ...pin]) await pressControl(label);

    expect(getStoredNames(services)).toEqual(expectedNames);
  });

  it('asks for the PIN before duplicating a locked wheel', async () => {
    await renderApp({ wheels: [createWheel(createLockFields())] });

    await runMenuOption('Duplicate');

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
  });
});
