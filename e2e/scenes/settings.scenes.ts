import type { Page } from 'playwright-core';

import { createLockFields, createWheel } from '../../test/factories';
import { pressButton } from '../support/actions';
import type { Scene } from './scene';

const LONG_WHEEL_NAME = 'The Annual Winter Gala Grand Prize Draw for Members & Guests';
const SECONDARY_DEVICES: Scene['devices'] = ['small', 'phone', 'landscape', 'tablet'];

function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function pressSettingsRow(page: Page, label: string): Promise<void> {
  await openSettings(page);
  await pressButton(page, label);
}

export const scenes: Scene[] = [
  { name: 'settings', prepare: openSettings },
  {
    name: 'settings-end',
    devices: ['small', 'phone', 'landscape'],
    createOptions: () => ({ settings: { sound: false, haptics: false } }),
    async prepare(page) {
      await openSettings(page);
      await page.getByText(/^Version/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-clear',
    devices: SECONDARY_DEVICES,
    createOptions: () => ({ wheels: [createWheel(), createWheel({ id: 'wheel-2' })] }),
    prepare: (page) => pressSettingsRow(page, 'Clear all data'),
  },
  {
    name: 'settings-locked-wheels',
    devices: SECONDARY_DEVICES,
    createOptions: () => ({
      wheels: [
        createWheel({ name: 'Expo prizes', ...createLockFields() }),
        createWheel({ id: 'wheel-2', name: LONG_WHEEL_NAME, ...createLockFields(null) }),
      ],
    }),
    prepare: (page) => pressSettingsRow(page, 'Clear all data'),
  },
  {
    name: 'settings-wheels-unlocked',
    devices: ['phone'],
    createOptions: () => ({ wheels: [createWheel(createLockFields(null))] }),
    async prepare(page) {
      await pressSettingsRow(page, 'Clear all data');
      await pressButton(page, 'Test wheel, Unlock');
      await pressButton(page, 'Unlock');
    },
  },
  { name: 'settings-fairness', prepare: (page) => pressSettingsRow(page, 'How the draw works') },
  {
    name: 'settings-fairness-odds',
    devices: ['small', 'phone'],
    async prepare(page) {
      await pressSettingsRow(page, 'How the draw works');
      await page.getByText('What you can see').evaluate((heading) => heading.scrollIntoView());
    },
  },
];
