import { expect, test } from 'vitest';

import { createFormatter } from '../format';
import { describeEntitlement } from './describe-entitlement';

const FORMATTER = createFormatter(
  { locale: 'en-US', timeZone: 'UTC', uses24HourClock: false },
  'metric',
);
const PAST = Date.parse('2027-01-02');
const NOW = Date.parse('2027-01-08');
const FUTURE = Date.parse('2027-02-07');

test.each([
  ['Not subscribed', { isActive: false, willRenew: false, expiresAt: null }],
  ['Renews Feb 7, 2027', { isActive: true, willRenew: true, expiresAt: FUTURE }],
  ['Ends Feb 7, 2027', { isActive: true, willRenew: false, expiresAt: FUTURE }],
  ['Was due to renew Jan 2, 2027', { isActive: true, willRenew: true, expiresAt: PAST }],
  ['Ended Jan 2, 2027', { isActive: false, willRenew: false, expiresAt: PAST }],
  ['No longer active', { isActive: false, willRenew: false, expiresAt: FUTURE }],
])('describeEntitlement returns "%s" for %o', (expectedText, entitlement) => {
  expect(describeEntitlement(entitlement, NOW, FORMATTER)).toBe(expectedText);
});
