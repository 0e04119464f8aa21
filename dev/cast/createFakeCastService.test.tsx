import { render, screen } from '@testing-library/react-native';

import { createFakeCastService } from './createFakeCastService';

describe('createFakeCastService', () => {
  it('notifies with the state after each connection and disconnection', () => {
    const service = createFakeCastService();
    const observedDisplays = [];
    service.subscribe(() => observedDisplays.push(service.getDisplay()));
    service.connect();
    service.disconnect();
    expect(observedDisplays).toEqual([{ width: 640, height: 360 }, null]);
  });

  // The window of the Jest presets is 750 by 1334.
  it.each([
    [{ width: 640, height: 360 }, 1],
    [{ width: 1680, height: 1050 }, 0.1],
  ])('lays out a display of %j at full size and scales it by %d', (display, scale) => {
    const { DisplayView } = createFakeCastService();
    render(<DisplayView display={display}>{null}</DisplayView>);
    expect(screen.getByTestId('external-display')).toHaveStyle({
      ...display,
      transform: [{ scale }],
    });
  });
});
