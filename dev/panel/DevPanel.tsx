import { useState, type ReactNode } from 'react';
import { Dimensions, Pressable, View } from 'react-native';

import { BottomSheet, Chip, ListGroup, ListRow, Section, SwitchRow } from '../../src/components';
import { useActions } from '../../src/data';
import { useRunAction } from '../../src/features/errors';
import { createStylesHook } from '../../src/theme';
import type { FakeCastService } from '../cast/createFakeCastService';
import type { FaultyStorage } from '../createFaultyStorage';
import { SAMPLE_WHEELS } from '../sampleWheels';
import type { FakeShareService } from '../share/createFakeShareService';

type ShareFault = Parameters<FakeShareService['setFault']>[0];

const SHARE_FAULTS: readonly { label: string; fault: ShareFault }[] = [
  { label: 'Working', fault: null },
  { label: 'Timeout', fault: 'timeout' },
  { label: 'Unreachable', fault: 'unreachable' },
  { label: '404', fault: 'notFound' },
  { label: '500', fault: 'serverError' },
];

interface DevPanelProps {
  storage: FaultyStorage;
  share: FakeShareService;
  cast: FakeCastService;
}

/** A handle on the screen's edge that opens controls for the stand-ins. */
export function DevPanel({ storage, share, cast }: DevPanelProps): ReactNode {
  const styles = useStyles();
  const actions = useActions();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const [areWritesFailing, setAreWritesFailing] = useState(false);
  const [shareFault, setShareFault] = useState<ShareFault>(null);
  const [throwsOnRender, setThrowsOnRender] = useState(false);
  if (throwsOnRender) throw new Error('Injected render error');

  function closeAndRun(command: () => unknown): void {
    setIsOpen(false);
    command();
  }

  async function loadSampleWheels(): Promise<void> {
    for (const wheel of SAMPLE_WHEELS) await actions.createWheel(wheel);
  }

  return (
    <>
      <Pressable
        testID="dev-panel-handle"
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.handle} />
      </Pressable>
      <BottomSheet visible={isOpen} title="Developer panel" onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            icon="download"
            label="Load sample wheels"
            onPress={() => closeAndRun(() => runAction(loadSampleWheels))}
          />
          <ListRow
            icon="television"
            label="Connect display"
            onPress={() => closeAndRun(() => cast.connect())}
          />
          <ListRow
            icon="monitor-screenshot"
            label="Connect window-sized display"
            onPress={() => closeAndRun(() => cast.connect(Dimensions.get('window')))}
          />
          <ListRow
            icon="television-off"
            label="Disconnect display"
            onPress={() => closeAndRun(cast.disconnect)}
          />
        </ListGroup>
        <Section title="Faults">
          <ListGroup>
            <SwitchRow
              icon="content-save-off"
              label="Fail storage writes"
              value={areWritesFailing}
              onChange={(isFailing) => {
                storage.setWritesFailing(isFailing);
                setAreWritesFailing(isFailing);
              }}
            />
            <ListRow
              icon="bug"
              label="Throw a render error"
              onPress={() => setThrowsOnRender(true)}
            />
          </ListGroup>
        </Section>
        <Section title="Share service">
          <View role="radiogroup" aria-label="Share service" style={styles.chips}>
            {SHARE_FAULTS.map(({ label, fault }) => (
              <Chip
                key={label}
                label={label}
                isSelected={fault === shareFault}
                onPress={() => {
                  share.setFault(fault);
                  setShareFault(fault);
                }}
              />
            ))}
          </View>
        </Section>
      </BottomSheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  target: {
    position: 'absolute',
    top: '18%',
    end: 0,
    width: 16,
    height: 48,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handle: {
    width: 4,
    height: 32,
    marginEnd: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
    opacity: 0.5,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
