import { expect, test } from 'vitest';

import { getCallPhase } from './call-phase';

test.each([
  ['cancelled', 'parent_left', null, 'none'],
  ['cancelled', 'disconnected', null, 'missed'],
  ['cancelled', 'entitlement_expired', null, 'missed'],
  ['expired', null, null, 'missed'],
  ['ended', 'consultant_left', null, 'missed'],
  ['ended', 'consultant_left', 1000, 'completed'],
  ['ended', 'parent_left', null, 'completed'],
])(
  'status %s with reason %s and connectedAt %s has the phase %s',
  (status, statusReason, connectedAt, expectedPhase) => {
    expect(getCallPhase({ status, statusReason, connectedAt })).toBe(expectedPhase);
  },
);
