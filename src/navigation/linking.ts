import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export function createLinking(shareOrigin: string | undefined): LinkingOptions<StackRoutes> {
  return {
    prefixes: shareOrigin ? ['spinlight://', shareOrigin] : ['spinlight://'],
    enabled: false,
  };
}
