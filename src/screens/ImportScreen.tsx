import type { ReactNode } from 'react';

import { Header, IconButton, Screen } from '../components';
import { ImportPreview, ImportSources, useImport } from '../features/sharing';
import type { StackProps } from '../navigation/routes';
import { ThemeProvider, useTheme } from '../theme';

export function ImportScreen({ navigation, route }: StackProps<'Import'>): ReactNode {
  const appThemeIndex = useTheme().index;
  const session = useImport(route.params);
  const { payload, startOver } = session;

  function openWheel(wheelId: string): void {
    // Unlike popTo, this keeps the screens below, such as an Editor that a link interrupted.
    navigation.replace('Spin', { wheelId });
  }

  return (
    <ThemeProvider themeIndex={payload?.theme ?? appThemeIndex}>
      <Screen>
        <Header
          title="Import"
          onBack={navigation.goBack}
          action={
            payload && (
              <IconButton icon="qrcode-scan" label="Import another wheel" onPress={startOver} />
            )
          }
        />
        {payload ? (
          <ImportPreview payload={payload} onAdded={openWheel} />
        ) : (
          <ImportSources session={session} />
        )}
      </Screen>
    </ThemeProvider>
  );
}
