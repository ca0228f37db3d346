import type { Formatter } from '../format';
import { getLocalDate } from '../time';
import { isEntitlementActive, type Entitlement } from './entitlement';

/** "Not subscribed", "Renews Feb 7, 2027", "Ends Feb 7, 2027" or "Ended Jan 2, 2027". */
export function describeEntitlement(
  entitlement: Entitlement,
  now: number,
  { formatDate, timeZone }: Formatter,
): string {
  const { isActive, expiresAt, willRenew } = entitlement;
  if (expiresAt === null) {
    return 'Not subscribed';
  }
  const expiryDate = formatDate(getLocalDate(expiresAt, timeZone));
  if (isEntitlementActive(entitlement, now)) {
    return willRenew ? `Renews ${expiryDate}` : `Ends ${expiryDate}`;
  }
  // Only a cached entitlement is still marked active after `expiresAt`. It may have been renewed.
  if (isActive && willRenew) {
    return `Was due to renew ${expiryDate}`;
  }
  // A refund ends a subscription before `expiresAt`.
  return expiresAt > now ? 'No longer active' : `Ended ${expiryDate}`;
}
