import { useCallback, useEffect } from 'react';

import { useSettings } from '../../../data';
import type { Wheel } from '../../../domain/wheel';
import type { FeedbackCue } from '../../../services/FeedbackService';
import { useServices } from '../../../services/Services';

/** Returns a function that plays a cue on each channel that both the wheel and Settings allow. */
export function useCuePlayer(wheel: Pick<Wheel, 'sound' | 'haptics'>): (cue: FeedbackCue) => void {
  const { feedback } = useServices();
  const settings = useSettings();
  const playsSound = settings.sound && wheel.sound;
  const playsHaptics = settings.haptics && wheel.haptics;

  useEffect(() => {
    if (playsSound) feedback.preloadSounds();
  }, [feedback, playsSound]);

  return useCallback(
    (cue) => {
      if (playsSound) feedback.playSound(cue);
      if (playsHaptics) feedback.playHaptic(cue);
    },
    [feedback, playsSound, playsHaptics],
  );
}
