import type { SharePayload } from '../domain/sharePayload';

/** Exchanges a wheel for a short code. Both methods reject with `ShareServiceError`. */
export interface ShareService {
  /** The link to a published wheel is `${origin}/w/${code}`. */
  readonly origin: string;
  /** Uploads `payload` and resolves with a new short code. */
  publish(payload: SharePayload): Promise<string>;
  /** Resolves with the JSON value stored under `code`. The caller validates it. */
  fetch(code: string): Promise<unknown>;
}

/** `refused` is any response other than success and `notFound`, including a malformed one. */
export type ShareFailureReason = 'timeout' | 'unreachable' | 'notFound' | 'refused';

export class ShareServiceError extends Error {
  override readonly name = 'ShareServiceError';
  readonly reason: ShareFailureReason;

  constructor(reason: ShareFailureReason, options?: ErrorOptions) {
    super(`Share service request failed with reason "${reason}"`, options);
    this.reason = reason;
  }
}
