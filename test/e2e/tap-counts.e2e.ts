import { HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';

import { buildBottle, TEST_NOW } from '../support/build-entries';
import { createParent, listServerRecords } from './support/accounts';
import { expect, test } from './support/fixtures';

test('tap count: a timed feed takes 2 taps', async ({ server, openPhone }) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });

  await phone.tapButton('Left');
  await phone.advanceClock(10 * MINUTE_MS);
  await phone.tapButton('Stop');

  await expect.poll(() => listServerRecords(server, account, 'feed')).toHaveLength(1);
});

test('tap count: a diaper takes 2 taps', async ({ server, openPhone }) => {
  const account = await createParent(server);
  const phone = await openPhone({ account });

  await phone.tapButton('Diaper');
  await phone.chooseOption('Wet');

  await expect.poll(() => listServerRecords(server, account, 'diaper')).toHaveLength(1);
});

test('tap count: a bottle like the last one takes 2 taps', async ({ server, openPhone }) => {
  const lastBottle = buildBottle({
    occurredAt: TEST_NOW - 3 * HOUR_MS,
    amountMl: 110,
    content: 'formula',
  });
  const account = await createParent(server, { contents: [lastBottle] });
  const phone = await openPhone({ account });

  await phone.tapButton('Bottle');
  await phone.tapButton('Save bottle');

  const { payload } = lastBottle;
  await expect
    .poll(() => listServerRecords(server, account, 'bottle'))
    .toMatchObject([{ payload }, { payload }]);
});
