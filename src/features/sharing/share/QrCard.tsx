import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { createStylesHook } from '../../../theme';
import { measureModules, QR_BACKGROUND, QR_LEVEL } from './qrGeometry';

interface QrCardProps {
  text: string;
  /** The accessible name. */
  label: string;
  size: number;
}

/** A QR code, black on white in every theme. */
export const QrCard = memo(function QrCard({ text, label, size }: QrCardProps): ReactNode {
  const styles = useStyles();
  const { moduleCount, moduleSize } = measureModules(text, size);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { width: size, height: size }]}
    >
      <QRCode
        value={text}
        size={moduleCount * moduleSize}
        ecl={QR_LEVEL}
        backgroundColor={QR_BACKGROUND}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ radius, shadow }) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: QR_BACKGROUND,
    boxShadow: shadow.accentGlow,
  },
}));
