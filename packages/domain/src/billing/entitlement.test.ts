import { expect, test } from 'vitest';

import { isEntitlementActive } from './entitlement';

test('an active entitlement holds before expiresAt', () => {
  expect(isEntitlementActive({ isActive: true, expiresAt: 1000 }, 999)).toBe(true);
});

test('an active entitlement ends at expiresAt', () => {
  expect(isEntitlementActive({ isActive: true, expiresAt: 1000 }, 1000)).toBe(false);
});

test('a revoked entitlement does not hold before expiresAt', () => {
  expect(isEntitlementActive({ isActive: false, expiresAt: 1000 }, 999)).toBe(false);
});
