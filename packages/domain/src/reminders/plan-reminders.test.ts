import {
  buildBaby,
  buildBottle,
  buildFeed,
  buildMedicine,
  buildPumpSession,
  TEST_NOW,
  TEST_REGION,
} from '@baby-tracker/test/support/build-entries';
import { buildRecord, TEST_BABY_ID, TWIN_BABY_ID } from '@baby-tracker/test/support/build-record';
import { buildFeedTimer, buildTimer } from '@baby-tracker/test/support/build-timers';
import { describe, expect, test } from 'vitest';

import { createFormatter } from '../format';
import { HOUR_MS } from '../time';
import { describeReminderStatus, formatReminderInterval } from './describe-reminder';
import { listPlannedNotifications, planReminders } from './plan-reminders';
import { describeSubject, listReminderSubjects } from './reminder-subjects';

const OWNER_ID = 'owner';
const FORMATTER = createFormatter(TEST_REGION, 'metric');
const MIA = buildRecord(OWNER_ID, buildBaby());
const LEO = buildRecord(OWNER_ID, buildBaby({ name: 'Leo' }), { id: TWIN_BABY_ID });
const FEED_REMINDER = { subject: { type: 'feed', babyId: TEST_BABY_ID }, intervalHours: 3 };
const PUMP_REMINDER = { subject: { type: 'pump_session', babyId: null }, intervalHours: 2.5 };
const MEDICINE_REMINDER = {
  subject: { type: 'medicine', babyId: TEST_BABY_ID, medicineName: 'Vitamin D' },
  intervalHours: 24,
};

/** A content belongs to Mia unless it has a `babyId`. */
function buildRecords({ babies = [MIA, LEO], entries = [], timers = [], hiddenTypes = [] }) {
  const wrapContent = (content) => buildRecord(OWNER_ID, content, content);
  return {
    babies,
    entries: entries.map(wrapContent),
    timers: timers.map(wrapContent),
    hiddenTypes,
  };
}

function planReminder(reminder, contents) {
  return planReminders([reminder], buildRecords(contents), FORMATTER)[0];
}

