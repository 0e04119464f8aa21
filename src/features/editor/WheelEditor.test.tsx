import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createLockFields } from '../../../test/factories';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';
import { enterText, renderEditor } from '../../../test/renderEditor';
import { readStoredDraws, readStoredWheels } from '../../../test/storedData';

async function renderBlankEditor(appOptions = {}) {
  const app = await renderApp(appOptions);
  await pressControl('New wheel');
  await pressControl(/^Blank/);
  await enterText('Option 1 name', 'Tea');
  await enterText('Option 2 name', 'Coffee');
  return app;
}

describe('Save', () => {
  it('opens Spin', async () => {
    const { saveWheel } = await renderEditor();
    await enterText('Wheel name', 'Lunch');

    await saveWheel();

    expect(screen.getByTestId('spin-button')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Wheel name')).toBeNull();
  });

  it('keeps the wins of a renamed option', async () => {
    const { saveWheel } = await renderEditor({ options: [{ winCount: 2, removed: true }, 'Ben'] });
    await enterText('Option 1 name', 'Anna');

    const { options } = await saveWheel();

    expect(options[0]).toMatchObject({ name: 'Anna', winCount: 2, removed: true });
  });

  it('stores nothing while a field is invalid', async () => {
    const { saveWheel } = await renderEditor();
    await enterText('Wheel name', ' ');

    expect((await saveWheel()).name).toBe('Test wheel');
  });

  it('returns to the Options tab to show the reason for refusing', async () => {
    await renderEditor();
    await enterText('Option 2 name', '');
    await pressControl('Rules', 'tab');

    await pressControl('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('shows an invalid weight that fair odds had hidden', async () => {
    await renderEditor();
    await pressControl('Weights and limits', 'switch');
    await enterText('Option 2 weight', '0');
    await pressControl('Weights and limits', 'switch');

    await pressControl('Save');

    expect(screen.getByText('Use a weight from 0.1 to 1000')).toBeOnTheScreen();
  });

  it('saves the draft at Retry after a failed write', async () => {
    const { services } = await renderEditor();
    await enterText('Wheel name', 'Lunch');
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Save');

    await pressControl('Retry');

    expect(readStoredWheels(services.storage.values)[0].name).toBe('Lunch');
  });
});

describe('a blank wheel', () => {
  it('is not stored before Save', async () => {
    const { services } = await renderBlankEditor();

    expect(readStoredWheels(services.storage.values)).toEqual([]);
  });

  it('is stored once in the default theme after a double tap on Save', async () => {
    const { services } = await renderBlankEditor({ settings: { defaultTheme: 4 } });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(400);

    expect(readStoredWheels(services.storage.values)).toMatchObject([{ theme: 4 }]);
  });
});

describe('leaving', () => {
  it('does not ask after a change was typed back', async () => {
    await renderEditor();
    await enterText('Option 1 name', 'Anna');
    await enterText('Option 1 name', 'Ana');

    await pressControl('Back');

    expect(screen.queryByLabelText('Wheel name')).toBeNull();
  });

  it('keeps the draft at Keep editing', async () => {
    await renderEditor();
    await enterText('Wheel name', 'Lunch');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Wheel name')).toHaveDisplayValue('Lunch');
  });

  it("asks when Android's back button is pressed", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderEditor();
    await enterText('Wheel name', 'Lunch');

    const [, handleBackPress] = addListener.mock.calls[0];
    act(() => void handleBackPress());
    await advanceTime(400);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('drops the draft at Discard', async () => {
    await renderEditor();
    await enterText('Wheel name', 'Lunch');
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Test wheel' })).toBeOnTheScreen();
  });
});

describe('Rules', () => {
  it.each([
    ['Hidden odds', { hiddenOdds: true }],
    ['Remove winners', { removeWinners: true }],
    ['Sound', { sound: false }],
    ['Haptics', { haptics: false }],
  ])('saves the %s switch', async (label, expectedFields) => {
    const { saveWheel } = await renderEditor();
    await pressControl('Rules', 'tab');

    await pressControl(label, 'switch');

    expect(await saveWheel()).toMatchObject(expectedFields);
  });

  it.each([
    ['Sound', 'sound'],
    ['Haptics', 'haptics'],
  ])('says when %s is off in Settings', async (label, setting) => {
    await renderEditor({}, { settings: { [setting]: false } });

    await pressControl('Rules', 'tab');

    expect(screen.getByRole('switch', { name: label })).toHaveTextContent(/Off .* in Settings/);
  });

  it('says when Remove winners overrides Max wins', async () => {
    await renderEditor({ options: [{ maxWins: 3 }, 'Ben'] });
    await pressControl('Rules', 'tab');

    await pressControl('Remove winners', 'switch');

    expect(screen.getByText(/overrides Max wins/)).toBeOnTheScreen();
  });

  it('records nothing for a test spin', async () => {
    const { services } = await renderEditor();

    await pressControl('Test spin');
    await advanceTime(2500);

    expect(services.feedback.playSound).toHaveBeenCalledWith('winner');
    expect(readStoredDraws(services.storage.values)).toEqual([]);
  });
});

describe('Look', () => {
  it('saves the style', async () => {
    const { saveWheel } = await renderEditor();
    await pressControl('Look', 'tab');

    await pressControl('Retro', 'radio');

    expect((await saveWheel()).style).toBe('retro');
  });

  it('recolors palette colors and keeps custom ones for a new theme', async () => {
    const { saveWheel } = await renderEditor({ options: ['Ana', { color: '#123456' }] });
    await pressControl('Look', 'tab');

    await pressControl('Carnival', 'radio');

    expect(await saveWheel()).toMatchObject({
      theme: 1,
      options: [{ color: '#D42A2F' }, { color: '#123456' }],
    });
  });
});

describe('a locked wheel', () => {
  const fields = { ...createLockFields(), oddsMode: 'weighted', options: [{ weight: 3 }, 'Ben'] };

  it.each(['Options', 'Rules', 'Look'])('disables every choice under %s', async (tab) => {
    await renderEditor(fields);

    await pressControl(tab, 'tab');

    expect(screen.queryAllByRole(/switch|radio/, { disabled: false })).toEqual([]);
  });

  it('shows its odds when they are not hidden', async () => {
    await renderEditor(fields);

    expect(screen.getByText('75.0%')).toBeOnTheScreen();
  });

  it('masks weights and percentages when its odds are hidden', async () => {
    await renderEditor({ ...fields, hiddenOdds: true });

    expect(screen.getByLabelText('Option 1 weight')).toHaveDisplayValue('•••');
    expect(screen.queryByText(/%/)).toBeNull();
  });
});
