import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DisplayViewProps } from '../../src/services/CastService';

const OVERLAY_WIDTH = 168;

/**
 * A picture-in-picture TV. A window at least as large as `display` shows it unscaled at the top
 * left corner instead, for screenshots.
 */
export function SimulatedDisplayView({ display, children }: DisplayViewProps): ReactNode {
  const windowSize = useWindowDimensions();
  const fitsWindow = windowSize.width >= display.width && windowSize.height >= display.height;
  const scale = fitsWindow ? 1 : OVERLAY_WIDTH / display.width;
  const scaledSize = { width: display.width * scale, height: display.height * scale };

  return (
    <View style={[styles.overlay, fitsWindow ? styles.unscaled : styles.framed]}>
      <View style={[styles.viewport, scaledSize]}>
        <View
          testID="external-display"
          style={[styles.content, display, { transform: [{ scale }] }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', zIndex: 1000, pointerEvents: 'none' },
  unscaled: { top: 0, left: 0 },
  framed: {
    top: 104,
    right: 8,
    padding: 4,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: '#5A5D70',
    backgroundColor: '#000000',
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.5)',
  },
  viewport: { overflow: 'hidden', backgroundColor: '#000000' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
