import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section, SwitchRow } from '../../components';
import { useActions, useSettings } from '../../data';
import type { Settings } from '../../domain/settings';
import { StorageBanner, useRunAction } from '../errors';
import { AppVersion } from './AppVersion';
import { ClearAllDataRow } from './ClearAllDataRow';
import { ColumnsPage } from './ColumnsPage';
import { ThemeSection } from './ThemeSection';

export function SettingsView({ onOpenFairness }: { onOpenFairness(): void }): ReactNode {
  const actions = useActions();
  const runAction = useRunAction();
  const { defaultTheme, sound, haptics } = useSettings();

  function saveSettings(changes: Partial<Settings>): void {
    void runAction(() => actions.updateSettings(changes));
  }

  return (
    <ColumnsPage
      header={<StorageBanner />}
      firstColumn={
        <ThemeSection
          themeIndex={defaultTheme}
          onSelect={(themeIndex) => saveSettings({ defaultTheme: themeIndex })}
        />
      }
      secondColumn={
        <>
          <Section title="While spinning">
            <ListGroup>
              <SwitchRow
                icon={sound ? 'volume-high' : 'volume-off'}
                label="Sound"
                description={sound ? 'Follows silent mode' : 'Off for every wheel'}
                value={sound}
                onChange={(value) => saveSettings({ sound: value })}
              />
              <SwitchRow
                icon={haptics ? 'vibrate' : 'vibrate-off'}
                label="Haptics"
                description={haptics ? 'Ticks and the win' : 'Off for every wheel'}
                value={haptics}
                onChange={(value) => saveSettings({ haptics: value })}
              />
            </ListGroup>
          </Section>
          <Section title="Fairness">
            <ListGroup>
              <ListRow
                icon="scale-balance"
                label="How the draw works"
                description="Show this to anyone in doubt"
                onPress={onOpenFairness}
              />
            </ListGroup>
          </Section>
          <Section title="Data on this device">
            <ListGroup>
              <ClearAllDataRow />
            </ListGroup>
          </Section>
          <AppVersion />
        </>
      }
    />
  );
}
