import { useMemo } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findSegmentIndex } from '../../../domain/angles';
import type { Segment } from '../../../domain/segments';
import type { FeedbackCue } from '../../../services/FeedbackService';
import type { WheelMotion } from './wheelMotion';

/** At most 15 ticks a second, although 100 segments can pass the pointer 400 times in that time. */
const MIN_TICK_INTERVAL_MS = 67;

/** Keeps `motion.pointerIndex` current, and plays a tick when it changes on a moving wheel. */
export function useTicks(
  { rotation, source, pointerIndex }: WheelMotion,
  segments: readonly Segment[],
  playCue: (cue: FeedbackCue) => void,
): void {
  const endAngles = useMemo(() => segments.map(({ endAngle }) => endAngle), [segments]);
  const lastTickTime = useSharedValue(0);

  useAnimatedReaction(
    () => rotation.get(),
    (angle) => {
      const index = findSegmentIndex(endAngles, angle);
      if (index === pointerIndex.get()) return;
      const now = Date.now();
      const isTickDue = Math.abs(now - lastTickTime.get()) >= MIN_TICK_INTERVAL_MS;
      // Only a spin is sure to have a next frame. A finger can stop at any angle.
      if (source.get() === 'spin' && !isTickDue) return;
      pointerIndex.set(index);
      if (source.get() !== 'none' && isTickDue) {
        lastTickTime.set(now);
        scheduleOnRN(playCue, 'tick');
      }
    },
    [endAngles, playCue],
  );
}
