import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  Icon,
  Text,
  Touchable,
  useWindowLayout,
  type IconName,
} from '../components';
import { createStylesHook, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const TABS: readonly { name: keyof TabRoutes; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'Wheels', icon: 'ship-wheel', selectedIcon: 'ship-wheel' },
  { name: 'History', icon: 'history', selectedIcon: 'history' },
  { name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLandscape } = useWindowLayout();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isLandscape && styles.inlineTab]}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? selectedIcon : icon}
                  size={22}
                  color={isSelected ? colors.accent : colors.textMuted}
                />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                tone={isSelected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: 560 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
  },
  inlineTab: { flexDirection: 'row', gap: 6 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  selectedIndicator: { backgroundColor: colors.accentSoft },
}));
