import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToast } from '../../../components';
import { useSettings, useSpinState, useWheel } from '../../../data';
import type { Wheel } from '../../../domain/wheel';
import { useServices } from '../../../services/Services';
import { createStylesHook, ThemeProvider } from '../../../theme';
import { KeepAwake } from '../KeepAwake';
import { ExternalIdleView } from './ExternalIdleView';
import { ExternalStage } from './ExternalStage';
import { useDisplayDisconnect, useExternalDisplay } from './useExternalDisplay';

function DisplayOutput({ wheel }: { wheel: Wheel | undefined }): ReactNode {
  const styles = useStyles();
  const { DisplayView } = useServices().cast;
  const display = useExternalDisplay();
  const showToast = useToast();
  useDisplayDisconnect(() =>
    showToast({ icon: 'television-off', message: 'External display disconnected' }),
  );

  if (!display) return null;
  return (
    <DisplayView display={display}>
      <KeepAwake />
      <View style={styles.output}>
        {wheel ? (
          <ExternalStage key={wheel.id} wheel={wheel} display={display} />
        ) : (
          <ExternalIdleView display={display} />
        )}
      </View>
    </DisplayView>
  );
}

/** Shows the saved active wheel on a connected display, whatever the phone is showing. */
export function ExternalDisplayHost(): ReactNode {
  const wheel = useWheel(useSpinState(({ wheelId }) => wheelId));
  const { defaultTheme } = useSettings();
  return (
    <ThemeProvider themeIndex={wheel?.theme ?? defaultTheme}>
      <DisplayOutput wheel={wheel} />
    </ThemeProvider>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  output: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