describe('planReminders', () => {
  test('counts a feed reminder from the start of the last feed', () => {
    const { notification } = planReminder(FEED_REMINDER, { entries: [buildFeed()] });

    expect(notification).toMatchObject({
      fireTime: TEST_NOW + 3 * HOUR_MS,
      title: 'Mia’s next feed',
      target: { entryType: 'feed', babyId: TEST_BABY_ID },
    });
  });

  test('targets the bottle form when the last feed was a bottle', () => {
    const entries = [buildBottle(), buildFeed({ occurredAt: TEST_NOW - HOUR_MS })];

    expect(planReminder(FEED_REMINDER, { entries }).notification.target.entryType).toBe('bottle');
  });

  test('ignores the feeds of another baby', () => {
    const entries = [{ ...buildFeed(), babyId: TWIN_BABY_ID }];

    expect(planReminder(FEED_REMINDER, { entries }).status).toBe('no_entry');
  });

  test('counts a medicine from its own last dose, whatever the case of its name', () => {
    const entries = [
      buildMedicine({ name: 'Iron' }),
      buildMedicine({ name: 'vitamin d', occurredAt: TEST_NOW - HOUR_MS }),
    ];

    const { notification } = planReminder(MEDICINE_REMINDER, { entries });

    expect(notification.fireTime).toBe(TEST_NOW + 23 * HOUR_MS);
  });

  test('dates the last entry as seen from the time of delivery', () => {
    const { notification } = planReminder(MEDICINE_REMINDER, { entries: [buildMedicine()] });

    expect(notification.body).toMatch(/^Last dose logged: Yesterday, 2:41\sPM/);
  });

  test('gives a pump reminder no baby', () => {
    const { notification } = planReminder(PUMP_REMINDER, { entries: [buildPumpSession()] });

    expect(notification.target).toStrictEqual({ entryType: 'pump_session' });
  });

  test.each([
    ['running feed', FEED_REMINDER, buildFeedTimer()],
    ['paused feed', FEED_REMINDER, buildFeedTimer({ segmentStartedAt: null })],
    ['pump', PUMP_REMINDER, buildTimer('pump_timer')],
  ])('plans no notification during a %s timer', (_name, reminder, timer) => {
    const contents = { entries: [buildFeed(), buildPumpSession()], timers: [timer] };

    expect(planReminder(reminder, contents).status).toBe('timer_running');
  });

  test('ignores the timers of another baby or activity', () => {
    const timers = [{ ...buildFeedTimer(), babyId: TWIN_BABY_ID }, buildTimer('sleep_timer')];

    expect(planReminder(FEED_REMINDER, { entries: [buildFeed()], timers }).status).toBe('planned');
  });

  test('leaves out the reminder of a missing baby', () => {
    expect(planReminder(FEED_REMINDER, { babies: [LEO], entries: [buildFeed()] })).toBeUndefined();
  });

  test.each([
    [['feed', 'bottle'], FEED_REMINDER],
    [['pump_session'], PUMP_REMINDER],
    [['medicine'], MEDICINE_REMINDER],
  ])('leaves out the reminder of the hidden types %j', (hiddenTypes, reminder) => {
    expect(planReminder(reminder, { hiddenTypes })).toBeUndefined();
  });

  test('targets the bottle form once breastfeeding is hidden', () => {
    const contents = { entries: [buildFeed()], hiddenTypes: ['feed'] };

    expect(planReminder(FEED_REMINDER, contents).notification.target.entryType).toBe('bottle');
  });

  test('leaves out the pump reminder when no baby is left', () => {
    expect(
      planReminder(PUMP_REMINDER, { babies: [], entries: [buildPumpSession()] }),
    ).toBeUndefined();
  });
});

test('listPlannedNotifications puts the earliest first', () => {
  const records = buildRecords({ entries: [buildFeed(), buildPumpSession()] });
  const plan = planReminders([MEDICINE_REMINDER, FEED_REMINDER, PUMP_REMINDER], records, FORMATTER);

  const titles = listPlannedNotifications(plan).map(({ title }) => title);

  expect(titles).toEqual(['Your next pump', 'Mia’s next feed']);
});

test('listReminderSubjects lists each recent or reminded medicine once', () => {
  const records = buildRecords({
    entries: [buildMedicine({ name: 'Iron' }), buildMedicine({ name: 'Iron' })],
  });

  const subjects = listReminderSubjects([MEDICINE_REMINDER, FEED_REMINDER], records);

  expect(subjects.map((subject) => describeSubject(subject, records.babies))).toEqual([
    'Mia’s next feed',
    'Leo’s next feed',
    'Your next pump',
    'Iron for Mia',
    'Vitamin D for Mia',
  ]);
});

test.each([
  ['2027-01-08T14:00-05:00', /^Next: 5:00\sPM$/],
  ['2027-01-08T22:00-05:00', /^Next: Tomorrow, 1:00\sAM$/],
  ['2027-01-08T09:00-05:00', /^Was due: 12:00\sPM$/],
  // The clocks go forward at 2:00.
  ['2027-03-14T01:00-05:00', /^Next: Mar 14, 5:00\sAM$/],
])('describeReminderStatus after a feed at %s matches %s', (occurredAt, expectedText) => {
  const reminder = planReminder(FEED_REMINDER, { entries: [buildFeed({ occurredAt })] });

  expect(describeReminderStatus(reminder, TEST_NOW, FORMATTER)).toMatch(expectedText);
});

test.each([
  [1, '1 hour'],
  [2.5, '2½ hours'],
  [24, '24 hours'],
])('formatReminderInterval formats %d as "%s"', (intervalHours, expectedText) => {
  expect(formatReminderInterval(intervalHours)).toBe(expectedText);
});
