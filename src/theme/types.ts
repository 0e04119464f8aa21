import type { Palette } from '../domain/palette';
import type { animation, radius, spacing, typography } from './tokens';

export type BackdropKind =
  'spotlight' | 'sunburst' | 'horizonGrid' | 'ripples' | 'chalkMarks' | 'softDots' | 'fineGrid';

export type ConfettiKind =
  | 'foilStrips'
  | 'ticketsAndStars'
  | 'lightStreaks'
  | 'bubbles'
  | 'paperStars'
  | 'sprinkles'
  | 'geometricShapes';

interface BaseColors {
  background: string;
  backgroundGlow: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  danger: string;
  rimLight: string;
  rimDark: string;
}

export interface ThemeDefinition {
  name: string;
  scheme: 'dark' | 'light';
  backdrop: BackdropKind;
  confetti: ConfettiKind;
  colors: BaseColors;
  /** Segment colors, in the order that new options take them. */
  palette: Palette;
}

export interface ThemeColors extends BaseColors {
  /** Top stop of the primary button's gradient. */
  accentLight: string;
  /** Opaque tints of `surface`, for selected and error backgrounds. */
  accentSoft: string;
  dangerSoft: string;
  /** Covers the screen behind a sheet or dialog. */
  scrim: string;
}

export interface Theme extends ThemeDefinition {
  index: number;
  colors: ThemeColors;
  radius: typeof radius;
  spacing: typeof spacing;
  typography: typeof typography;
  animation: typeof animation;
  /** Values of the `boxShadow` style. */
  shadow: { card: string; overlay: string; accentGlow: string };
}
