import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, isIconName, Pill, Text } from '../../components';
import type { Draw } from '../../domain/draw';
import type { DayBoundaries, DrawFormatter } from '../../domain/historyDays';
import type { Option } from '../../domain/wheel';
import { createStylesHook, getLabelColor, useTheme } from '../../theme';

const RETURNED_LABEL = 'Returned';

interface DrawRowProps extends DayBoundaries {
  draw: Draw;
  /** The winning option, unless it or its wheel has been deleted. */
  option: Option | undefined;
  formatter: DrawFormatter;
  todayMs: number;
}

function WinnerBadge({ option }: Pick<DrawRowProps, 'option'>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const iconName = option?.icon ?? null;
  return (
    <View style={[styles.badge, option && { backgroundColor: option.color }]}>
      <Icon
        name={isIconName(iconName) ? iconName : 'star-four-points'}
        size={19}
        color={option ? getLabelColor(option.color) : colors.textMuted}
      />
    </View>
  );
}

/** One draw. The rows of a day join into one card under the day's heading. */
export const DrawRow = memo(function DrawRow({
  draw,
  option,
  isFirstOfDay,
  isLastOfDay,
  formatter,
  todayMs,
}: DrawRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const time = formatter.formatTime(draw.at);
  const isReturned = draw.returnedAt !== null;
  const label = [draw.optionName, draw.wheelName, time, ...(isReturned ? [RETURNED_LABEL] : [])];
  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" variant="overline" tone="muted" style={styles.day}>
          {formatter.formatDay(draw.at, todayMs)}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={label.join(', ')}
        style={[styles.row, isFirstOfDay && styles.firstRow, isLastOfDay && styles.lastRow]}
      >
        <WinnerBadge option={option} />
        <View
          style={[styles.body, isTextLarge && styles.stackedBody, !isLastOfDay && styles.divider]}
        >
          <View style={!isTextLarge && styles.names}>
            <Text variant="bodyStrong" tone={isReturned ? 'muted' : 'default'}>
              {draw.optionName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={isTextLarge ? 2 : 1}>
              {draw.wheelName}
            </Text>
          </View>
          <View style={[styles.details, isTextLarge && styles.stackedDetails]}>
            <Text variant="caption" tone="muted" style={styles.time}>
              {time}
            </Text>
            {isReturned && <Pill icon="undo-variant" label={RETURNED_LABEL} />}
          </View>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  day: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    marginBottom: spacing.xl,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  stackedBody: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  names: { flex: 1 },
  details: { alignItems: 'flex-end', gap: spacing.xxs },
  stackedDetails: { alignItems: 'flex-start' },
  time: { fontVariant: ['tabular-nums'] },
}));
