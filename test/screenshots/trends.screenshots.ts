import { DAY_MS, HOUR_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { buildDiaper, buildFeed, buildPumpSession, TEST_NOW } from '../support/build-entries';

test('trends of a week', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.getButton(/^Diapers:/).waitFor();
  await phone.openTab('Trends');
  const pumpingChart = phone.getByRole('slider', /^Pumping chart/);
  await pumpingChart.waitFor();
  await captureScreen(phone, 'trends', 'week');

  await phone.tapButton(/^Growth, /);
  await phone.getByRole('slider', /^Weight chart/).waitFor();
  await phone.tapButton('Back');
  await pumpingChart.click();
  await captureScreen(phone, 'trends', 'touched-day');
  await captureScreen(phone, 'trends', 'week-feeds', phone.getByRole('slider', /^Feeds chart/));
  await captureScreen(phone, 'trends', 'week-end', phone.getButton(/^Growth, /));

  await phone.tapButton('Daily figures: Pumping');
  await captureScreen(phone, 'trends', 'daily-figures');
});

test('trends of a month', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 64 }) });
  await phone.getButton(/^Diapers:/).waitFor();
  await phone.openTab('Trends');
  await phone.chooseOption('30 days');
  await phone.getText('Pump sessions').waitFor();
  await captureScreen(phone, 'trends', 'month');
  await captureScreen(phone, 'trends', 'month-rhythm', phone.getByRole('slider', /^Daily rhythm/));
  await captureScreen(phone, 'trends', 'month-diapers', phone.getByRole('slider', /^Diapers/));
});

test('trends without entries', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.openTab('Trends');
  await phone.getButton('Log an entry').waitFor();
  await captureScreen(phone, 'trends', 'empty');
});

test('trends on the first day', async ({ server, openPhone }) => {
  const contents = [
    buildFeed({ occurredAt: TEST_NOW - 4 * HOUR_MS }),
    buildFeed({ occurredAt: TEST_NOW - HOUR_MS }),
    buildDiaper(),
  ];
  const phone = await openPhone({ account: await createParent(server, { contents }) });
  await phone.openTab('Trends');
  await phone.getText('Daily rhythm').waitFor();
  await captureScreen(phone, 'trends', 'one-day');
});

test('trends with gaps, in ounces, for a twin with a long name', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    baby: { units: 'imperial', name: 'Maximiliana Josephine Wilhelmina Rosalyn' },
    contents: [
      buildPumpSession({ occurredAt: TEST_NOW - 5 * DAY_MS, leftMl: 70, rightMl: 50 }),
      buildPumpSession({ occurredAt: TEST_NOW - 4 * DAY_MS, totalMl: null, volumeMissing: true }),
      buildPumpSession({ occurredAt: TEST_NOW - 2 * DAY_MS, totalMl: 160 }),
      buildPumpSession({ occurredAt: TEST_NOW - DAY_MS, totalMl: null, volumeMissing: true }),
      buildPumpSession({ occurredAt: TEST_NOW - DAY_MS, totalMl: 90 }),
    ],
  });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.openTab('Trends');
  await phone.getByRole('slider', /^Pumping chart/).waitFor();
  await captureScreen(phone, 'trends', 'gaps');
});
