import { screen } from '@testing-library/react-native';

import { createWheel } from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';
import { readStoredWheels } from '../../test/storedData';

async function renderTemplates() {
  const { services } = await renderApp({ wheels: [createWheel()] });
  await pressControl('New wheel');
  return {
    getStoredNames: () => readStoredWheels(services.storage.values).map(({ name }) => name),
  };
}

describe('TemplatesScreen', () => {
  it('saves the chosen template at once', async () => {
    const { getStoredNames } = await renderTemplates();

    await pressControl('Team roles');

    expect(getStoredNames()).toEqual(['Test wheel', 'Team roles']);
  });

  it('opens the chosen template in the Editor', async () => {
    await renderTemplates();

    await pressControl('Team roles');

    expect(screen.getByDisplayValue('Timekeeper')).toBeOnTheScreen();
  });

  it('stores nothing for a blank wheel', async () => {
    const { getStoredNames } = await renderTemplates();

    await pressControl('Blank wheel');

    expect(getStoredNames()).toEqual(['Test wheel']);
  });
});
