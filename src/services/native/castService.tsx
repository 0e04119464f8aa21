import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExternalDisplayModule, ExternalDisplayView } from '../../../modules/external-display';
import type { CastService, DisplayViewProps, ExternalDisplay } from '../CastService';

function DisplayView({ display, children }: DisplayViewProps): ReactNode {
  return (
    <ExternalDisplayView style={styles.host}>
      <View collapsable={false} style={[styles.content, display]}>
        {children}
      </View>
    </ExternalDisplayView>
  );
}

/** Returns `null` for an empty size, which a display can report while it connects. */
function readDisplay(): ExternalDisplay | null {
  const size = ExternalDisplayModule.getDisplaySize();
  return size && size.width > 0 && size.height > 0 ? size : null;
}

/** Creates the service. Its native listener lasts as long as the JavaScript runtime. */
export function createCastService(): CastService {
  const listeners = new Set<() => void>();
  let display: ExternalDisplay | null = null;

  function refreshDisplay(): void {
    const nextDisplay = readDisplay();
    if (nextDisplay?.width === display?.width && nextDisplay?.height === display?.height) return;
    display = nextDisplay;
    listeners.forEach((listener) => listener());
  }

  ExternalDisplayModule.addListener('onExternalDisplayChange', refreshDisplay);
  refreshDisplay();

  return {
    getDisplay: () => display,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    DisplayView,
  };
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 0, height: 0 },
  content: { position: 'absolute', top: 0, left: 0 },
});
