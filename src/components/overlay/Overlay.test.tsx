import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { createLockFields, createWheel } from '../../../test/factories';
import { advanceTime, pressControl, renderSpinScreen } from '../../../test/renderApp';

const WHEEL_FIELDS = { options: [{ winCount: 1 }, {}] };

async function openLink() {
  const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);
  act(() => handleUrl({ url: 'spinlight://import/invalid' }));
  await advanceTime(400);
}

describe('a link', () => {
  it.each([
    ['sheet', [/2 of 2 left/], 'Pool'],
    ['confirmation', ['Reset pool'], 'Reset pool?'],
    ['PIN prompt', ['Reset pool', 'Reset'], 'Enter the PIN'],
  ])('closes an open %s', async (_overlay, controlNames, text) => {
    await renderSpinScreen(createWheel({ ...WHEEL_FIELDS, ...createLockFields() }));
    for (const name of controlNames) await pressControl(name);
    screen.getByText(text);

    await openLink();

    expect(screen.queryByText(text)).toBeNull();
  });
});

describe('the screen reader focus', () => {
  it('moves to the title when an overlay opens', async () => {
    await renderSpinScreen(createWheel(WHEEL_FIELDS));

    await pressControl(/2 of 2 left/);

    const [view, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
    expect([view.props.children, eventType]).toEqual(['Pool', 'focus']);
  });

  it('returns to the opening control when the overlay closes', async () => {
    await renderSpinScreen(createWheel(WHEEL_FIELDS));
    const opener = { name: 'opener' };
    fireEvent.press(screen.getByRole('button', { name: /2 of 2 left/ }), { currentTarget: opener });
    await advanceTime(400);

    await pressControl('Close');

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(opener, 'focus');
  });
});
