import { randomUUID } from 'node:crypto';

import { FAKE_SIGN_IN } from '@baby-tracker/dev/dev-accounts';
import { HOUR_MS, MINUTE_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import { buildBaby, buildBottle } from '@baby-tracker/test/support/build-entries';
import {
  buildRecord,
  TEST_BABY_ID,
  TEST_WRITE_TIME,
} from '@baby-tracker/test/support/build-record';
import { screen } from '@testing-library/react-native';

import { openEntryForm } from '../entries/entry-kinds';

const [leo, ava] = ['Leo', 'Ava'].map((name, index) =>
  buildRecord(FAKE_SIGN_IN.profile.id, buildBaby({ name }), {
    id: randomUUID(),
    createdAt: TEST_WRITE_TIME + index + 1,
  }),
);

/** Mia is the active baby. */
function renderFamily({ siblings = [leo], contents = [] } = {}) {
  return renderApp({
    contents,
    prepareFakes: ({ server }) => siblings.forEach((sibling) => server.storeRecord(sibling)),
  });
}

async function openTandem(options) {
  const app = await renderFamily(options);
  await pressButton('Breastfeed');
  await pressButton('Feed two together');
  return app;
}

async function runTandem(durationMs) {
  const app = await openTandem();
  await pressButton('Start both');
  await app.advanceClock(durationMs);
  return app;
}

/** Returns `[leftSeconds, rightSeconds]` of each saved feed, by baby ID. */
function getSecondsByBabyId(server) {
  return Object.fromEntries(
    server
      .listRecords('feed')
      .map(({ babyId, payload }) => [babyId, [payload.leftSeconds, payload.rightSeconds]]),
  );
}

test('pausing one baby leaves the other running', async () => {
  const app = await runTandem(5 * MINUTE_MS);

  await pressButton('Leo, Right, Tap to pause');
  await app.advanceClock(5 * MINUTE_MS);
  await pressButton('Stop both');

  expect(getSecondsByBabyId(app.server)).toEqual({ [TEST_BABY_ID]: [600, 0], [leo.id]: [0, 300] });
});

test('"Pause both" pauses both timers', async () => {
  await runTandem(MINUTE_MS);

  await pressButton('Pause both');

  expect(screen.getAllByRole('button', { name: /Tap to resume$/ })).toHaveLength(2);
});

test('switching sides continues each feed on the other side', async () => {
  const app = await runTandem(5 * MINUTE_MS);

  await pressButton('Switch sides');
  await app.advanceClock(MINUTE_MS);
  await pressButton('Stop both');

  expect(getSecondsByBabyId(app.server)).toEqual({
    [TEST_BABY_ID]: [300, 60],
    [leo.id]: [60, 300],
  });
});

test('one Undo brings both timers back', async () => {
  const { server } = await runTandem(5 * MINUTE_MS);
  await pressButton('Stop both');

  await pressButton('Undo');

  expect(server.listRecords('feed')).toEqual([]);
  expect(screen.getAllByText('05:00')).toHaveLength(2);
});

test('"Stop both" at 0 seconds saves no feed', async () => {
  const { server } = await runTandem(0);

  await pressButton('Stop both');

  expect([...server.listRecords('feed'), ...server.listRecords('feed_timer')]).toEqual([]);
});

test('"Stop both" saves the feed within the limit and asks about the other', async () => {
  const app = await runTandem(10 * MINUTE_MS);
  await pressButton('Mia, Left, Tap to pause');
  await app.advanceClock(100 * MINUTE_MS);

  await pressButton('Stop both');

  expect(getSecondsByBabyId(app.server)).toEqual({ [TEST_BABY_ID]: [600, 0] });
  expect(screen.getByLabelText('Right (min)')).toHaveDisplayValue('110');
});

test('"Stop both" asks for each real length in turn when both are over 90 minutes', async () => {
  const { server } = await runTandem(110 * MINUTE_MS);

  await pressButton('Stop both');
  for (let formIndex = 0; formIndex < 2; formIndex += 1) {
    await fillField('Left (min)', '10');
    await fillField('Right (min)', '5');
    await pressButton('Save feed');
  }

  expect(getSecondsByBabyId(server)).toEqual({ [TEST_BABY_ID]: [600, 300], [leo.id]: [600, 300] });
});

test('the 3-hour prompt asks about each baby in turn', async () => {
  const { server } = await runTandem(3 * HOUR_MS);

  await pressButton('Keep it running');
  await pressButton('Discard it');

  expect(server.listRecords('feed_timer')).toHaveLength(1);
});

test('with three babies, the chosen pair is started', async () => {
  const { server } = await openTandem({ siblings: [leo, ava] });

  await pressControl('checkbox', 'Leo');
  await pressControl('checkbox', 'Ava');
  await pressButton('Start both');

  const babyIds = server.listRecords('feed_timer').map(({ babyId }) => babyId);
  expect(new Set(babyIds)).toEqual(new Set([leo.id, ava.id]));
});

test('tandem feeding is not offered for one baby', async () => {
  await renderApp();

  await pressButton('Breastfeed');

  expect(screen.queryByRole('button', { name: 'Feed two together' })).toBeNull();
});

test('"Manual" on the other twin’s timer saves for that twin', async () => {
  const { server } = await openTandem();
  await pressButton(/^Leo, .*Open the timer$/);

  await pressButton('Manual');
  await fillField('Left (min)', '12');
  await pressButton('Save feed');

  expect(getSecondsByBabyId(server)).toEqual({ [leo.id]: [720, 0] });
});

test('both sleep timers are started on one screen', async () => {
  const { server } = await renderFamily();
  await pressButton('More');
  await pressButton(/^Sleep/);
  await pressButton('Start sleep');

  await pressControl('radio', 'Leo');
  await pressButton('Start sleep');

  const babyIds = server.listRecords('sleep_timer').map(({ babyId }) => babyId);
  expect(new Set(babyIds)).toEqual(new Set([TEST_BABY_ID, leo.id]));
});

test('History switches to the other baby in one tap', async () => {
  await renderFamily({ contents: [buildBottle()] });
  await pressControl('tab', 'History');

  await pressControl('radio', 'Leo');

  expect(screen.getByText('Everything you log will appear here.')).toBeOnTheScreen();
});

test('an entry can be moved to the other baby', async () => {
  const { server } = await renderFamily({ contents: [buildBottle()] });
  await pressButton(/^Last feed/);

  await pressControl('radio', 'Leo');
  await pressButton('Save bottle');

  expect(server.listRecords('bottle')).toMatchObject([{ babyId: leo.id }]);
});

test.each(['feed', 'bottle', 'diaper', 'sleep', 'medicine', 'temperature', 'solids', 'note'])(
  'the %s form names the baby that it saves for',
  async (type) => {
    await renderFamily();

    await runAndFlush(() => openEntryForm(type));

    expect(screen.getByRole('radio', { name: 'Mia' })).toBeChecked();
  },
);
