import type { ComponentType } from 'react';

import type { TrimKind } from '../finishes';
import type { RingRadii } from '../types';
import { Sprinkles, Stripes, Tubes } from './coloredTrims';
import { Beads, Dial, Rope, Ruler } from './engravedTrims';

interface RimTrim {
  Trim: ComponentType<RingRadii>;
  /** Too small to see in a miniature. */
  isFine: boolean;
}

/** The ornament that each theme adds to a plain metal rim. */
export const RIM_TRIMS: Record<TrimKind, RimTrim> = {
  beads: { Trim: Beads, isFine: true },
  rope: { Trim: Rope, isFine: true },
  ruler: { Trim: Ruler, isFine: true },
  dial: { Trim: Dial, isFine: true },
  stripes: { Trim: Stripes, isFine: false },
  tubes: { Trim: Tubes, isFine: false },
  sprinkles: { Trim: Sprinkles, isFine: false },
};
