import { useEffect, useState, type ReactNode } from 'react';

import type { Segment } from '../../../domain/segments';
import { useTheme } from '../../../theme';
import { FadeLayer } from '../effects/FadeLayer';
import { useFade } from '../effects/useFade';
import type { StyleSpec } from '../styleSpecs';
import { getLayoutKey } from './useWedges';
import { WheelFace } from './WheelFace';

interface FaceVersion {
  id: number;
  segments: readonly Segment[];
}

interface FaceLayerProps {
  isOutgoing: boolean;
  children: ReactNode;
}

function FaceLayer({ isOutgoing, children }: FaceLayerProps): ReactNode {
  return <FadeLayer opacity={useFade(isOutgoing ? 0 : 1)}>{children}</FadeLayer>;
}

interface CrossFadingFaceProps {
  segments: readonly Segment[];
  spec: StyleSpec;
  scale: number;
  isSpinning: boolean;
}

/** When the layout changes, the old face stays mounted above the new one and fades out. */
export function CrossFadingFace({
  segments,
  spec,
  scale,
  isSpinning,
}: CrossFadingFaceProps): ReactNode {
  const { animation } = useTheme();
  const [current, setCurrent] = useState<FaceVersion>({ id: 0, segments });
  const [outgoing, setOutgoing] = useState<FaceVersion | null>(null);

  if (segments !== current.segments) {
    const isSameLayout = getLayoutKey(segments) === getLayoutKey(current.segments);
    setCurrent({ id: isSameLayout ? current.id : current.id + 1, segments });
    if (!isSameLayout) setOutgoing(current);
  }

  useEffect(() => {
    // Unmounting is a React commit, so the transparent face stays until the spin has ended.
    if (!outgoing || isSpinning) return;
    const timer = setTimeout(() => setOutgoing(null), 2 * animation.slowMs);
    return () => clearTimeout(timer);
  }, [animation, isSpinning, outgoing]);

  return (outgoing ? [current, outgoing] : [current]).map((version) => (
    <FaceLayer key={version.id} isOutgoing={version === outgoing}>
      <WheelFace segments={version.segments} spec={spec} scale={scale} />
    </FaceLayer>
  ));
}
