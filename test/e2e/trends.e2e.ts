import { DAY_MS } from '@baby-tracker/domain';

import { buildPumpSession, TEST_NOW } from '../support/build-entries';
import { createParent } from './support/accounts';
import { expect, test } from './support/fixtures';

test('dragging across a trend chart shows the day under the finger', async ({
  server,
  openPhone,
}) => {
  const contents = [buildPumpSession({ occurredAt: TEST_NOW - DAY_MS, leftMl: 70, rightMl: 50 })];
  const phone = await openPhone({ account: await createParent(server, { contents }) });
  await phone.openTab('Trends');
  const chart = phone.getByRole('slider', 'Pumping chart, last 7 days');
  const columnWidth = (await chart.boundingBox()).width / 7;

  await phone.dragBy(chart, { x: 2 * columnWidth, y: 0 });

  await expect(phone.getText('1 session · 70 ml left · 50 ml right')).toBeVisible();
});

test('Trends opens Growth, and has its charts again on the way back', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    account: await createParent(server, { contents: [buildPumpSession()] }),
  });
  await phone.openTab('Trends');
  const chart = phone.getByRole('slider', 'Pumping chart, last 7 days');
  await chart.waitFor();

  await phone.tapButton(/^Growth, /);
  await phone.getText('No weight yet.').waitFor();
  await phone.tapButton('Back');

  await expect(chart.locator('canvas')).toBeVisible();
});
