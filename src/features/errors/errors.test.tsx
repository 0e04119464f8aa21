import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWheel } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';

describe('ErrorBoundary', () => {
  afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

  it.each([
    ['icon', null],
    ['link', 'spinlight://import/invalid'],
  ])('leads back to the wheel list after a launch by %s', async (_source, launchLink) => {
    Linking.getInitialURL.mockResolvedValue(launchLink);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let throwsOnRender = true;
    function FaultyView() {
      if (throwsOnRender) throw new Error('Injected render error');
      return null;
    }
    await renderApp({ wheels: [createWheel()], children: <FaultyView /> });
    throwsOnRender = false;

    await pressControl('Back to wheels');

    expect(screen.getByRole('button', { name: /^Test wheel/ })).toBeOnTheScreen();
  });
});

describe('StorageBanner', () => {
  it('says what could not be loaded', async () => {
    await renderApp({ entries: { 'spinlight/wheel/bad': '{', 'spinlight/settings/0': '{' } });

    expect(screen.getByText("Couldn't load 1 wheel and your settings")).toBeOnTheScreen();
  });
});
