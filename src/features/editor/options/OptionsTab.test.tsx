import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from '../../../../test/renderApp';
import { enterText, readOptionNames, renderEditor } from '../../../../test/renderEditor';

function readPercentages() {
  return screen.getAllByText(/%$/).map(({ props }) => props.children);
}

async function pressReturn(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime(0);
}

describe('percentages', () => {
  it('follow a weight typed with a decimal comma', async () => {
    await renderEditor({ oddsMode: 'weighted', options: ['Ana', 'Ben'] });

    await enterText('Option 1 weight', '1,5');

    expect(readPercentages()).toEqual(['60.0%', '40.0%']);
  });

  it('are zero for capped and picked options', async () => {
    const options = [{ maxWins: 1, winCount: 1 }, { winCount: 1, removed: true }, 'Cy'];

    await renderEditor({ oddsMode: 'weighted', options });

    expect(readPercentages()).toEqual(['0.0%', '0.0%', '100.0%']);
  });

  it('return when the cap is raised above the wins', async () => {
    await renderEditor({ options: [{ maxWins: 1, winCount: 1 }, 'Ben'] });

    await enterText('Option 1 max wins', '2');

    expect(readPercentages()).toEqual(['50.0%', '50.0%']);
  });
});

describe('errors', () => {
  it('wait while a number is being typed', async () => {
    await renderEditor({ oddsMode: 'weighted' });
    fireEvent(screen.getByLabelText('Option 1 weight'), 'focus');

    await enterText('Option 1 weight', '0');

    expect(screen.queryByText(/Use a weight/)).toBeNull();
  });

  it('name both readings of an ambiguous weight', async () => {
    await renderEditor({ oddsMode: 'weighted' });

    await enterText('Option 1 weight', '1,000');

    expect(screen.getByText('“1,000” is unclear. Write 1000 or 1')).toBeOnTheScreen();
  });

  it('report a long name at once', async () => {
    await renderEditor();

    await enterText('Option 1 name', 'x'.repeat(41));

    expect(screen.getByText('Up to 40 characters')).toBeOnTheScreen();
  });

  it('report a list with every option off', async () => {
    await renderEditor({ options: ['Ana', { enabled: false }] });

    await pressControl('Option 1 enabled', 'switch');

    expect(screen.getByText('Turn on at least one option')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('mark duplicate names', async () => {
    await renderEditor();

    await enterText('Option 3 name', 'ana');

    expect(screen.getAllByText(/^Duplicate/)).toHaveLength(2);
  });

  it('do not save the blank row that Return appended', async () => {
    const { saveWheel } = await renderEditor({ options: ['Ana', 'Ben'] });
    await pressReturn('Option 2 name');
    await enterText('Option 3 name', 'Cy');
    await pressReturn('Option 3 name');

    const { options } = await saveWheel();

    expect(options.map(({ name }) => name)).toEqual(['Ana', 'Ben', 'Cy']);
  });

  it('sort by name', async () => {
    await renderEditor({ options: ['Cy', 'Ana', 'Ben'] });

    await pressControl('Sort by name');

    expect(readOptionNames()).toEqual(['Ana', 'Ben', 'Cy']);
  });

  it("shuffle with the app's random source", async () => {
    const { services } = await renderEditor();
    jest.spyOn(services.crypto.random, 'getUint32').mockReturnValue(0);

    await pressControl('Shuffle');

    expect(readOptionNames()).toEqual(['Chloé', 'Ben', 'Ana']);
  });
});

describe('deleting', () => {
  it('removes the row', async () => {
    await renderEditor();

    await pressControl('Delete option 2');

    expect(readOptionNames()).toEqual(['Ana', 'Chloé']);
  });

  it('is undone with the position and wins intact', async () => {
    const { saveWheel } = await renderEditor({ options: ['Ana', { winCount: 3 }, 'Cy'] });
    await pressControl('Delete option 2');

    await pressControl('Undo');

    expect((await saveWheel()).options[1]).toMatchObject({ id: 'option-1', winCount: 3 });
  });

  it('withdraws Undo at the next change, which it would overwrite', async () => {
    await renderEditor();
    await pressControl('Delete option 2');

    await enterText('Option 1 name', 'Anna');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('is refused at two options', async () => {
    await renderEditor({ options: ['Ana', 'Ben'] });

    await pressControl('Delete option 1');

    expect(screen.getByText('A wheel needs at least 2 options')).toBeOnTheScreen();
  });
});

describe('the color and icon sheet', () => {
  it('sets a swatch', async () => {
    const { saveWheel } = await renderEditor();
    await pressControl('Option 1 color and icon');

    await pressControl(/#E5383B/, 'radio');

    expect((await saveWheel()).options[0].color).toBe('#E5383B');
  });

  it('sets a typed hex color', async () => {
    const { saveWheel } = await renderEditor();
    await pressControl('Option 1 color and icon');

    await enterText('Hex color', 'f80');
    await pressControl('Use');

    expect((await saveWheel()).options[0].color).toBe('#FF8800');
  });

  it('explains an invalid hex color', async () => {
    await renderEditor();
    await pressControl('Option 1 color and icon');

    await enterText('Hex color', 'orange');
    await pressControl('Use');

    expect(screen.getByText('Use a color like #F0CB72')).toBeOnTheScreen();
  });

  it('sets an icon found by search', async () => {
    const { saveWheel } = await renderEditor();
    await pressControl('Option 2 color and icon');
    await pressControl('Icon', 'tab');

    await enterText('Search icons', 'pizza');
    await pressControl('Pizza', 'radio');

    expect((await saveWheel()).options[1].icon).toBe('pizza');
  });

  it('removes an icon', async () => {
    const { saveWheel } = await renderEditor({ options: [{ icon: 'cat' }, 'Ben'] });
    await pressControl('Option 1 color and icon');
    await pressControl('Icon', 'tab');

    await pressControl('No icon');

    expect((await saveWheel()).options[0].icon).toBeNull();
  });
});
