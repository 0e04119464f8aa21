import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { SwitchTrack, type SwitchProps } from './Switch';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** The current value, shown before the chevron. */
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A pressable row of a ListGroup. */
export function ListRow({
  label,
  description,
  icon,
  value,
  isDestructive = false,
  accessory,
  ...props
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      {...props}
      style={styles.row}
    >
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} color={isDestructive ? colors.danger : colors.accent} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={isDestructive ? 'danger' : 'default'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {accessory ?? <Icon name="chevron-right" color={colors.textMuted} />}
    </Touchable>
  );
}

type SwitchRowProps = SwitchProps & Pick<ListRowProps, 'description' | 'icon'>;

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<SwitchTrack value={value} />}
    />
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Surface style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  group: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.accentSoft,
  },
  destructiveTile: { backgroundColor: colors.dangerSoft },
  texts: { flex: 1 },
  value: { flexShrink: 1 },
}));
