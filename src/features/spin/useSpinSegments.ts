import { useMemo } from 'react';

import { useSpinState } from '../../data';
import { computeSegments, type Segment } from '../../domain/segments';
import type { Wheel } from '../../domain/wheel';
import { useStableSegments } from './motion/useStableSegments';

/** Returns the plan's segments until its reveal closes, so that the pointer stays on the winner. */
export function useSpinSegments(wheel: Wheel): readonly Segment[] {
  const plan = useSpinState((state) => (state.wheelId === wheel.id ? state.plan : null));
  return useStableSegments(useMemo(() => plan?.segments ?? computeSegments(wheel), [plan, wheel]));
}
