import { HOUR_MS } from '@baby-tracker/domain';
import { pressButton, pressControl, renderApp } from '@baby-tracker/test/screens/render-app';
import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildGrowth,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';

const BABY_ON_DAY_3 = { birthDate: '2027-01-06', birthWeightKg: 3.4 };

async function chooseStoolColor(name: string | RegExp) {
  await pressButton('Diaper');
  await pressButton('Add a color or note');
  await pressControl('radio', name);
}

test('the intake card shows the last 24 hours beside the guide for the day of life', async () => {
  await renderApp({
    baby: BABY_ON_DAY_3,
    contents: [
      buildFeed({ occurredAt: TEST_NOW - 25 * HOUR_MS }),
      buildFeed({ occurredAt: TEST_NOW - 23 * HOUR_MS }),
      buildBottle(),
      buildDiaper({ kind: 'wet' }),
      buildDiaper({ kind: 'both' }),
    ],
  });

  expect(screen.getByLabelText('Feeds: 2. Guide: 8–12')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wet: 2. Guide: 5+')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dirty: 1. Guide: 3+')).toBeOnTheScreen();
});

test('the wet count reads 0 when only dirty diapers were logged', async () => {
  await renderApp({ baby: BABY_ON_DAY_3, contents: [buildDiaper({ kind: 'dirty' })] });

  expect(screen.getByLabelText('Wet: 0. Guide: 5+')).toBeOnTheScreen();
});

test('a count reads "Not recorded" once its last entry is 24 hours old', async () => {
  const app = await renderApp({
    baby: BABY_ON_DAY_3,
    contents: [buildDiaper({ occurredAt: TEST_NOW - 23 * HOUR_MS })],
  });

  await app.advanceClock(HOUR_MS);

  expect(await screen.findByLabelText(/^Wet: Not recorded/)).toBeOnTheScreen();
});

test('the intake card shows the change from birth weight', async () => {
  await renderApp({ baby: BABY_ON_DAY_3, contents: [buildGrowth({ weightKg: 3.23 })] });

  expect(screen.getByLabelText('5% below birth weight, 3.23 kg on Jan 8')).toBeOnTheScreen();
});

test('the intake card leaves out diapers when they are not tracked', async () => {
  await renderApp({ baby: BABY_ON_DAY_3 });
  await pressButton('Settings');
  await pressButton(/^What you track/);

  await pressControl('switch', /^Diaper/);
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getAllByLabelText(/Guide: /)).toEqual([screen.getByLabelText(/^Feeds: /)]);
});

test('the intake card comes before the totals of the day in the first two weeks', async () => {
  await renderApp({ baby: BABY_ON_DAY_3, contents: [buildFeed()] });

  const [firstTitle] = screen.getAllByText(/^Diapers$|getting enough/);

  expect(firstTitle).toHaveTextContent('Is Mia getting enough?');
});

test('the intake card disappears when the baby turns six weeks old', async () => {
  const app = await renderApp({ baby: { birthDate: '2026-11-28' } });
  expect(screen.getByText(/day 42 of life$/)).toBeOnTheScreen();

  await app.advanceClock(10 * HOUR_MS);

  expect(screen.queryByText('Is Mia getting enough?')).toBeNull();
});

test('the warning signs for the parent open from Today without a subscription', async () => {
  await renderApp({ baby: BABY_ON_DAY_3 });
  await pressButton('Warning signs');

  await pressControl('radio', 'You');

  expect(screen.getByText('Thoughts of harming yourself or your baby')).toBeOnTheScreen();
});

test.each(['Red', /^Pale/, 'Black'])(
  'the stool color %s at six weeks advises a call',
  async (name) => {
    await renderApp();

    await chooseStoolColor(name);

    expect(screen.getByText(/^Call your baby’s doctor/)).toBeOnTheScreen();
  },
);

test('black stool on day 3 shows no advice', async () => {
  await renderApp({ baby: BABY_ON_DAY_3 });

  await chooseStoolColor('Black');

  expect(screen.queryByText(/^Call your baby’s doctor/)).toBeNull();
});
