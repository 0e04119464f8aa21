import { fillColors } from '../src/domain/palette';
import type { OptionContent, WheelContent } from '../src/domain/wheelContent';
import { getTheme } from '../src/theme/themes';

type SampleOption = Pick<OptionContent, 'name'> & Partial<OptionContent>;

const FIRST_NAMES = (
  'Amara Ben Chloé Diego Elif Farah Goran Hana Isaac Jun Kofi Lena Mateo Nadia Omar Priya Quinn ' +
  'Rosa Sami Tara Umar Vera Wen Ximena Yusuf Zoe Arjun Bea Callum Dalia'
).split(' ');

export const SAMPLE_PRIZES: readonly SampleOption[] = [
  { name: 'Headphones', icon: 'headphones', weight: 1, maxWins: 2 },
  { name: 'Coffee', icon: 'coffee', weight: 3 },
  { name: 'T-shirt', icon: 'tshirt-crew', weight: 2.5, maxWins: 20 },
  { name: 'Gift card', icon: 'gift', weight: 1, maxWins: 5 },
  { name: 'Stickers', icon: 'sticker-emoji', weight: 3 },
  { name: 'VIP pass', icon: 'crown', weight: 1, maxWins: 1 },
  { name: 'Tote bag', icon: 'shopping', weight: 2, maxWins: 30 },
  { name: 'Try again', icon: 'refresh', weight: 3 },
];

/** Returns up to 100 distinct names. Past the thirtieth, an initial tells them apart. */
export function createSampleNames(count: number): SampleOption[] {
  return Array.from({ length: count }, (_, index) => {
    const initial = ['', ' K.', ' M.', ' S.'][Math.floor(index / FIRST_NAMES.length)];
    return { name: `${FIRST_NAMES[index % FIRST_NAMES.length]}${initial}` };
  });
}

function createSampleWheel(
  fields: Pick<WheelContent, 'name' | 'theme' | 'style'> & Partial<WheelContent>,
  options: readonly SampleOption[],
): WheelContent {
  const colors = fillColors(
    options.map(() => null),
    getTheme(fields.theme).palette,
  );
  return {
    speed: 3,
    durationSec: 5,
    oddsMode: 'fair',
    hiddenOdds: false,
    removeWinners: false,
    ...fields,
    options: colors.map((color, index) => ({
      name: '',
      color,
      icon: null,
      weight: 1,
      enabled: true,
      maxWins: null,
      ...options[index],
    })),
  };
}

/** One wheel for each theme. */
export const SAMPLE_WHEELS: readonly WheelContent[] = [
  createSampleWheel(
    { name: 'Expo prizes', theme: 0, style: 'pegboard', oddsMode: 'weighted' },
    SAMPLE_PRIZES,
  ),
  createSampleWheel({ name: 'Summer fair', theme: 1, style: 'retro' }, SAMPLE_PRIZES),
  createSampleWheel(
    { name: 'Stream giveaway', theme: 2, style: 'pegboard', removeWinners: true },
    createSampleNames(12),
  ),
  createSampleWheel(
    { name: 'Shop rewards', theme: 3, style: 'deluxe3d', oddsMode: 'weighted', hiddenOdds: true },
    SAMPLE_PRIZES,
  ),
  createSampleWheel(
    { name: 'Class 4B', theme: 4, style: 'classic', removeWinners: true },
    createSampleNames(30),
  ),
  createSampleWheel({ name: 'Party favors', theme: 5, style: 'classic' }, SAMPLE_PRIZES),
  createSampleWheel(
    { name: 'Staff raffle', theme: 6, style: 'classic', removeWinners: true },
    createSampleNames(100),
  ),
];
