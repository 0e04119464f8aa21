import { useRef, useState } from 'react';

/** Returns whether a task is running, and a function that starts one unless one is running. */
export function useExclusiveTask(): [boolean, (task: () => Promise<unknown>) => Promise<void>] {
  const [isRunning, setIsRunning] = useState(false);
  // The second press of a double tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [isRunning, runTask];
}
