import { useCallback, type ReactNode } from 'react';

import { Backdrop, Screen } from '../components';
import { useDataState } from '../data';
import { EmptyLibrary, LibraryHeader, NewWheelFooter, WheelList } from '../features/library';
import type { TabProps } from '../navigation/routes';

export function WheelsScreen({ navigation }: TabProps<'Wheels'>): ReactNode {
  const isEmpty = useDataState(({ wheels }) => Object.keys(wheels).length === 0);
  const openTemplates = (): void => navigation.navigate('Templates');
  const openWheel = useCallback(
    (wheelId: string) => navigation.navigate('Spin', { wheelId }),
    [navigation],
  );
  return (
    <Screen insetsBottom={false} background={<Backdrop intensity={isEmpty ? 'stage' : 'subtle'} />}>
      <LibraryHeader onImport={() => navigation.navigate('Import')} onNew={openTemplates} />
      {isEmpty ? (
        <EmptyLibrary onCreated={(wheelId) => navigation.navigate('Editor', { wheelId })} />
      ) : (
        <WheelList onOpen={openWheel} />
      )}
      <NewWheelFooter onNew={openTemplates} />
    </Screen>
  );
}
