import { memo, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton, Pill, Text, Touchable } from '../../components';
import { computeSegments } from '../../domain/segments';
import { formatCount } from '../../domain/text';
import type { Wheel } from '../../domain/wheel';
import { createStylesHook, MIN_TOUCH_SIZE } from '../../theme';
import { LockCountdown, useCountdownLabel } from '../lock';
import { WheelTile } from '../themePicker';
import { useCardStyles } from './cardStyles';
import type { OpenWheelMenu } from './useWheelMenu';
import { listWheelStatuses } from './wheelSummary';

const LONG_PRESS_MS = 450;

/** A Pressable skips `onPress` after a long press only if it has an `onLongPress`. */
function suppressPress(): void {}

/** The picture is beside the text in `row`, and above it in `tile` and, shorter, in `banner`. */
export type CardLayout = 'row' | 'tile' | 'banner';

interface WheelCardProps {
  wheel: Wheel;
  lastSpinLabel: string;
  layout: CardLayout;
  onOpen(wheelId: string): void;
  onOpenMenu: OpenWheelMenu;
}

export const WheelCard = memo(function WheelCard({
  wheel,
  lastSpinLabel,
  layout,
  onOpen,
  onOpenMenu,
}: WheelCardProps): ReactNode {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const menuButtonRef = useRef<View>(null);
  const segments = useMemo(() => computeSegments(wheel), [wheel]);
  const isStacked = layout !== 'row';
  const optionCountLabel = formatCount(wheel.options.length, 'option');
  const statuses = listWheelStatuses(wheel);
  const countdownLabel = useCountdownLabel(wheel);
  const labels = [wheel.name, optionCountLabel, lastSpinLabel];
  if (countdownLabel !== null) labels.push(countdownLabel);
  labels.push(...statuses.map(({ label }) => label));

  function openMenu(): void {
    onOpenMenu(wheel, menuButtonRef.current);
  }

  const longPressGesture = Gesture.LongPress()
    .withTestId(`long-press-${wheel.id}`)
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(openMenu);

  return (
    <View style={styles.cell}>
      <GestureDetector gesture={longPressGesture} touchAction="pan-y">
        <Touchable
          aria-label={labels.join(', ')}
          onPress={() => onOpen(wheel.id)}
          onLongPress={suppressPress}
          delayLongPress={LONG_PRESS_MS}
          style={[cardStyles.card, styles.card, !isStacked && styles.rowCard]}
        >
          <View style={[cardStyles.picture, styles[`${layout}Picture`]]}>
            <WheelTile
              themeIndex={wheel.theme}
              segments={segments}
              wheelStyle={wheel.style}
              showsIcons={layout === 'tile'}
            />
          </View>
          <View style={[styles.texts, !isStacked && styles.sideTexts]}>
            <Text variant="heading" numberOfLines={2} style={!isStacked && styles.sideName}>
              {wheel.name}
            </Text>
            <Text variant="caption" tone="muted">
              {optionCountLabel} · {lastSpinLabel}
            </Text>
            {(countdownLabel !== null || statuses.length > 0) && (
              <View style={styles.pills}>
                <LockCountdown wheel={wheel} />
                {statuses.map((status) => (
                  <Pill key={status.label} {...status} />
                ))}
              </View>
            )}
          </View>
        </Touchable>
      </GestureDetector>
      <IconButton
        ref={menuButtonRef}
        icon="dots-horizontal"
        label={`More for ${wheel.name}`}
        variant={isStacked ? 'filled' : 'plain'}
        tone="muted"
        onPress={openMenu}
        style={[styles.menuButton, isStacked && styles.insetMenuButton]}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  cell: { flex: 1 },
  card: { flexGrow: 1 },
  rowCard: { flexDirection: 'row' },
  tilePicture: { aspectRatio: 1.25 },
  bannerPicture: { height: 112 },
  rowPicture: { width: '31%', maxWidth: 112, minHeight: 104 },
  texts: { gap: spacing.xxs, padding: 10 },
  sideTexts: { flex: 1, justifyContent: 'center', paddingStart: 14, paddingEnd: spacing.xs },
  sideName: { marginEnd: MIN_TOUCH_SIZE - spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  menuButton: { position: 'absolute', top: spacing.xxs, end: spacing.xs },
  insetMenuButton: { top: spacing.md, end: spacing.md },
}));
