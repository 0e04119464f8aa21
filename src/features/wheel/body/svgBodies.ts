import type { ComponentType } from 'react';

import type { WheelStyle } from '../../../domain/wheelContent';
import { ClassicBody } from './ClassicBody';
import { DeluxeBody } from './DeluxeBody';
import { PegboardBody } from './PegboardBody';
import { RetroBody } from './RetroBody';

/** Half the side of the area that holds every body, including the Deluxe side wall. */
export const BODY_EXTENT = 107;

/** The rim and hub of each style, as SVG content in wheel units. */
export const SVG_BODIES: Record<WheelStyle, ComponentType> = {
  classic: ClassicBody,
  deluxe3d: DeluxeBody,
  retro: RetroBody,
  pegboard: PegboardBody,
};
