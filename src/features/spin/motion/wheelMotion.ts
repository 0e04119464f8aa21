import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getShortestDelta } from '../../../domain/angles';
import { createSpinEasing, evaluateSpinEasing } from '../../../domain/spinEasing';
import type { SpinPlan } from '../../../domain/spinPlan';

const COAST_MS = 900;

/** The state of a turning wheel. It lives on the UI thread, so that turning renders nothing. */
export interface WheelMotion {
  /** Degrees clockwise. */
  rotation: SharedValue<number>;
  /** What moves the wheel. While it is `spin`, gestures are ignored. */
  source: SharedValue<'none' | 'gesture' | 'spin'>;
  /** Degrees a second at the last release of a gesture, until the wheel stops. */
  releaseVelocity: SharedValue<number>;
  /** The segment under the pointer. During a spin it is updated at the tick rate. */
  pointerIndex: SharedValue<number>;
}

type SpinPath = Pick<SpinPlan, 'startAngle' | 'targetAngle' | 'durationMs'>;

export function useWheelMotion(initialRotation: number): WheelMotion {
  const rotation = useSharedValue(initialRotation);
  const source = useSharedValue<'none' | 'gesture' | 'spin'>('none');
  const releaseVelocity = useSharedValue(0);
  const pointerIndex = useSharedValue(0);
  return useMemo(
    () => ({ rotation, source, releaseVelocity, pointerIndex }),
    [rotation, source, releaseVelocity, pointerIndex],
  );
}

/** Ends any animation and rests the wheel at `angle`. */
export function stopAt(motion: WheelMotion, angle: number): void {
  'worklet';
  motion.source.set('none');
  motion.releaseVelocity.set(0);
  motion.rotation.set(angle);
}

export function cancelGesture(motion: WheelMotion): void {
  'worklet';
  if (motion.source.get() === 'gesture') motion.source.set('none');
}

/** Slows from `velocity` to rest. After a flick, this covers the time that storing the draw takes. */
export function startCoasting(motion: WheelMotion, velocity: number): void {
  'worklet';
  const restAngle = motion.rotation.get() + (velocity * COAST_MS) / 1000 / 2;
  motion.releaseVelocity.set(velocity);
  motion.rotation.set(
    withTiming(
      restAngle,
      { duration: COAST_MS, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never },
      (isFinished) => {
        if (!isFinished) return;
        motion.source.set('none');
        motion.releaseVelocity.set(0);
      },
    ),
  );
}

/** Continues from the current angle and velocity to exactly `path.targetAngle`. */
export function startSpinAnimation(motion: WheelMotion, path: SpinPath, onEnd: () => void): void {
  'worklet';
  // The same visible angle without its whole turns, which would cost precision as they add up.
  const fromAngle = path.startAngle + getShortestDelta(path.startAngle, motion.rotation.get());
  const curve = createSpinEasing(
    path.targetAngle - fromAngle,
    path.durationMs,
    motion.releaseVelocity.get(),
  );
  const easing = (time: number): number => {
    'worklet';
    return evaluateSpinEasing(curve, time);
  };

  motion.source.set('spin');
  motion.rotation.set(fromAngle);
  motion.rotation.set(
    withTiming(
      path.targetAngle,
      { duration: path.durationMs, easing, reduceMotion: ReduceMotion.Never },
      (isFinished) => {
        if (isFinished) scheduleOnRN(onEnd);
      },
    ),
  );
}
