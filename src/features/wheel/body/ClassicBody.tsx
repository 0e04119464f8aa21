import { useContext, type ReactNode } from 'react';

import { useFinish } from '../finishes';
import { BODY_RADIUS, STYLE_SPECS } from '../styleSpecs';
import { Hub } from './Hub';
import { MetalRing } from './MetalRing';
import { MiniatureContext } from './MiniatureContext';
import { RIM_TRIMS } from './rimTrims';

const { faceRadius, hubRadius } = STYLE_SPECS.classic;
const RIM = { innerRadius: faceRadius, outerRadius: BODY_RADIUS };

export function ClassicBody(): ReactNode {
  const { Trim, isFine } = RIM_TRIMS[useFinish().trim];
  const isMiniature = useContext(MiniatureContext);
  return (
    <>
      <MetalRing {...RIM} />
      {!(isMiniature && isFine) && <Trim {...RIM} />}
      <Hub radius={hubRadius} />
    </>
  );
}
