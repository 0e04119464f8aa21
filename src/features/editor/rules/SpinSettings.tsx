import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, useWindowLayout } from '../../../components';
import { createStylesHook } from '../../../theme';
import { useTestSpin } from '../../spin';
import type { EditorStore } from '../editorStore';
import { Stage } from '../PreviewStage';
import { NumberPicker } from './NumberPicker';
import { formatDuration, formatSpeed, listDurations, SPEEDS } from './spinChoices';

const STAGE_HEIGHT_FRACTION = 0.28;
const WIDE_STAGE_SIZE = 210;

/** The content of the "Speed and duration" sheet. */
export function SpinSettings({ store }: { store: EditorStore }): ReactNode {
  const styles = useStyles();
  const { isLandscape, isShort } = useWindowLayout();
  const windowHeight = useWindowDimensions().height;
  const preview = useStore(store, (state) => state.preview);
  const initialDuration = useStore(store, ({ initialDraft }) => initialDraft.durationSec);
  const spin = useTestSpin(preview);
  const isWide = isLandscape && isShort;
  return (
    <View style={[styles.settings, isWide && styles.wideSettings]}>
      <View style={isWide ? styles.wideStage : { height: windowHeight * STAGE_HEIGHT_FRACTION }}>
        <Stage preview={preview} spin={spin} />
      </View>
      <View style={[styles.controls, isWide && styles.wideControls]}>
        <View style={styles.pickers}>
          <NumberPicker
            label="Speed"
            choices={SPEEDS}
            value={preview.speed}
            formatChoice={formatSpeed}
            onChange={(speed) => store.updateDraft({ speed })}
          />
          <NumberPicker
            label="Duration"
            choices={listDurations(initialDuration)}
            value={preview.durationSec}
            formatChoice={formatDuration}
            onChange={(durationSec) => store.updateDraft({ durationSec })}
          />
        </View>
        <Button
          variant="primary"
          icon="play"
          label="Test spin"
          disabled={!spin.canSpin}
          onPress={spin.start}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  settings: { gap: spacing.lg },
  wideSettings: { flexDirection: 'row', alignItems: 'center' },
  wideStage: { width: WIDE_STAGE_SIZE, height: WIDE_STAGE_SIZE },
  controls: { gap: spacing.lg },
  wideControls: { flex: 1 },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
