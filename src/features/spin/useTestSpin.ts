import { useEffect, useMemo, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { isEligible } from '../../domain/eligibility';
import { computeSegments, getInitialRotation, type Segment } from '../../domain/segments';
import { createSpinPlan, type SpinPlan, type SpinSource } from '../../domain/spinPlan';
import type { Wheel } from '../../domain/wheel';
import { useServices } from '../../services/Services';
import type { WheelPhase } from '../wheel';
import { useCuePlayer } from './motion/useCuePlayer';
import { useSpinAnimation } from './motion/useSpinAnimation';
import { useStableSegments } from './motion/useStableSegments';
import { useTicks } from './motion/useTicks';
import { useWheelMotion } from './motion/wheelMotion';

const REVEAL_MS = 1600;

export interface TestSpin {
  segments: readonly Segment[];
  rotation: SharedValue<number>;
  phase: WheelPhase;
  winnerIndex: number | null;
  canSpin: boolean;
  start(): void;
}

/** Spins a preview with the real motion and cues. Nothing is stored. */
export function useTestSpin(wheel: SpinSource & Pick<Wheel, 'sound' | 'haptics'>): TestSpin {
  const { crypto } = useServices();
  const [spin, setSpin] = useState<{ phase: 'spinning' | 'revealed'; plan: SpinPlan } | null>(null);
  const { options, oddsMode, hiddenOdds } = wheel;
  const draftSegments = useMemo(
    () => computeSegments({ options, oddsMode, hiddenOdds }),
    [options, oddsMode, hiddenOdds],
  );
  const segments = useStableSegments(spin?.plan.segments ?? draftSegments);
  const motion = useWheelMotion(getInitialRotation(segments));
  const playCue = useCuePlayer(wheel);
  const phase = spin?.phase ?? 'idle';
  const canSpin = phase !== 'spinning' && options.some(isEligible);

  useTicks(motion, segments, playCue);
  useSpinAnimation(motion, spin?.phase === 'spinning' ? spin.plan : null, (plan) => {
    playCue('winner');
    setSpin({ phase: 'revealed', plan });
  });
  useEffect(() => {
    if (phase !== 'revealed') return;
    const timer = setTimeout(() => setSpin(null), REVEAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  return {
    segments,
    rotation: motion.rotation,
    phase,
    winnerIndex: spin?.phase === 'revealed' ? spin.plan.winnerIndex : null,
    canSpin,
    start() {
      if (!canSpin) return;
      const start = { angle: motion.rotation.get(), velocity: 0 };
      setSpin({
        phase: 'spinning',
        plan: createSpinPlan(wheel, start, crypto.createId(), crypto.random),
      });
    },
  };
}
