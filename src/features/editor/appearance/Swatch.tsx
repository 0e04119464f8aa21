import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, isIconName } from '../../../components';
import { applyAlpha, createStylesHook, getLabelColor } from '../../../theme';

const ICON_FRACTION = 0.56;

interface SwatchProps {
  color: string;
  icon: string | null;
  size?: number;
}

/** A square of `color`, with `icon` in a contrasting color. */
export function Swatch({ color, icon, size = 36 }: SwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: color }]}>
      {isIconName(icon) && (
        <Icon name={icon} size={Math.round(size * ICON_FRACTION)} color={getLabelColor(color)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    // Keeps a swatch visible on a surface of its own color.
    borderWidth: 1,
    borderColor: applyAlpha(colors.text, 0.16),
  },
}));
