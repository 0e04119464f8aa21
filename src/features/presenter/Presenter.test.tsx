import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createWheel } from '../../../test/factories';
import { advanceTime, pressControl, renderSpinScreen, reportLayout } from '../../../test/renderApp';
import { dragWheel, pressSpin, SPIN_MS, spinToEnd } from '../../../test/spinScreen';
import { readStoredDraws } from '../../../test/storedData';

jest.mock('expo-keep-awake');

async function openPresenter() {
  await pressControl('Presenter');
  reportLayout({ width: 750, height: 369 });
}

async function renderPresenter(overrides = {}, options = {}) {
  const { services } = await renderSpinScreen(createWheel(overrides), options);
  await openPresenter();
  return services;
}

function queryExitButton() {
  return screen.queryByRole('button', { name: 'Hold to exit' });
}

describe('Presenter', () => {
  it('requests landscape', async () => {
    const { orientation } = await renderPresenter();

    expect(orientation.lockLandscape).toHaveBeenCalled();
  });

  it('does not return to its rest text before the reveal', async () => {
    await renderPresenter();

    await pressSpin();

    expect(screen.queryByText('Test wheel')).toBeNull();
  });

  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await renderPresenter();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('stays open after a tap on the exit control', async () => {
    await renderPresenter();

    await pressControl('Hold to exit');

    expect(queryExitButton()).toBeOnTheScreen();
  });

  it('stays open after a back action', async () => {
    await renderPresenter();
    const { navigation } = screen.UNSAFE_root.find(
      ({ type }) => type.name === 'PresenterScreen',
    ).props;

    act(() => navigation.goBack());
    await advanceTime(400);

    expect(queryExitButton()).toBeOnTheScreen();
  });

  it.each(['longPress', 'accessibilityAction'])('exits on %s', async (eventName) => {
    await renderPresenter();

    fireEvent(queryExitButton(), eventName);
    await advanceTime(400);

    expect(queryExitButton()).toBeNull();
  });

  it('restores the orientation on exit', async () => {
    const { orientation } = await renderPresenter();

    fireEvent(queryExitButton(), 'longPress');
    await advanceTime(400);

    expect(orientation.unlock).toHaveBeenCalledTimes(1);
  });

  it('dismisses the reveal on a tap', async () => {
    await renderPresenter();
    await spinToEnd();

    await pressControl('Dismiss winner');

    expect(screen.queryByTestId('winner-name')).toBeNull();
  });

  it('spins on a flick', async () => {
    await renderPresenter();

    await dragWheel({ distance: 20, velocityX: 2000 });
    await advanceTime(SPIN_MS);

    expect(screen.getByTestId('winner-name')).toBeOnTheScreen();
  });

  it('continues a spin that started on the Spin screen', async () => {
    const { services } = await renderSpinScreen(createWheel());
    await pressSpin();

    await openPresenter();
    await advanceTime(SPIN_MS);

    const [draw] = readStoredDraws(services.storage.values);
    expect(screen.getByTestId('winner-name')).toHaveTextContent(draw.optionName);
  });

  it('explains an empty pool', async () => {
    await renderPresenter({ options: [{ removed: true }, { removed: true }] });

    expect(screen.getByText('Everyone has been picked — Reset pool')).toBeOnTheScreen();
  });
});
