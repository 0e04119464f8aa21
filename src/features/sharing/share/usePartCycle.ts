import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Long enough for a camera to read a part from several frames. */
const PART_DURATION_MS = 900;

export interface PartCycle {
  index: number;
  count: number;
  isPaused: boolean;
  togglePause(): void;
  /** Pauses and moves by `offset` parts, wrapping around. */
  stepBy(offset: number): void;
}

export function usePartCycle(count: number): PartCycle {
  const [index, setIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const isCycling = useIsFocused() && !isPaused && count > 1;

  useEffect(() => {
    if (!isCycling) return;
    const timer = setInterval(() => setIndex((current) => (current + 1) % count), PART_DURATION_MS);
    return () => clearInterval(timer);
  }, [isCycling, count]);

  return {
    index,
    count,
    isPaused,
    togglePause: () => setIsPaused(!isPaused),
    stepBy(offset) {
      setIsPaused(true);
      setIndex((current) => (current + offset + count) % count);
    },
  };
}
