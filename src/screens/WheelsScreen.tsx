import { useCallback, type ReactNode } from 'react';

import { Screen } from '../components';
import { useDataState } from '../data';
import {
  EmptyLibrary,
  EmptyLibraryBackdrop,
  LibraryHeader,
  NewWheelFooter,
  WheelList,
} from '../features/library';
import type { TabProps } from '../navigation/routes';

export function WheelsScreen({ navigation }: TabProps<'Wheels'>): ReactNode {
  const isEmpty = useDataState(({ wheels }) => Object.keys(wheels).length === 0);
  const openTemplates = (): void => navigation.navigate('Templates');
  const openWheel = useCallback(
    (wheelId: string) => navigation.navigate('Spin', { wheelId }),
    [navigation],
  );
  return (
    <Screen insetsBottom={false} background={isEmpty ? <EmptyLibraryBackdrop /> : undefined}>
      <LibraryHeader onImport={() => navigation.navigate('Import')} onNew={openTemplates} />
      {isEmpty ? (
        <EmptyLibrary onCreated={(wheelId) => navigation.navigate('Editor', { wheelId })} />
      ) : (
        <WheelList onOpen={openWheel} />
      )}
      <NewWheelFooter hasFade={!isEmpty} onNew={openTemplates} />
    </Screen>
  );
}
