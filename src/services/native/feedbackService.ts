import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import tickSound from '../../../assets/sounds/tick.wav';
import winnerSound from '../../../assets/sounds/winner.wav';
import type { FeedbackCue, FeedbackService } from '../FeedbackService';

/** Ticks come faster than one player can rewind, so several take turns. */
const TICK_PLAYER_COUNT = 4;

const HAPTIC_CUES = {
  // selectionAsync vibrates for 50 ms on Android, which would merge the ticks into a buzz.
  tick: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  winner: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

type PlayerPools = Record<FeedbackCue, AudioPlayer[]>;

async function createPlayerPools(): Promise<PlayerPools> {
  // Android plays in silent mode unless the mode is set before the first playback.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const createPlayer = (source: number): AudioPlayer =>
    createAudioPlayer(source, { keepAudioSessionActive: true });
  return {
    tick: Array.from({ length: TICK_PLAYER_COUNT }, () => createPlayer(tickSound)),
    winner: [createPlayer(winnerSound)],
  };
}

function logFailure(error: unknown): void {
  console.warn('Feedback cue failed', error);
}

export function createFeedbackService(): FeedbackService {
  let playerPools: Promise<PlayerPools> | undefined;

  function loadPlayerPools(): Promise<PlayerPools> {
    playerPools ??= createPlayerPools();
    return playerPools;
  }

  async function playOnNextPlayer(cue: FeedbackCue): Promise<void> {
    const pool = (await loadPlayerPools())[cue];
    const player = pool.shift();
    if (!player) return;
    pool.push(player);
    await player.seekTo(0);
    player.play();
  }

  return {
    preloadSounds: () => void loadPlayerPools().catch(logFailure),
    playSound: (cue) => void playOnNextPlayer(cue).catch(logFailure),
    playHaptic: (cue) => void HAPTIC_CUES[cue]().catch(logFailure),
  };
}
