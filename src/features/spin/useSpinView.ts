import { useMemo } from 'react';

import { useSpinState } from '../../data';
import { computeSegments, type Segment } from '../../domain/segments';
import type { SpinPlan } from '../../domain/spinPlan';
import { isEligible } from '../../domain/eligibility';
import type { Wheel } from '../../domain/wheel';
import type { WheelPhase } from '../wheel';
import { useStableSegments } from './motion/useStableSegments';

interface SpinView {
  phase: WheelPhase;
  /** Those of the plan until its reveal closes, so that the pointer stays on the winner. */
  segments: readonly Segment[];
  /** Null until the reveal, so that no view can show the winner early. */
  revealedPlan: SpinPlan | null;
  isPoolEmpty: boolean;
  canSpin: boolean;
}

/** What every view of `wheel` shows: Spin, Presenter, the remote and the external display. */
export function useSpinView(wheel: Wheel): SpinView {
  const phase = useSpinState(({ wheelId, status }) => (wheelId === wheel.id ? status : 'idle'));
  const plan = useSpinState((state) => (state.wheelId === wheel.id ? state.plan : null));
  const poolSegments = useMemo(() => computeSegments(wheel), [wheel]);
  const isPoolEmpty = !wheel.options.some(isEligible);
  return {
    phase,
    segments: useStableSegments(plan?.segments ?? poolSegments),
    revealedPlan: phase === 'revealed' ? plan : null,
    isPoolEmpty,
    canSpin: phase !== 'spinning' && !isPoolEmpty,
  };
}
