import {
  useAnimatedReaction,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSpring,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { findSegmentIndex, getShortestDelta } from '../../../domain/angles';
import { computePegContact } from './pegContact';

const MAX_DEFLECTION_ANGLE = 24;
const RECOIL_SPRING = { mass: 1, stiffness: 1100, damping: 24, energyThreshold: 1e-4 };
/** Deflected further than this, the flapper is clear of the pegs, so a fast wheel makes it flutter. */
const PEG_CLEARANCE = 0.5;
/** After a step this large, in degrees, a dropped frame can make the next step look reversed. */
const ALIASING_STEP = 30;

/** Returns the flapper's rotation: pushed aside by each peg, then released to a damped spring. */
export function useFlapperAngle(
  rotation: SharedValue<number>,
  endAngles: readonly number[],
): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const direction = useSharedValue(1);
  const previousStep = useSharedValue(0);
  const contact = useSharedValue(0);
  const recoil = useSharedValue(0);

  useAnimatedReaction(
    () => rotation.get(),
    (current, previous) => {
      const step = previous === null ? 0 : getShortestDelta(previous, current);
      if (isMotionReduced || previous === null || step === 0) {
        contact.set(0);
        return;
      }
      if (previousStep.get() < ALIASING_STEP) direction.set(Math.sign(step));
      previousStep.set(Math.abs(step));
      contact.set(computePegContact(endAngles, current, direction.get()));
      if (recoil.get() > PEG_CLEARANCE) return;
      if (findSegmentIndex(endAngles, current) !== findSegmentIndex(endAngles, previous)) {
        recoil.set(1);
        recoil.set(withSpring(0, RECOIL_SPRING));
      }
    },
  );

  return useDerivedValue(() => {
    const deflection = contact.get() > 0 ? Math.max(contact.get(), recoil.get()) : recoil.get();
    // The tip hangs below the pivot, so following a clockwise wheel is a counterclockwise turn.
    return -direction.get() * deflection * MAX_DEFLECTION_ANGLE;
  });
}
