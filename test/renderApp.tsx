import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeCastService } from '../dev/cast/createFakeCastService';
import { createFakeShareService } from '../dev/share/createFakeShareService';
import { App } from '../src/App';
import { useStores } from '../src/data';
import { focusService } from '../src/services/native/focusService';
import { createMemoryStorage } from './memoryStorage';
import { createStorageEntries } from './storedData';
import { createTestCrypto } from './stores';

/** Advances the fake clock, which also drives animations, and runs the promises that it resolves. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Jest lays nothing out. This reports `size` to every view that listens for its layout. */
export function reportLayout(size = { width: 390, height: 390 }) {
  const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} };
  act(() => views.forEach(({ props }) => props.onLayout(event)));
}

/** Presses the control with this accessible name and waits for the transition that follows. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(400);
}

function StoresProbe({ onStores }) {
  onStores(useStores());
  return null;
}

/**
 * Launches the whole app on stored `wheels`, `draws`, `settings` and raw `entries`. `services`
 * replaces single services, and `children` is rendered inside every provider.
 */
export async function renderApp({ services: overrides = {}, children = null, ...storedData } = {}) {
  const services = {
    storage: createMemoryStorage(createStorageEntries(storedData)),
    crypto: createTestCrypto(),
    feedback: { preloadSounds: jest.fn(), playSound: jest.fn(), playHaptic: jest.fn() },
    share: createFakeShareService(),
    shareSheet: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    qrScanner: {
      requestCameraPermission: jest.fn(async () => 'denied'),
      ScannerView: () => null,
      scanPickedImages: jest.fn(async () => null),
    },
    cast: createFakeCastService(),
    orientation: { lockLandscape: jest.fn(async () => {}), unlock: jest.fn(async () => {}) },
    focus: focusService,
    ...overrides,
  };
  let stores;
  render(
    <App services={services}>
      <StoresProbe onStores={(value) => (stores = value)} />
      {children}
    </App>,
  );
  await advanceTime(0);
  await advanceTime(200);
  return { services, stores };
}

/** Launches the app and opens the Spin screen of `wheel` from its card. */
export async function renderSpinScreen(wheel, options = {}) {
  const app = await renderApp({ wheels: [wheel], ...options });
  await pressControl(new RegExp(`^${wheel.name}`));
  reportLayout();
  await advanceTime(400);
  return app;
}
