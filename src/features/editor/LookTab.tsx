import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ChoiceCard, Section } from '../../components';
import { computeSegments } from '../../domain/segments';
import { WHEEL_STYLES } from '../../domain/wheelContent';
import { convertDraftTheme } from '../../domain/wheelDraft';
import { getTheme } from '../../theme';
import { ThemePicker, WheelTile } from '../themePicker';
import { WHEEL_STYLE_NAMES } from '../wheel';
import type { EditorStore } from './editorStore';

interface LookTabProps {
  store: EditorStore;
  isReadOnly: boolean;
}

export function LookTab({ store, isReadOnly }: LookTabProps): ReactNode {
  const preview = useStore(store, (state) => state.preview);
  const segments = useMemo(() => computeSegments(preview), [preview]);

  function selectTheme(theme: number): void {
    const { draft } = store.getState();
    const oldPalette = getTheme(draft.theme).palette;
    store.updateDraft(convertDraftTheme(draft, theme, oldPalette, getTheme(theme).palette));
  }

  return (
    <>
      <Section title="Style">
        <View role="radiogroup" aria-label="Style" style={styles.row}>
          {WHEEL_STYLES.map((style) => (
            <ChoiceCard
              key={style}
              label={WHEEL_STYLE_NAMES[style]}
              isSelected={style === preview.style}
              disabled={isReadOnly}
              onPress={() => store.updateDraft({ style })}
              style={styles.card}
            >
              <WheelTile themeIndex={preview.theme} wheelStyle={style} segments={segments} />
            </ChoiceCard>
          ))}
        </View>
      </Section>
      <Section title="Theme">
        <ThemePicker
          label="Theme"
          selectedIndex={preview.theme}
          segments={segments}
          wheelStyle={preview.style}
          disabled={isReadOnly}
          onSelect={selectTheme}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { flex: 1 },
});
