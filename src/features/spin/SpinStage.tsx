import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  Header,
  IconButton,
  Text,
  Touchable,
  useWindowLayout,
} from '../../components';
import type { Wheel } from '../../domain/wheel';
import { formatCount } from '../../domain/text';
import { LockCountdown } from '../lock';
import { FlickableWheel } from './components/ActiveWheel';
import { Readout } from './components/Readout';
import { SpinControls } from './components/SpinControls';
import { StageScreen } from './components/StageScreen';
import { WinnerCard } from './components/WinnerCard';
import { EMPTY_POOL_MESSAGE } from './pool/describePool';
import { computeSpinLayout } from './spinLayout';
import { useSpinSegments } from './useSpinSegments';
import { useSpinView } from './useSpinView';
import { useWheelCommands, type WheelCommands, type WheelDestination } from './useWheelCommands';

const ODDS_CAPTIONS = { fair: 'Fair · equal chances', weighted: 'Weighted odds' };

function describeWheel({ hiddenOdds, oddsMode, options, locked }: Wheel): string {
  const caption = hiddenOdds ? formatCount(options.length, 'option') : ODDS_CAPTIONS[oddsMode];
  return locked ? `${caption} · Locked` : caption;
}

/** What the readout shows while the wheel rests. */
function RestMessage({ wheel, commands }: { wheel: Wheel; commands: WheelCommands }): ReactNode {
  const { phase, isPoolEmpty } = useSpinView(wheel);
  // The readout of a short window has no room for a second line.
  const { isShort } = useWindowLayout();
  if (phase !== 'idle') return null;
  if (isPoolEmpty) {
    return (
      <Touchable onPress={commands.reset.onPress} style={styles.centered}>
        <Text
          variant="bodyStrong"
          tone="accent"
          centered
          maxFontSizeMultiplier={isShort ? 1 : COMPACT_FONT_SCALE}
        >
          {EMPTY_POOL_MESSAGE}
        </Text>
      </Touchable>
    );
  }
  if (wheel.lockExpiresAt !== null) return <LockCountdown wheel={wheel} />;
  return (
    <Text tone="muted" centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      Tap Spin or flick the wheel
    </Text>
  );
}

export interface SpinStageProps {
  wheel: Wheel;
  onBack(): void;
  onOpen(destination: WheelDestination): void;
  onShowCastHelp(): void;
}

export function SpinStage({ wheel, onBack, onOpen, onShowCastHelp }: SpinStageProps): ReactNode {
  const { revealedPlan } = useSpinView(wheel);
  const segments = useSpinSegments(wheel);
  const commands = useWheelCommands(wheel, onOpen);

  return (
    <StageScreen computeLayout={computeSpinLayout} confettiKey={revealedPlan?.drawId}>
      {(layout) => (
        <>
          <View style={[styles.part, layout.wheel]}>
            <FlickableWheel
              wheel={wheel}
              size={layout.wheel.width}
              pointerSide={layout.pointerSide}
            />
          </View>
          <View style={[styles.part, layout.header]}>
            <Header
              title={wheel.name}
              subtitle={describeWheel(wheel)}
              onBack={onBack}
              action={<IconButton {...commands.edit} />}
            />
          </View>
          <View style={[styles.part, layout.readout]}>
            <Readout
              segments={segments}
              width={layout.readout.width}
              height={layout.readout.height}
              maxFontSize={layout.readout.height * 0.66}
            >
              <RestMessage wheel={wheel} commands={commands} />
            </Readout>
          </View>
          <View style={[styles.part, styles.controls, layout.controls]}>
            {revealedPlan ? (
              <WinnerCard wheel={wheel} plan={revealedPlan} width={layout.controls.width} />
            ) : (
              <SpinControls
                wheel={wheel}
                commands={commands}
                isCompact={layout.isCompact}
                onShowCastHelp={onShowCastHelp}
              />
            )}
          </View>
        </>
      )}
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  controls: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
});
