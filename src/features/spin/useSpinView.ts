import { useSpinState } from '../../data';
import type { SpinPlan } from '../../domain/spinPlan';
import { isEligible } from '../../domain/eligibility';
import type { Wheel } from '../../domain/wheel';
import type { WheelPhase } from '../wheel';

interface SpinView {
  phase: WheelPhase;
  /** Null until the reveal, so that no view can show the winner early. */
  revealedPlan: SpinPlan | null;
  isPoolEmpty: boolean;
  canSpin: boolean;
}

/** What every view of `wheel` shows: Spin, Presenter, the remote and the external display. */
export function useSpinView(wheel: Wheel): SpinView {
  const phase = useSpinState(({ wheelId, status }) => (wheelId === wheel.id ? status : 'idle'));
  const plan = useSpinState((state) => (state.wheelId === wheel.id ? state.plan : null));
  const isPoolEmpty = !wheel.options.some(isEligible);
  return {
    phase,
    revealedPlan: phase === 'revealed' ? plan : null,
    isPoolEmpty,
    canSpin: phase !== 'spinning' && !isPoolEmpty,
  };
}
