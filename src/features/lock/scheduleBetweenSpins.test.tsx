import { createStore } from 'zustand/vanilla';

import { scheduleBetweenSpins } from './scheduleBetweenSpins';

function scheduleTask(status, delayMs) {
  const spin = createStore(() => ({ status }));
  const task = jest.fn();
  return { spin, task, cancelTask: scheduleBetweenSpins(spin, Date.now() + delayMs, task) };
}

describe('scheduleBetweenSpins', () => {
  it.each([
    [149_999, 0],
    [150_000, 1],
  ])('after %i of 150,000 ms has run the task %i times', (elapsedMs, expectedCount) => {
    const { task } = scheduleTask('idle', 150_000);

    jest.advanceTimersByTime(elapsedMs);

    expect(task).toHaveBeenCalledTimes(expectedCount);
  });

  it('holds a due task while a spin runs', () => {
    const { task } = scheduleTask('spinning', 1000);

    jest.advanceTimersByTime(20_000);

    expect(task).not.toHaveBeenCalled();
  });

  it('runs a held task once when the spin ends', () => {
    const { spin, task } = scheduleTask('spinning', 1000);
    jest.advanceTimersByTime(20_000);

    spin.setState({ status: 'revealed' });
    spin.setState({ status: 'idle' });

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('does not run a cancelled task', () => {
    const { spin, task, cancelTask } = scheduleTask('idle', 1000);

    cancelTask();
    jest.advanceTimersByTime(2000);
    spin.setState({ status: 'revealed' });

    expect(task).not.toHaveBeenCalled();
  });
});
