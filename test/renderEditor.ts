import { fireEvent, screen } from '@testing-library/react-native';

import { createWheel } from './factories';
import { advanceTime, pressControl, renderSpinScreen } from './renderApp';
import { readStoredWheels } from './storedData';

/** Opens the Editor on a wheel with these `fields`. */
export async function renderEditor(fields = {}, appOptions = {}) {
  const app = await renderSpinScreen(createWheel(fields), appOptions);
  await pressControl('Edit');
  return {
    ...app,
    async saveWheel() {
      await pressControl('Save');
      return readStoredWheels(app.services.storage.values)[0];
    },
  };
}

/** Types into the field and waits until the preview has followed. */
export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(200);
}

export function readOptionNames() {
  return screen.getAllByLabelText(/^Option \d+ name$/).map(({ props }) => props.value);
}
