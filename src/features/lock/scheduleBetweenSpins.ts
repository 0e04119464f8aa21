import { AppState } from 'react-native';

import type { Stores } from '../../data';

/** Bounds how late a task runs after the device clock changes. */
const MAX_TIMEOUT_MS = 60_000;

/**
 * Runs `task` once, as soon as the wall clock has reached `dueAtMs` and no spin is running. Returns
 * a function that cancels it.
 */
export function scheduleBetweenSpins(
  spin: Stores['spin'],
  dueAtMs: number,
  task: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribeFromSpin = spin.subscribe(runIfDue);
  // Timers pause in the background.
  const appStateSubscription = AppState.addEventListener('change', runIfDue);

  function cancelTask(): void {
    clearTimeout(timer);
    unsubscribeFromSpin();
    appStateSubscription.remove();
  }

  function runIfDue(): void {
    clearTimeout(timer);
    const remainingMs = dueAtMs - Date.now();
    if (remainingMs > 0) {
      timer = setTimeout(runIfDue, Math.min(remainingMs, MAX_TIMEOUT_MS));
    } else if (spin.getState().status !== 'spinning') {
      cancelTask();
      task();
    }
  }

  timer = setTimeout(runIfDue, 0);
  return cancelTask;
}
