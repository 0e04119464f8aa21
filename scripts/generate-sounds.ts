// Synthesizes assets/sounds. Run with `npx tsx scripts/generate-sounds.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const SAMPLE_RATE = 44_100;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const FADE_OUT_FRACTION = 0.15;

/** An exponentially decaying sine. Times are in seconds. */
interface Tone {
  frequency: number;
  gain: number;
  decay: number;
  start: number;
  attack: number;
}

function evaluateTone({ frequency, gain, decay, start, attack }: Tone, time: number): number {
  const elapsed = time - start;
  if (elapsed < 0) return 0;
  const envelope = Math.min(1, elapsed / attack) * Math.exp(-elapsed / decay);
  return gain * envelope * Math.sin(2 * Math.PI * frequency * elapsed);
}

function writeSound(fileName: string, tones: Tone[], duration: number, peakLevel: number): void {
  const sampleCount = Math.round(duration * SAMPLE_RATE);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const fade = Math.min(1, (1 - index / sampleCount) / FADE_OUT_FRACTION);
    return fade * tones.reduce((sum, tone) => sum + evaluateTone(tone, index / SAMPLE_RATE), 0);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const wave = new WaveFile();
  wave.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    samples.map((sample) => Math.round((sample / peak) * peakLevel * 32_767)),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wave.toBuffer());
}

/** A struck bar: the fundamental with overtones that decay faster. */
function createChime(frequency: number, start: number, decay: number): Tone[] {
  return [
    { frequency, gain: 1, decay, start, attack: 0.004 },
    { frequency: frequency * 2, gain: 0.35, decay: decay / 2, start, attack: 0.003 },
    { frequency: frequency * 4.02, gain: 0.14, decay: decay / 5, start, attack: 0.002 },
  ];
}

// Inharmonic modes with short decays sound like a flapper striking a peg.
const tickTones: Tone[] = [
  { frequency: 420, gain: 0.5, decay: 0.009 },
  { frequency: 1180, gain: 1, decay: 0.006 },
  { frequency: 2630, gain: 0.6, decay: 0.003 },
  { frequency: 4870, gain: 0.3, decay: 0.0015 },
].map((mode) => ({ ...mode, start: 0, attack: 0.0003 }));

// A rising C major arpeggio that resolves into a held chord.
const winnerTones = [
  ...[523.25, 659.25, 783.99].flatMap((frequency, index) =>
    createChime(frequency, index * 0.09, 0.16),
  ),
  ...[523.25, 783.99, 1046.5, 1318.51].flatMap((frequency, index) =>
    createChime(frequency, 0.29 + index * 0.012, 0.38),
  ),
];

writeSound('tick.wav', tickTones, 0.06, 0.6);
writeSound('winner.wav', winnerTones, 1.6, 0.8);
