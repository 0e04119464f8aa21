import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = 1000;
const OVERRUN_TIMEOUT_MS = 2000;

interface WatchdogOptions {
  durationMs: number;
  /** Returns a value that changes with every frame of the animation. */
  getProgress(): number;
  onTimeout(): void;
}

/**
 * Calls `onTimeout` when no frame has advanced for 1 s, when the spin overruns its duration by 2 s,
 * or when the app returns from the background after the duration. Returns a function that stops it.
 */
export function startWatchdog({ durationMs, getProgress, onTimeout }: WatchdogOptions): () => void {
  const endTime = Date.now() + durationMs;
  let lastProgress = getProgress();
  let lastProgressTime = Date.now();
  let isInBackground = false;

  const timer = setInterval(() => {
    if (isInBackground) return;
    const progress = getProgress();
    if (progress !== lastProgress) lastProgressTime = Date.now();
    lastProgress = progress;
    const isStalled = Date.now() - lastProgressTime >= STALL_TIMEOUT_MS;
    if (isStalled || Date.now() >= endTime + OVERRUN_TIMEOUT_MS) onTimeout();
  }, POLL_INTERVAL_MS);

  const subscription = AppState.addEventListener('change', (appState) => {
    isInBackground = appState === 'background';
    // Frames pause in the background, which is not a stall.
    lastProgressTime = Date.now();
    if (!isInBackground && Date.now() >= endTime) onTimeout();
  });

  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
