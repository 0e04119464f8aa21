import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { StackRoutes } from './routes';

const APP_PREFIX = 'spinlight://';
const IMPORT_PATH = /^\/?((?:import|part|w)\/.*)$/;

/** Every link leads to Import, which parses it. No other screen has an address. */
export function createLinking(shareOrigin: string | undefined): LinkingOptions<StackRoutes> {
  return {
    prefixes: shareOrigin ? [APP_PREFIX, shareOrigin] : [APP_PREFIX],
    // With Tabs as the initial route, a running app pushes Import instead of resetting its stack,
    // so an open Editor keeps its unsaved changes.
    config: { initialRouteName: 'Tabs', screens: {} },

    // The default drops the launch link if the native module takes over 150 ms to return it.
    getInitialURL: () => Linking.getInitialURL(),

    getStateFromPath(path) {
      const importPath = IMPORT_PATH.exec(path)?.[1];
      if (!importPath) return undefined;
      const params = { input: APP_PREFIX + importPath };
      return { routes: [{ name: 'Tabs' }, { name: 'Import', params }] };
    },

    getPathFromState: () => '/',
  };
}
