import { screen } from '@testing-library/react-native';

import { createDraw, createWheel } from '../../test/factories';
import { pressControl, renderSpinScreen } from '../../test/renderApp';

const OTHER_DRAW = createDraw({ id: 'other', wheelId: 'other', optionName: 'Mug' });

async function openWheelHistory(draws) {
  await renderSpinScreen(createWheel(), { draws });
  await pressControl('History');
}

describe("a wheel's history", () => {
  it("starts on that wheel's draws", async () => {
    await openWheelHistory([createDraw(), OTHER_DRAW]);

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Ana, Test wheel/);
  });

  it('leads from an empty filter to every wheel', async () => {
    await openWheelHistory([OTHER_DRAW]);

    await pressControl('Show all wheels');

    expect(screen.getByRole('article')).toHaveAccessibleName(/^Mug/);
  });

  it.each(['Export', 'Clear history'])('disables %s for an empty filter', async (name) => {
    await openWheelHistory([OTHER_DRAW]);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('leads from an empty history back to the wheel', async () => {
    await openWheelHistory([]);

    await pressControl('Spin a wheel');

    expect(screen.getByTestId('spin-button')).toBeOnTheScreen();
  });
});
