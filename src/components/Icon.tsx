import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An imported wheel can name an icon that this version's font lacks. */
export function isIconName(name: string | null): name is IconName {
  return name !== null && Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color, style }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={style}
    />
  );
}
