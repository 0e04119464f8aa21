import { base32 } from '@scure/base';

import { sharePayloadSchema } from '../../src/domain/sharePayload';
import {
  ShareServiceError,
  type ShareFailureReason,
  type ShareService,
} from '../../src/services/ShareService';

export type ShareFault = 'timeout' | 'notFound' | 'serverError' | 'unreachable';

export interface FakeShareService extends ShareService {
  /** Makes every later call reject at once, until it is called with null. */
  setFault(fault: ShareFault | null): void;
}

const FAILURE_REASONS: Record<ShareFault, Record<'publish' | 'fetch', ShareFailureReason>> = {
  timeout: { publish: 'timeout', fetch: 'timeout' },
  notFound: { publish: 'refused', fetch: 'notFound' },
  serverError: { publish: 'refused', fetch: 'refused' },
  unreachable: { publish: 'unreachable', fetch: 'unreachable' },
};

/** Five bytes encode to eight base32 characters. */
function generateCode(): string {
  return base32.encode(Uint8Array.from({ length: 5 }, () => Math.floor(Math.random() * 256)));
}

/** A `ShareService` that keeps payloads in memory. */
export function createFakeShareService(): FakeShareService {
  const payloadJsonByCode = new Map<string, string>();
  let currentFault: ShareFault | null = null;

  return {
    origin: 'https://spinlight.example',

    async publish(payload) {
      if (currentFault) throw new ShareServiceError(FAILURE_REASONS[currentFault].publish);
      const result = sharePayloadSchema.safeParse(payload);
      if (!result.success) throw new ShareServiceError('refused');
      const code = generateCode();
      payloadJsonByCode.set(code, JSON.stringify(result.data));
      return code;
    },

    async fetch(code) {
      if (currentFault) throw new ShareServiceError(FAILURE_REASONS[currentFault].fetch);
      const payloadJson = payloadJsonByCode.get(code);
      if (payloadJson === undefined) throw new ShareServiceError('notFound');
      return JSON.parse(payloadJson);
    },

    setFault(fault) {
      currentFault = fault;
    },
  };
}
