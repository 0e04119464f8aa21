import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, isIconName } from '../../../components';
import { applyAlpha, createStylesHook, getLabelColor } from '../../../theme';

/** A square of `color`, with `icon` in a contrasting color. */
export function Swatch({ color, icon }: { color: string; icon: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { backgroundColor: color }]}>
      {isIconName(icon) && <Icon name={icon} color={getLabelColor(color)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    // Keeps a swatch visible on a surface of its own color.
    borderWidth: 1,
    borderColor: applyAlpha(colors.text, 0.16),
  },
}));
