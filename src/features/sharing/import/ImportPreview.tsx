import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Button, COMPACT_FONT_SCALE, Pill, Section, Text } from '../../../components';
import { useActions, useStores } from '../../../data';
import { computeSegments, getInitialRotation, type SegmentSource } from '../../../domain/segments';
import type { SharePayload } from '../../../domain/sharePayload';
import { formatCount } from '../../../domain/text';
import { getImportName } from '../../../domain/wheelChanges';
import type { WheelStyle } from '../../../domain/wheelContent';
import { createStylesHook, useTheme } from '../../../theme';
import { useRunAction } from '../../errors';
import { WHEEL_STYLE_NAMES, WheelView } from '../../wheel';
import { createSegmentSource } from '../createSegmentSource';
import { FigureLayout } from '../FigureLayout';
import { useExclusiveTask } from '../useExclusiveTask';
import { Note } from './Note';
import { PreviewOptions } from './PreviewOptions';

function WheelPicture({
  source,
  wheelStyle,
  size,
}: {
  source: SegmentSource;
  wheelStyle: WheelStyle;
  size: number;
}): ReactNode {
  const segments = useMemo(() => computeSegments(source), [source]);
  const rotation = useSharedValue(getInitialRotation(segments));
  return <WheelView size={size} segments={segments} wheelStyle={wheelStyle} rotation={rotation} />;
}

function RulePills({ payload }: { payload: SharePayload }): ReactNode {
  const styles = useStyles();
  const themeName = useTheme().name;
  const { oddsMode, hiddenOdds, removeWinners, style, speed, durationSec } = payload;
  return (
    <View style={styles.pills}>
      <Pill
        tone="accent"
        icon="scale-balance"
        label={oddsMode === 'fair' ? 'Fair odds' : 'Weighted odds'}
      />
      {hiddenOdds && <Pill tone="accent" icon="eye-off-outline" label="Odds hidden" />}
      {removeWinners && <Pill tone="accent" icon="account-minus-outline" label="Removes winners" />}
      <Pill icon="palette-outline" label={`${themeName} · ${WHEEL_STYLE_NAMES[style]}`} />
      <Pill icon="timer-outline" label={`${durationSec.toLocaleString()} s · speed ${speed}`} />
    </View>
  );
}

interface ImportPreviewProps {
  payload: SharePayload;
  onAdded(wheelId: string): void;
}

export function ImportPreview({ payload, onAdded }: ImportPreviewProps): ReactNode {
  const styles = useStyles();
  const actions = useActions();
  const runAction = useRunAction();
  const [isAdding, runExclusive] = useExclusiveTask();
  const source = useMemo(() => createSegmentSource(payload), [payload]);
  const { data } = useStores();
  // Read once: the name would gain its suffix on screen as soon as this wheel is stored.
  const name = useMemo(
    () => getImportName(payload.name, Object.values(data.getState().wheels)),
    [payload.name, data],
  );

  async function addWheel(): Promise<void> {
    onAdded((await actions.importWheel(payload)).id);
  }

  return (
    <FigureLayout
      heightFraction={0.42}
      renderFigure={(size) => (
        <WheelPicture source={source} wheelStyle={payload.style} size={size} />
      )}
      footer={
        <Button
          variant="primary"
          size="large"
          icon="plus"
          label="Add wheel"
          isBusy={isAdding}
          onPress={() => runExclusive(() => runAction(addWheel))}
        />
      }
    >
      <View style={styles.summary}>
        <Text role="heading" variant="title" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {name}
        </Text>
        <RulePills payload={payload} />
        <Note icon="restore" text="Win counts start at zero, with no history." />
      </View>
      <Section title={formatCount(payload.options.length, 'option')}>
        <PreviewOptions {...source} />
      </Section>
    </FigureLayout>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  summary: { gap: 10, marginBottom: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs + 2 },
}));
