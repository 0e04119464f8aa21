import { addYears } from 'date-fns/addYears';
import { differenceInDays } from 'date-fns/differenceInDays';

import type { ShareLink } from './wheel';

/** A link with less time left is replaced, so that it does not expire just after it is sent. */
const MIN_REMAINING_DAYS = 30;

export function getLinkUrl(shareOrigin: string, code: string): string {
  return `${shareOrigin}/w/${code}`;
}

/** The share service deletes a payload one year after its upload. */
export function getLinkExpiry({ createdAt }: ShareLink): Date {
  return addYears(createdAt, 1);
}

export function isLinkReusable(link: ShareLink, payloadHash: string, nowMs: number): boolean {
  const remainingDays = differenceInDays(getLinkExpiry(link), nowMs);
  return link.payloadHash === payloadHash && remainingDays >= MIN_REMAINING_DAYS;
}
