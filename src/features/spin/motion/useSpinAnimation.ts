import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import type { SpinPlan } from '../../../domain/spinPlan';
import { startWatchdog } from './watchdog';
import { startSpinAnimation, stopAt, type WheelMotion } from './wheelMotion';

/** Animates `plan` while it is set. However the spin ends, the wheel rests on its target. */
export function useSpinAnimation(
  motion: WheelMotion,
  plan: SpinPlan | null,
  onEnd: (plan: SpinPlan) => void,
): void {
  const reportEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!plan) return;
    const { startAngle, targetAngle, durationMs } = plan;
    let isRunning = true;

    const stopSpin = (): void => {
      if (!isRunning) return;
      isRunning = false;
      stopWatchdog();
      scheduleOnUI(stopAt, motion, targetAngle);
    };
    const finishSpin = (): void => {
      if (!isRunning) return;
      stopSpin();
      reportEnd(plan);
    };
    const stopWatchdog = startWatchdog({
      durationMs,
      getProgress: () => motion.rotation.get(),
      onTimeout: finishSpin,
    });

    scheduleOnUI(startSpinAnimation, motion, { startAngle, targetAngle, durationMs }, finishSpin);
    return stopSpin;
  }, [motion, plan]);
}
