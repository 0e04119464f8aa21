import type { ReactNode } from 'react';

import { GradientPath } from '../GradientPath';
import { createCirclePath, getNoise, type Point } from '../paths';
import type { SceneProps } from './types';

type Size = Pick<SceneProps, 'width' | 'height'>;

/** Returns the multiples of `step`, shifted to pass through `anchor`, that cover 0 to `length`. */
export function listSteps(length: number, step: number, anchor: number): number[] {
  const first = (anchor % step) - step;
  return Array.from({ length: Math.ceil(length / step) + 2 }, (_, index) => first + index * step);
}

/** Joins one shape for each square cell, at an irregular position. `variation` is from 0 to 1. */
export function scatterShapes(
  { width, height }: Size,
  cellSize: number,
  seed: number,
  createShape: (center: Point, variation: number) => string,
): string {
  return listSteps(height, cellSize, 0)
    .flatMap((y, row) =>
      listSteps(width, cellSize, 0).map((x, column) => {
        const index = row * 37 + column;
        const center = {
          x: x + cellSize * getNoise(index, seed),
          y: y + cellSize * getNoise(index, seed + 0.3),
        };
        return createShape(center, getNoise(index, seed + 0.6));
      }),
    )
    .join('');
}

interface SoftLightProps {
  center: Point;
  radius: number;
  color: string;
  opacity?: number;
  /** The lit shape. The default is the whole disc. */
  d?: string;
  strokeWidth?: number;
}

/** Paints a shape with a color that fades out smoothly from `center`. */
export function SoftLight({ center, radius, color, d, ...pathProps }: SoftLightProps): ReactNode {
  return (
    <GradientPath
      {...pathProps}
      d={d ?? createCirclePath(radius, center)}
      gradient={{
        center,
        radius,
        stops: [
          [0, color],
          [0.3, color, 0.82],
          [0.6, color, 0.36],
          [0.82, color, 0.09],
          [1, color, 0],
        ],
      }}
    />
  );
}

interface VerticalFadeProps {
  d: string;
  color: string;
  opacity: number;
  /** The color has `opacity` at `fromY` and is transparent at `toY`. */
  fromY: number;
  toY: number;
  strokeWidth?: number;
}

export function VerticalFade({ color, fromY, toY, ...pathProps }: VerticalFadeProps): ReactNode {
  return (
    <GradientPath
      {...pathProps}
      gradient={{
        from: { x: 0, y: fromY },
        to: { x: 0, y: toY },
        stops: [
          [0, color],
          [0.5, color, 0.36],
          [0.8, color, 0.07],
          [1, color, 0],
        ],
      }}
    />
  );
}
