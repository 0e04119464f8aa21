import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../../components';
import type { Wheel } from '../../../domain/wheel';
import { FONT_FAMILIES } from '../../../theme';
import { useSpinView } from '../useSpinView';
import { useStartSpin } from '../useStartSpin';

interface SpinButtonProps {
  wheel: Wheel;
  fontSize: number;
  style?: StyleProp<ViewStyle>;
}

export function SpinButton({ wheel, fontSize, style }: SpinButtonProps): ReactNode {
  const { canSpin } = useSpinView(wheel);
  const startSpin = useStartSpin();
  return (
    <Button
      testID="spin-button"
      variant="primary"
      label="Spin"
      disabled={!canSpin}
      onPress={() => startSpin(0)}
      style={style}
      labelProps={{
        allowFontScaling: false,
        style: {
          fontFamily: FONT_FAMILIES.extraBold,
          fontSize,
          lineHeight: fontSize * 1.25,
          letterSpacing: fontSize * 0.16,
          textTransform: 'uppercase',
        },
      }}
    />
  );
}
