import { useEffect, useState } from 'react';

import { useActions } from '../../../data';
import { isLinkReusable } from '../../../domain/shareLink';
import type { SharePayload } from '../../../domain/sharePayload';
import type { ShareLink, Wheel } from '../../../domain/wheel';
import { useServices } from '../../../services/Services';
import type { ShareService } from '../../../services/ShareService';
import { useRunAction } from '../../errors';
import { useExclusiveTask } from '../useExclusiveTask';

interface ShareLinkState {
  link: ShareLink | null;
  /** True until the wheel's stored link has been compared with `payload`. */
  isChecking: boolean;
  isPublishing: boolean;
  hasFailed: boolean;
  createLink(): void;
}

export function useShareLink(
  share: ShareService,
  wheel: Wheel,
  payload: SharePayload,
): ShareLinkState {
  const { crypto } = useServices();
  const actions = useActions();
  const runAction = useRunAction();
  const [isPublishing, runExclusive] = useExclusiveTask();
  const [hasFailed, setHasFailed] = useState(false);
  const [payloadHash, setPayloadHash] = useState<string | null>(null);
  const [openedAtMs] = useState(Date.now);
  // A new link is shown even if storing it fails.
  const [createdLink, setCreatedLink] = useState<ShareLink | null>(null);

  useEffect(() => {
    // A code is valid only on the origin that issued it.
    void crypto.hashText(share.origin + JSON.stringify(payload)).then(setPayloadHash);
  }, [crypto, share.origin, payload]);

  async function publishPayload(): Promise<void> {
    if (payloadHash === null) return;
    setHasFailed(false);
    const code = await share.publish(payload).catch(() => null);
    if (code === null) return setHasFailed(true);
    const link = { code, wheelId: wheel.id, createdAt: new Date().toISOString(), payloadHash };
    setCreatedLink(link);
    await runAction(() => actions.saveShareLink(link));
  }

  const link = createdLink ?? wheel.shareLink;
  return {
    link:
      link && payloadHash !== null && isLinkReusable(link, payloadHash, openedAtMs) ? link : null,
    isChecking: payloadHash === null,
    isPublishing,
    hasFailed,
    createLink: () => void runExclusive(publishPayload),
  };
}
