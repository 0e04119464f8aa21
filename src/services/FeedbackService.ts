export type FeedbackCue = 'tick' | 'winner';

/** Sound and haptics. No method throws, because a missing cue must never interrupt a draw. */
export interface FeedbackService {
  /** Loads the sounds, so that the first tick has no delay. Idempotent. */
  preloadSounds(): void;
  playSound(cue: FeedbackCue): void;
  playHaptic(cue: FeedbackCue | 'error'): void;
}
