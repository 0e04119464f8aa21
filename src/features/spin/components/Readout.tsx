import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../../components';
import type { Segment } from '../../../domain/segments';
import { useActiveMotion } from '../SpinProvider';
import { FittedName } from './FittedName';

interface NameStripProps extends Size {
  segments: readonly Segment[];
  maxFontSize: number;
}

const NameStrip = memo(function NameStrip({
  segments,
  width,
  height,
  maxFontSize,
}: NameStripProps): ReactNode {
  return segments.map(({ optionId, name, eligible }) => (
    <View key={optionId} style={[styles.row, { height }]}>
      <FittedName
        name={name}
        box={{ width, height }}
        maxFontSize={maxFontSize}
        tone={eligible ? 'default' : 'muted'}
      />
    </View>
  ));
});

interface ReadoutProps extends NameStripProps {
  /** Shown while the wheel rests. */
  children: ReactNode;
}

/**
 * Shows the name under the pointer while the wheel turns. Every name is laid out once in a strip
 * that shifts behind a window, so a change of name is a transform and not a render.
 */
export function Readout({ children, ...strip }: ReadoutProps): ReactNode {
  const { source, pointerIndex } = useActiveMotion();
  const { width, height } = strip;
  const restStyle = useAnimatedStyle(() => ({ opacity: source.get() === 'none' ? 1 : 0 }));
  const stripStyle = useAnimatedStyle(() => ({
    opacity: source.get() === 'none' ? 0 : 1,
    transform: [{ translateY: -pointerIndex.get() * height }],
  }));
  return (
    <View style={{ width, height }}>
      <Animated.View style={[styles.rest, restStyle]}>{children}</Animated.View>
      <View aria-hidden style={styles.window}>
        <Animated.View testID="readout-strip" style={stripStyle}>
          <NameStrip {...strip} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rest: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  row: { justifyContent: 'center' },
});
