import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { createCirclePath, getPolarPoint } from '../../../components/backdrop';
import { BLACK, INK, PAPER, useFinish, WHITE } from '../finishes';
import type { StyleSpec } from '../styleSpecs';
import type { Wedge } from './faceColors';
import { getPegRadius, isDense } from './faceGeometry';

const PEG_INSET = 3.6;

interface PegsProps {
  wedges: readonly Wedge[];
  spec: StyleSpec;
}

/** One peg on each boundary. The shading is concentric, so it is correct at every rotation. */
export function Pegs({ wedges, spec }: PegsProps): ReactNode {
  const { metal } = useFinish();
  const pegs = wedges.map((wedge, index) => ({
    center: getPolarPoint(spec.faceRadius - PEG_INSET, wedge.startAngle),
    radius: getPegRadius(wedges.at(index - 1) ?? wedge, wedge, spec),
  }));
  const createDiscs = (ratio: number): string =>
    pegs.map(({ center, radius }) => createCirclePath(radius * ratio, center)).join('');

  if (isDense(wedges.length)) {
    return <Path d={createDiscs(1)} fill={spec.isPainted ? INK : metal.light} />;
  }
  if (spec.isPainted) {
    return (
      <>
        <Path d={createDiscs(1.1)} fill={INK} />
        <Path d={createDiscs(0.66)} fill={PAPER} />
      </>
    );
  }
  return (
    <>
      <Path d={createDiscs(1.3)} fill={BLACK} fillOpacity={0.2} />
      <Path d={createDiscs(1)} fill={metal.dark} />
      <Path d={createDiscs(0.76)} fill={metal.light} />
      <Path d={createDiscs(0.36)} fill={WHITE} />
    </>
  );
}
