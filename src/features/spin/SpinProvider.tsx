import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { announceWithPriority } from '../../components';
import { useActions, useSpinState, useWheel } from '../../data';
import { getInitialRotation } from '../../domain/segments';
import type { SpinPlan } from '../../domain/spinPlan';
import type { Wheel } from '../../domain/wheel';
import { useCuePlayer } from './motion/useCuePlayer';
import { useSpinAnimation } from './motion/useSpinAnimation';
import { useTicks } from './motion/useTicks';
import { stopAt, useWheelMotion, type WheelMotion } from './motion/wheelMotion';
import { useSpinSegments } from './useSpinSegments';
import { useSpinView } from './useSpinView';

const MotionContext = createContext<WheelMotion | null>(null);

/** Returns the motion of the active wheel, which every view of it shares. */
export function useActiveMotion(): WheelMotion {
  const motion = useContext(MotionContext);
  if (!motion) throw new Error('useActiveMotion requires a SpinProvider');
  return motion;
}

/** Turns the spin state into motion, sound and speech, once, however many views show the wheel. */
function SpinDriver({ wheel }: { wheel: Wheel }): null {
  const actions = useActions();
  const motion = useActiveMotion();
  const { revealedPlan } = useSpinView(wheel);
  const segments = useSpinSegments(wheel);
  const runningPlan = useSpinState(({ status, plan }) => (status === 'spinning' ? plan : null));
  const playCue = useCuePlayer(wheel);

  const resetRotation = useEffectEvent(() => {
    scheduleOnUI(stopAt, motion, revealedPlan?.targetAngle ?? getInitialRotation(segments));
  });
  const announceWinner = useEffectEvent(({ winner }: SpinPlan) => {
    playCue('winner');
    announceWithPriority(`Winner: ${winner.name}`);
  });

  useLayoutEffect(() => resetRotation(), []);
  useEffect(() => {
    if (revealedPlan) announceWinner(revealedPlan);
  }, [revealedPlan]);
  useTicks(motion, segments, playCue);
  useSpinAnimation(motion, runningPlan, ({ drawId }) => void actions.finishSpin(drawId));
  return null;
}

/** Sits above the navigator, so that a spin outlives any screen, rotation or display change. */
export function SpinProvider({ children }: { children: ReactNode }): ReactNode {
  const motion = useWheelMotion(0);
  const wheel = useWheel(useSpinState(({ wheelId }) => wheelId));
  return (
    <MotionContext value={motion}>
      {wheel && <SpinDriver key={wheel.id} wheel={wheel} />}
      {children}
    </MotionContext>
  );
}
