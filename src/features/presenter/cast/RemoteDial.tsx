import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Wheel } from '../../../domain/wheel';
import { applyAlpha, createStylesHook } from '../../../theme';
import { SpinButton, type Frame } from '../../spin';

/** The big round Spin button, inside two rings. */
export function RemoteDial({ wheel, frame }: { wheel: Wheel; frame: Frame }): ReactNode {
  const styles = useStyles();
  const getSquare = (fraction: number): { width: number; height: number } => ({
    width: frame.width * fraction,
    height: frame.width * fraction,
  });
  return (
    <View style={[styles.dial, frame]}>
      <View style={[styles.ring, styles.outerRing, getSquare(0.94)]}>
        <View style={[styles.ring, styles.innerRing, getSquare(0.82)]}>
          <SpinButton wheel={wheel} fontSize={frame.width * 0.12} style={getSquare(0.72)} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  dial: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  outerRing: { borderColor: applyAlpha(colors.accent, 0.16) },
  innerRing: {
    borderColor: applyAlpha(colors.accent, 0.45),
    backgroundColor: applyAlpha(colors.accent, 0.08),
  },
}));
