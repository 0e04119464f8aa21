import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Point } from './paths';

/** `color` is opaque: on iOS and Android, react-native-svg replaces its alpha with `opacity`. */
export type GradientStop = readonly [offset: number, color: string, opacity?: number];

/** Coordinates are in the user space of the path. */
export type Gradient = { stops: readonly GradientStop[] } & (
  { from: Point; to: Point } | { center: Point; radius: number }
);

interface GradientPathProps {
  d: string;
  gradient: Gradient;
  /** When given, the gradient paints the stroke instead of the fill. */
  strokeWidth?: number;
  opacity?: number;
}

/** A path with its own gradient. The gradient id is unique, so any number can share a screen. */
export function GradientPath({ d, gradient, strokeWidth, opacity }: GradientPathProps): ReactNode {
  const id = useId();
  const paint = `url(#${id})`;
  const stops = gradient.stops.map(([offset, color, stopOpacity = 1], index) => (
    <Stop
      key={index}
      offset={offset}
      stopColor={color}
      stopOpacity={stopOpacity * (opacity ?? 1)}
    />
  ));
  return (
    <>
      <Defs>
        {'center' in gradient ? (
          <RadialGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            cx={gradient.center.x}
            cy={gradient.center.y}
            r={gradient.radius}
          >
            {stops}
          </RadialGradient>
        ) : (
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={gradient.from.x}
            y1={gradient.from.y}
            x2={gradient.to.x}
            y2={gradient.to.y}
          >
            {stops}
          </LinearGradient>
        )}
      </Defs>
      {strokeWidth === undefined ? (
        <Path d={d} fill={paint} />
      ) : (
        <Path d={d} fill="none" stroke={paint} strokeWidth={strokeWidth} strokeLinecap="round" />
      )}
    </>
  );
}
