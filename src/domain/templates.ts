import { fillColors, type Palette } from './palette';
import type { OptionContent, WheelContent } from './wheelContent';

type TemplateOption = Pick<OptionContent, 'name'> & Partial<Omit<OptionContent, 'color'>>;

export interface TemplateSource {
  name: string;
  /** The settings that differ from a fair wheel that keeps its winners. */
  settings: Pick<WheelContent, 'style' | 'durationSec'> &
    Partial<Pick<WheelContent, 'oddsMode' | 'removeWinners'>>;
  options: readonly TemplateOption[];
}

const SAMPLE_NAMES = ['Amara', 'Ben', 'Chloé', 'Diego', 'Elif', 'Farah', 'Hana', 'Kofi'];

function createNumberedOptions(count: number): TemplateOption[] {
  return Array.from({ length: count }, (_, index) => ({ name: String(index + 1) }));
}

export const TEMPLATES = [
  {
    name: 'Yes / No',
    icon: 'thumbs-up-down',
    description: 'Settle it in one spin.',
    settings: { style: 'classic', durationSec: 4 },
    options: [
      { name: 'Yes', icon: 'check-bold' },
      { name: 'No', icon: 'close-thick' },
    ],
  },
  {
    name: 'Dice',
    icon: 'dice-5',
    description: 'Roll from one to six.',
    settings: { style: 'retro', durationSec: 3 },
    options: createNumberedOptions(6).map(({ name }) => ({ name, icon: `dice-${name}` })),
  },
  {
    name: '1–100',
    icon: 'numeric',
    description: 'Draw a lucky number.',
    settings: { style: 'classic', durationSec: 6 },
    options: createNumberedOptions(100),
  },
  {
    name: 'Roll-call',
    icon: 'account-group',
    description: 'Call each name once.',
    settings: { style: 'classic', durationSec: 4, removeWinners: true },
    options: SAMPLE_NAMES.map((name) => ({ name })),
  },
  {
    name: 'Team roles',
    icon: 'badge-account',
    description: 'Give each role once.',
    settings: { style: 'classic', durationSec: 4, removeWinners: true },
    options: [
      { name: 'Leader', icon: 'flag-variant' },
      { name: 'Note taker', icon: 'pencil' },
      { name: 'Timekeeper', icon: 'timer-outline' },
      { name: 'Presenter', icon: 'microphone-variant' },
      { name: 'Researcher', icon: 'magnify' },
      { name: 'Reviewer', icon: 'check-decagram' },
    ],
  },
  {
    name: 'Prize wheel',
    icon: 'gift',
    description: 'Set odds and stock.',
    settings: { style: 'pegboard', durationSec: 7, oddsMode: 'weighted' },
    options: [
      { name: 'Grand prize', icon: 'trophy', weight: 1, maxWins: 1 },
      { name: 'Coffee', icon: 'coffee', weight: 4, maxWins: 40 },
      { name: 'Gift card', icon: 'gift', weight: 2, maxWins: 5 },
      { name: 'Tote bag', icon: 'shopping', weight: 3, maxWins: 20 },
      { name: 'Headphones', icon: 'headphones', weight: 2, maxWins: 3 },
      { name: 'T-shirt', icon: 'tshirt-crew', weight: 3, maxWins: 15 },
      // The consolation prize has no cap, so the pool never empties.
      { name: 'Sticker', icon: 'sticker-emoji', weight: 5 },
    ],
  },
] as const satisfies readonly (TemplateSource & { icon: string; description: string })[];

export type Template = (typeof TEMPLATES)[number];

export function createTemplateContent(
  { name, settings, options }: TemplateSource,
  theme: { index: number; palette: Palette },
): WheelContent {
  const colors = fillColors(
    options.map(() => null),
    theme.palette,
  );
  return {
    name,
    theme: theme.index,
    speed: 3,
    oddsMode: 'fair',
    hiddenOdds: false,
    removeWinners: false,
    ...settings,
    options: options.map((option, index) => ({
      color: colors[index]!,
      icon: null,
      weight: 1,
      enabled: true,
      maxWins: null,
      ...option,
    })),
  };
}
