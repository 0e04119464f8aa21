import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { HALF_SIZE } from './styleSpecs';

// Every part of the wheel is centered on the hub and then moved by a transform. Nothing uses `left`,
// `right` or a start-aligned flow, all of which a right-to-left language mirrors.
export const layerStyles = StyleSheet.create({
  root: { pointerEvents: 'none' },
  stack: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  centered: { position: 'absolute' },
});

interface SvgLayerProps {
  /** Points per wheel unit. */
  scale: number;
  /** Half the side of the drawn area, in wheel units. */
  extent?: number;
  /** Draws a smaller bitmap and enlarges it by this factor, to save memory on soft gradients. */
  downsampling?: number;
  children: ReactNode;
}

/** A static drawing in wheel units, centered in a parent that has `layerStyles.stack`. */
export function SvgLayer({
  scale,
  extent = HALF_SIZE,
  downsampling = 1,
  children,
}: SvgLayerProps): ReactNode {
  const drawingScale = scale / downsampling;
  // react-native-svg truncates a fractional width on iOS and Android, which would move the center.
  const side = 2 * Math.ceil(extent * drawingScale);
  const span = side / drawingScale;
  return (
    <View
      style={[
        layerStyles.centered,
        { width: side, height: side, transform: [{ scale: downsampling }] },
      ]}
    >
      <Svg width={side} height={side} viewBox={`${-span / 2} ${-span / 2} ${span} ${span}`}>
        {children}
      </Svg>
    </View>
  );
}
