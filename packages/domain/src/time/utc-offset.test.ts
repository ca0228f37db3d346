import { expect, test } from 'vitest';

import { HOUR_MS } from './durations';
import { getUtcOffsetMs } from './utc-offset';

test.each([
  ['UTC', '2027-01-08T00:00Z', 0],
  ['Asia/Kathmandu', '2027-01-08T12:00Z', 5.75],
  ['America/St_Johns', '2027-01-08T12:00Z', -3.5],
  ['Pacific/Kiritimati', '2026-12-31T12:00Z', 14],
  ['America/New_York', '2026-03-08T06:59:59.999Z', -5],
  ['America/New_York', '2026-03-08T07:00Z', -4],
  ['America/Chicago', '2026-11-01T06:59:59.999Z', -5],
  ['America/Chicago', '2026-11-01T07:00Z', -6],
  ['Australia/Lord_Howe', '2026-10-03T15:29:59.999Z', 10.5],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z', 11],
  ['America/Recife', '2000-10-07T12:00Z', -3],
  ['America/Recife', '2000-10-10T12:00Z', -2],
  ['America/Recife', '2000-10-15T12:00Z', -3],
])('the offset of %s at %s is %d hours', (timeZone, time, expectedHours) => {
  expect(getUtcOffsetMs(Date.parse(time), timeZone)).toBe(expectedHours * HOUR_MS);
});

test('an unknown time zone throws a RangeError', () => {
  expect(() => getUtcOffsetMs(0, 'Invalid/Zone')).toThrow(RangeError);
});
