export type ActionErrorCode =
  | 'storageFailed'
  | 'wheelLocked'
  | 'spinRunning'
  | 'wheelMissing'
  | 'poolEmpty'
  | 'lastOptionEnabled';

/** A refusal or failure that the interface explains to the user. */
export class ActionError extends Error {
  readonly code: ActionErrorCode;

  constructor(code: ActionErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ActionError';
    this.code = code;
  }
}
