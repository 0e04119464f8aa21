import { mockAppState } from '../../../../test/spinScreen';
import { startWatchdog } from './watchdog';

function watchSpin(getProgress) {
  const onTimeout = jest.fn();
  startWatchdog({ durationMs: 5000, getProgress, onTimeout });
  return onTimeout;
}

describe('startWatchdog', () => {
  it('stays silent while frames advance', () => {
    const onTimeout = watchSpin(() => Date.now());

    jest.advanceTimersByTime(6900);

    expect(onTimeout).not.toHaveBeenCalled();
  });

  it('fires 2 s after the duration although frames advance', () => {
    const onTimeout = watchSpin(() => Date.now());

    jest.advanceTimersByTime(7000);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('fires after 1 s without a frame', () => {
    const onTimeout = watchSpin(() => 0);

    jest.advanceTimersByTime(1000);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('does not count time in the background as a stall', async () => {
    const setAppState = mockAppState();
    const onTimeout = watchSpin(() => 0);

    await setAppState('background');
    jest.advanceTimersByTime(2000);
    await setAppState('active');
    jest.advanceTimersByTime(500);

    expect(onTimeout).not.toHaveBeenCalled();
  });
});
