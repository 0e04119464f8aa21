import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop, BrandMark, Text, type Size } from '../../../components';
import { Caption } from '../stage/Caption';

const REFERENCE_SIDE = 360;
const FOCUS = { x: 0.5, y: 0.38 };

/** What the audience sees while no wheel is open. */
export function ExternalIdleView({ display }: { display: Size }): ReactNode {
  const scale = Math.min(display.width, display.height) / REFERENCE_SIDE;
  return (
    <>
      <Backdrop focus={FOCUS} />
      <View style={styles.content}>
        <BrandMark size={140 * scale} />
        <Text
          variant="hero"
          allowFontScaling={false}
          style={{ fontSize: 48 * scale, lineHeight: 72 * scale }}
        >
          Spinlight
        </Text>
        <Caption text="Ready to spin" scale={0.8 * scale} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
