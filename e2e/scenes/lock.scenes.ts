import type { Page } from 'playwright-core';

import { createLockFields, createWheel } from '../../test/factories';
import { enterPin } from '../lockActions';
import { openWheel, pressButton } from '../support/actions';
import type { AppOptions, DeviceName } from '../support/preview';
import type { Scene } from './scene';

const WHEEL_NAME = 'Annual regional sales conference grand prize draw, day three';
const DEVICES: DeviceName[] = ['small', 'phone', 'landscape', 'tabletLandscape'];

function createWheelOptions(theme: number, overrides: object): AppOptions {
  return { wheels: [createWheel({ name: WHEEL_NAME, theme, ...overrides } as never)] };
}

async function pressLockButton(page: Page, label: 'Lock' | 'Unlock', digits = ''): Promise<void> {
  await openWheel(page, WHEEL_NAME);
  await pressButton(page, label);
  await enterPin(page, digits);
}

export const scenes: Scene[] = [
  {
    name: 'lock-create',
    createOptions: (theme) => createWheelOptions(theme, {}),
    prepare: (page) => pressLockButton(page, 'Lock', '12'),
  },
  {
    name: 'lock-repeat',
    devices: DEVICES,
    createOptions: (theme) => createWheelOptions(theme, {}),
    prepare: (page) => pressLockButton(page, 'Lock', '1234'),
  },
  {
    name: 'lock-mismatch',
    devices: DEVICES,
    createOptions: (theme) => createWheelOptions(theme, {}),
    prepare: (page) => pressLockButton(page, 'Lock', '12344321'),
  },
  {
    name: 'lock-enter',
    createOptions: (theme) => createWheelOptions(theme, createLockFields()),
    prepare: (page) => pressLockButton(page, 'Unlock', '1'),
  },
  {
    name: 'lock-wrong',
    devices: DEVICES,
    createOptions: (theme) => createWheelOptions(theme, createLockFields()),
    prepare: (page) => pressLockButton(page, 'Unlock', '0000'),
  },
  {
    name: 'lock-delay',
    devices: DEVICES,
    createOptions: (theme) =>
      createWheelOptions(theme, { ...createLockFields(), failedPinCount: 4 }),
    prepare: (page) => pressLockButton(page, 'Unlock', '0000'),
  },
  {
    name: 'lock-forgot',
    devices: DEVICES,
    createOptions: (theme) => createWheelOptions(theme, createLockFields()),
    async prepare(page) {
      await pressLockButton(page, 'Unlock');
      await pressButton(page, 'Forgot PIN');
    },
  },
  {
    name: 'lock-countdown',
    devices: DEVICES,
    createOptions: (theme) =>
      createWheelOptions(theme, {
        ...createLockFields(),
        lockExpiresAt: new Date(Date.now() + 42 * 60_000).toISOString(),
      }),
    prepare: (page) => pressLockButton(page, 'Unlock'),
  },
  {
    name: 'lock-confirm',
    devices: DEVICES,
    createOptions: (theme) => createWheelOptions(theme, createLockFields(null)),
    prepare: (page) => pressLockButton(page, 'Unlock'),
  },
];
