import { screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { createWheel } from '../test/factories';
import { pressControl, renderApp } from '../test/renderApp';

jest.mock('expo-splash-screen');

describe('App', () => {
  it('opens on the Wheels tab', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Wheels' })).toBeSelected();
  });

  it('switches tabs', async () => {
    await renderApp();

    await pressControl('Settings', 'tab');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('hides the splash screen when the first render throws', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    hide.mockClear();
    function FaultyView() {
      throw new Error('Injected render error');
    }

    await renderApp({ children: <FaultyView /> });

    expect(hide).toHaveBeenCalled();
  });

  it('hides the splash screen once the wheels have loaded', async () => {
    hide.mockClear();

    await renderApp({ wheels: [createWheel()] });

    expect(hide).toHaveBeenCalledTimes(1);
  });
});
