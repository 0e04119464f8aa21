import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { getShortestDelta, normalizeAngle } from '../../../domain/angles';
import { isFlick } from '../../../domain/spinPlan';
import { getAngularVelocity, getTouchAngle } from '../../../domain/touchGeometry';
import { cancelGesture, startCoasting, type WheelMotion } from './wheelMotion';

const ACTIVATION_DISTANCE = 6;

interface FlickOptions {
  isEnabled: boolean;
  onDragStart(): void;
  onFlick(velocity: number): void;
}

/** Drags and flicks a wheel that fills a square of side `size`. Attach it to a view that stays still. */
export function useFlickGesture(
  motion: WheelMotion,
  size: number,
  { isEnabled, onDragStart, onFlick }: FlickOptions,
): PanGesture {
  const lastTouchAngle = useSharedValue(0);

  // A display that connects mid-drag unmounts the gesture, which then reports no end.
  useEffect(() => () => scheduleOnUI(cancelGesture, motion), [motion]);

  return useMemo(() => {
    const { rotation, source } = motion;
    const radius = size / 2;
    return Gesture.Pan()
      .withTestId('wheel-gesture')
      .enabled(isEnabled)
      .minDistance(ACTIVATION_DISTANCE)
      .maxPointers(1)
      .onStart(({ x, y }) => {
        if (source.get() === 'spin') return;
        source.set('gesture');
        rotation.set(normalizeAngle(rotation.get()));
        lastTouchAngle.set(getTouchAngle(x - radius, y - radius));
        scheduleOnRN(onDragStart);
      })
      .onUpdate(({ x, y }) => {
        if (source.get() !== 'gesture') return;
        const touchAngle = getTouchAngle(x - radius, y - radius);
        rotation.set(rotation.get() + getShortestDelta(lastTouchAngle.get(), touchAngle));
        lastTouchAngle.set(touchAngle);
      })
      .onEnd(({ x, y, velocityX, velocityY }, isReleased) => {
        if (source.get() !== 'gesture') return;
        const touch = { x: x - radius, y: y - radius, velocityX, velocityY };
        const velocity = isReleased ? getAngularVelocity(touch, radius) : 0;
        if (!isFlick(velocity)) {
          source.set('none');
          return;
        }
        scheduleOnRN(onFlick, velocity);
        startCoasting(motion, velocity);
      });
  }, [motion, size, isEnabled, lastTouchAngle, onDragStart, onFlick]);
}
