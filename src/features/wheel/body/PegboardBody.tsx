import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, distributeAngles, getPolarPoint } from '../../../components/backdrop';
import { useFinish, WHITE } from '../finishes';
import { BODY_RADIUS, STYLE_SPECS } from '../styleSpecs';
import { ChannelRim } from './ChannelRim';
import { Hub } from './Hub';

const { faceRadius, hubRadius } = STYLE_SPECS.pegboard;

export const BULB_COUNT = 24;
export const BULB_RADIUS = 2.6;
/** Half a step from the top, so that the pointer is between two bulbs on either side. */
export const BULB_CENTERS = distributeAngles(BULB_COUNT, 180 / BULB_COUNT).map((angle) =>
  getPolarPoint((faceRadius + BODY_RADIUS) / 2, angle),
);

function createBulbDiscs(radius: number): string {
  return BULB_CENTERS.map((center) => createCirclePath(radius, center)).join('');
}

export function PegboardBody(): ReactNode {
  const { metal, bulb } = useFinish();
  return (
    <>
      <ChannelRim innerRadius={faceRadius} outerRadius={BODY_RADIUS} edgeWidth={2.4} />
      <Path
        d={createBulbDiscs(BULB_RADIUS + 0.8)}
        fill={metal.dark}
        stroke={metal.light}
        strokeWidth={0.35}
      />
      <Path d={createBulbDiscs(BULB_RADIUS)} fill={bulb} />
      <Path d={createBulbDiscs(BULB_RADIUS * 0.55)} fill={WHITE} />
      <Hub radius={hubRadius} />
    </>
  );
}
