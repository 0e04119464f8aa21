import { useMemo } from 'react';

import { createCirclePath, createSparklePath, createStarPath } from '../../components/backdrop';
import { mixColors, useTheme, type BackdropKind, type Theme } from '../../theme';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const INK = '#2B160F';
export const PAPER = '#FBEBC8';
export const GILT = '#E9B44C';

export type TrimKind = 'beads' | 'stripes' | 'tubes' | 'rope' | 'ruler' | 'sprinkles' | 'dial';

/** The materials of a theme's wheel. */
export interface Finish {
  metal: { highlight: string; light: string; mid: string; dark: string; shadow: string };
  /** Strength of reflections, from 0 (matte) to 1 (mirror). */
  gloss: number;
  /** Color of the hub's cap and of the channel in a wide rim. */
  enamel: string;
  /** Main color of the Retro rim. */
  paint: string;
  pointer: string;
  bulb: string;
  glow: string;
  trim: TrimKind;
  /** Path data of the hub's emblem, within a radius of 6 units. */
  emblemPath: string;
  emblemColor: string;
}

type FinishDefinition = Omit<Finish, 'metal'> & { metalShadow: string };

const DEFINITIONS: Record<BackdropKind, FinishDefinition> = {
  spotlight: {
    metalShadow: '#3D2706',
    gloss: 1,
    enamel: '#171238',
    paint: '#4A2FB8',
    pointer: '#E5295C',
    bulb: '#FFD98A',
    glow: '#FFB85C',
    trim: 'beads',
    emblemPath: createSparklePath(6.4),
    emblemColor: '#FBE7A8',
  },
  sunburst: {
    metalShadow: '#4F2206',
    gloss: 0.85,
    enamel: '#A3141F',
    paint: '#C9262C',
    pointer: '#FFC21F',
    bulb: '#FFDD8F',
    glow: '#FF9A2E',
    trim: 'stripes',
    emblemPath: createStarPath(5, 6.2, 2.6),
    emblemColor: '#FFF1D6',
  },
  horizonGrid: {
    metalShadow: '#230845',
    gloss: 1,
    enamel: '#10062A',
    paint: '#C2189B',
    pointer: '#E6FF4A',
    bulb: '#4DF7E8',
    glow: '#D53BFF',
    trim: 'tubes',
    emblemPath: 'M1.8 -6.2L-3.9 1H-0.6L-1.8 6.2L3.9 -1.3H0.6Z',
    emblemColor: '#7DFFF3',
  },
  ripples: {
    metalShadow: '#0C3B47',
    gloss: 0.95,
    enamel: '#07465A',
    paint: '#0B7285',
    pointer: '#FF7A57',
    bulb: '#B5FFF0',
    glow: '#4FE3D0',
    trim: 'rope',
    emblemPath:
      'M0 -6.2C1.6 -3.4 4.2 -1.2 4.2 1.5A4.2 4.2 0 0 1 -4.2 1.5C-4.2 -1.2 -1.6 -3.4 0 -6.2Z',
    emblemColor: '#E4FBF6',
  },
  chalkMarks: {
    metalShadow: '#40260F',
    gloss: 0.3,
    enamel: '#1C3A2E',
    paint: '#2F7A58',
    pointer: '#E8503F',
    bulb: '#FFEFA6',
    glow: '#C4E3B0',
    trim: 'ruler',
    emblemPath: createStarPath(5, 6, 3.1),
    emblemColor: '#FBE577',
  },
  softDots: {
    metalShadow: '#BE6683',
    gloss: 0.6,
    enamel: '#E8588A',
    paint: '#EE6A93',
    pointer: '#C91E5E',
    bulb: '#FFF0C2',
    glow: '#FF6F9C',
    trim: 'sprinkles',
    emblemPath: 'M0 5.2C-8.6 -0.6 -3.8 -7.4 0 -2.6C3.8 -7.4 8.6 -0.6 0 5.2Z',
    emblemColor: WHITE,
  },
  fineGrid: {
    metalShadow: '#05070C',
    gloss: 0.55,
    enamel: '#1F4FE0',
    paint: '#1F4FE0',
    pointer: '#FF4A2B',
    bulb: '#EAF2FF',
    glow: '#4D7BFF',
    trim: 'dial',
    emblemPath: createCirclePath(3.2),
    emblemColor: WHITE,
  },
};

function createFinish({ backdrop, colors }: Theme): Finish {
  const { metalShadow, ...definition } = DEFINITIONS[backdrop];
  return {
    ...definition,
    metal: {
      highlight: mixColors(colors.rimLight, WHITE, definition.gloss * 0.6),
      light: colors.rimLight,
      mid: mixColors(colors.rimLight, colors.rimDark, 0.5),
      dark: colors.rimDark,
      shadow: metalShadow,
    },
  };
}

export function useFinish(): Finish {
  const theme = useTheme();
  return useMemo(() => createFinish(theme), [theme]);
}
