import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  BottomSheet,
  ListGroup,
  ListRow,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import { useSettings } from '../../../data';
import type { OddsMode } from '../../../domain/wheelContent';
import { areMaxWinsOverridden } from '../draftPreview';
import type { EditorStore } from '../editorStore';
import { Hint, MAX_WINS_HINT } from '../Hint';
import { formatDuration, formatSpeed } from './spinChoices';
import { SpinSettings } from './SpinSettings';

const ODDS_CHOICES = [
  { value: 'fair', label: 'Fair' },
  { value: 'weighted', label: 'Weighted' },
] as const;

const ODDS_HINTS: Record<OddsMode, string> = {
  fair: 'Every option has the same chance.',
  weighted: "Each option's chance follows its weight.",
};

interface RulesTabProps {
  store: EditorStore;
  isReadOnly: boolean;
}

export function RulesTab({ store, isReadOnly }: RulesTabProps): ReactNode {
  const settings = useSettings();
  const preview = useStore(store, (state) => state.preview);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Section title="Odds">
        <SegmentedControl
          label="Odds"
          choices={ODDS_CHOICES}
          value={preview.oddsMode}
          disabled={isReadOnly}
          onChange={(oddsMode) => store.updateDraft({ oddsMode })}
        />
        <Hint message={ODDS_HINTS[preview.oddsMode]} />
      </Section>
      <Section title="Draw">
        <ListGroup>
          <SwitchRow
            icon="account-check-outline"
            label="Remove winners"
            description="Nobody wins twice."
            value={preview.removeWinners}
            disabled={isReadOnly}
            onChange={(removeWinners) => store.updateDraft({ removeWinners })}
          />
          <SwitchRow
            icon="eye-off-outline"
            label="Hidden odds"
            description="Slices look equal. Weights still count."
            value={preview.hiddenOdds}
            disabled={isReadOnly}
            onChange={(hiddenOdds) => store.updateDraft({ hiddenOdds })}
          />
        </ListGroup>
        {areMaxWinsOverridden(preview) && <Hint message={MAX_WINS_HINT} />}
      </Section>
      <Section title="Spin">
        <ListGroup>
          <ListRow
            icon="speedometer"
            label="Speed"
            value={formatSpeed(preview.speed)}
            disabled={isReadOnly}
            onPress={() => setIsSheetVisible(true)}
          />
          <ListRow
            icon="timer-outline"
            label="Duration"
            value={formatDuration(preview.durationSec)}
            disabled={isReadOnly}
            onPress={() => setIsSheetVisible(true)}
          />
          <SwitchRow
            icon={settings.sound ? 'volume-high' : 'volume-off'}
            label="Sound"
            description={settings.sound ? undefined : 'Off for all wheels in Settings.'}
            value={preview.sound}
            disabled={isReadOnly}
            onChange={(sound) => store.updateDraft({ sound })}
          />
          <SwitchRow
            icon={settings.haptics ? 'vibrate' : 'vibrate-off'}
            label="Haptics"
            description={settings.haptics ? undefined : 'Off for all wheels in Settings.'}
            value={preview.haptics}
            disabled={isReadOnly}
            onChange={(haptics) => store.updateDraft({ haptics })}
          />
        </ListGroup>
      </Section>
      <BottomSheet
        visible={isSheetVisible}
        title="Speed and duration"
        subtitle="Test spins are not recorded."
        onClose={() => setIsSheetVisible(false)}
      >
        <SpinSettings store={store} />
      </BottomSheet>
    </>
  );
}
