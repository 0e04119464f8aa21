export { CastHelpSheet } from './cast/CastHelpSheet';
export { CastRemote } from './cast/CastRemote';
export { ExternalDisplayHost } from './cast/ExternalDisplayHost';
export { useDisplayDisconnect, useExternalDisplay } from './cast/useExternalDisplay';
export { Presenter } from './Presenter';
