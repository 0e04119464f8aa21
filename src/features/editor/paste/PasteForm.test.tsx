import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createNames } from '../../../../test/factories';
import { pressControl } from '../../../../test/renderApp';
import { enterText, readOptionNames, renderEditor } from '../../../../test/renderEditor';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function renderPasteSheet(clipboardText, fields = {}) {
  const editor = await renderEditor(fields);
  getStringAsync.mockResolvedValue(clipboardText);
  await pressControl('Paste list');
  return editor;
}

describe('Paste list', () => {
  it("counts the clipboard's options before adding them", async () => {
    await renderPasteSheet('Ana\n\n  Ben \nDoe, Jane\nEve');

    expect(screen.getByRole('heading', { name: '4 options' })).toBeOnTheScreen();
  });

  it('appends', async () => {
    await renderPasteSheet('Di\nEve');

    await pressControl('Add to list');

    expect(readOptionNames()).toEqual(['Ana', 'Ben', 'Chloé', 'Di', 'Eve']);
  });

  it('replaces and keeps the wins of a name that stays', async () => {
    const options = ['Ana', { name: 'Ben', winCount: 2 }];
    const { saveWheel } = await renderPasteSheet('Ben\nEve', { options });

    await pressControl('Replace list');

    expect((await saveWheel()).options).toMatchObject([
      { name: 'Ben', winCount: 2 },
      { name: 'Eve', winCount: 0 },
    ]);
  });

  it('undoes a replacement', async () => {
    await renderPasteSheet('Di\nEve');
    await pressControl('Replace list');

    await pressControl('Undo');

    expect(readOptionNames()).toEqual(['Ana', 'Ben', 'Chloé']);
  });

  it('leaves out an unchecked line', async () => {
    await renderPasteSheet('Name\nDi\nEve');

    await pressControl('Line 1, Name', 'checkbox');
    await pressControl('Replace list');

    expect(readOptionNames()).toEqual(['Di', 'Eve']);
  });

  it('switches to weighted odds for a Weight column', async () => {
    const { saveWheel } = await renderPasteSheet('Mug\t2,5\nPen\t7');

    await pressControl('Weight', 'radio');
    await pressControl('Replace list');

    expect(await saveWheel()).toMatchObject({
      oddsMode: 'weighted',
      options: [{ weight: 2.5 }, { weight: 7 }],
    });
  });

  it('is blocked by a long name, which it reports by line', async () => {
    await renderPasteSheet(`Di\n${'x'.repeat(41)}\nEve`);

    expect(screen.getByText('Line 2: Up to 40 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace list' })).toBeDisabled();
  });

  it('leaves out the invalid lines on request', async () => {
    await renderPasteSheet(`Di\n${'x'.repeat(41)}\nEve`);

    await pressControl('Leave out');
    await pressControl('Replace list');

    expect(readOptionNames()).toEqual(['Di', 'Eve']);
  });

  it('refuses to append past 100 options, and says how many fit', async () => {
    await renderPasteSheet(createNames(98).join('\n'));

    expect(screen.getByText(/Up to 100 options: there is room to add 97/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to list' })).toBeDisabled();
  });

  it('opens empty when the clipboard cannot be read', async () => {
    await renderEditor();
    getStringAsync.mockRejectedValue(new Error('Clipboard unavailable'));

    await pressControl('Paste list');

    expect(screen.getByLabelText('List')).toHaveDisplayValue('');
  });

  it('asks before dropping typed text', async () => {
    await renderPasteSheet('');
    await enterText('List', 'Di\nEve');

    await pressControl('Close');

    expect(screen.getByText('Discard this list?')).toBeOnTheScreen();
  });
});
