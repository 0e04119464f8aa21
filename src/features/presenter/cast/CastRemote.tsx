import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Header, IconButton, ListGroup, ListRow } from '../../../components';
import { LockCountdown } from '../../lock';
import {
  StageScreen,
  useSpinView,
  useWheelCommands,
  WinnerCard,
  type SpinStageProps,
} from '../../spin';
import { RemoteDial } from './RemoteDial';
import { computeRemoteLayout } from './remoteLayout';
import { RemoteStatus } from './RemoteStatus';

/** Replaces the Spin screen while a display shows the wheel. */
export function CastRemote({ wheel, onBack, onOpen, onShowCastHelp }: SpinStageProps): ReactNode {
  const { phase, revealedPlan } = useSpinView(wheel);
  const commands = useWheelCommands(wheel, onOpen);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = [
    commands.edit,
    commands.history,
    commands.share,
    commands.lock,
    commands.explain,
    { label: 'Show on a TV', icon: 'cast' as const, onPress: onShowCastHelp },
  ];

  return (
    <StageScreen computeLayout={computeRemoteLayout}>
      {({ header, wheel: dial, controls }) => (
        <>
          <View style={[styles.header, header]}>
            <Header
              title={wheel.name}
              subtitle="Showing on external display"
              onBack={onBack}
              action={
                <IconButton
                  icon="dots-horizontal"
                  label="More"
                  disabled={phase === 'spinning'}
                  onPress={() => setIsMenuOpen(true)}
                />
              }
            />
            <View style={styles.countdown}>
              <LockCountdown wheel={wheel} />
            </View>
          </View>
          <RemoteDial wheel={wheel} frame={dial} />
          <View style={[styles.controls, controls]}>
            {revealedPlan ? (
              <WinnerCard wheel={wheel} plan={revealedPlan} width={controls.width} />
            ) : (
              <RemoteStatus wheel={wheel} commands={commands} />
            )}
          </View>
          <BottomSheet visible={isMenuOpen} title={wheel.name} onClose={() => setIsMenuOpen(false)}>
            <ListGroup>
              {menuItems.map(({ label, icon, onPress }) => (
                <ListRow
                  key={label}
                  label={label}
                  icon={icon}
                  onPress={() => {
                    setIsMenuOpen(false);
                    onPress();
                  }}
                />
              ))}
            </ListGroup>
          </BottomSheet>
        </>
      )}
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute' },
  countdown: { alignItems: 'center' },
  controls: { position: 'absolute', justifyContent: 'flex-end' },
});
