import type { ReactNode } from 'react';

import { Header, Screen } from '../components';
import { TemplateGallery } from '../features/library';
import type { StackProps, StackRoutes } from '../navigation/routes';

export function TemplatesScreen({ navigation }: StackProps<'Templates'>): ReactNode {
  function openEditor(params: StackRoutes['Editor']): void {
    // A second tap, or a slow save, can arrive after this screen has left.
    if (navigation.isFocused()) navigation.replace('Editor', params);
  }

  return (
    <Screen insetsBottom={false}>
      <Header title="New wheel" onBack={navigation.goBack} />
      <TemplateGallery
        onCreated={(wheelId) => openEditor({ wheelId })}
        onStartBlank={() => openEditor(undefined)}
      />
    </Screen>
  );
}
