import { addDays } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import type { Phone } from '../e2e/support/phone';
import { buildGrowth } from '../support/build-entries';

function buildWeight(date: string, weightKg: number, note = '') {
  return buildGrowth({ date, weightKg, note, occurredAt: `${date}T12:00:00-05:00` });
}

async function openGrowth(phone: Phone) {
  await phone.openTab('Trends');
  await phone.tapButton(/^Growth, /);
  await phone.getButton('Add measurement').waitFor();
}

const PARENTS_BY_STATE = {
  'first-days': {
    baby: { birthDate: '2027-01-02', birthWeightKg: 3.4, sex: 'female', units: 'imperial' },
    contents: [buildWeight('2027-01-05', 3.15), buildWeight('2027-01-08', 3.24)],
  },
  'corrected-age': {
    baby: { birthDate: '2026-10-16', dueDate: '2026-12-11', birthWeightKg: 1.8, sex: 'male' },
    contents: [buildWeight('2026-11-20', 2.6), buildWeight('2027-01-08', 4.37)],
  },
  'one-point-no-sex': {
    contents: [
      buildWeight('2027-01-06', 4.62, 'Weighed at the clinic just after a long feed. '.repeat(6)),
    ],
  },
  'three-years': {
    baby: { birthDate: '2024-01-10', birthWeightKg: 3.3, sex: 'female' },
    contents: Array.from({ length: 36 }, (_, index) =>
      buildWeight(
        addDays('2024-01-10', 30 * (index + 1)),
        Number((2.6 + 1.85 * Math.sqrt(index + 1)).toFixed(2)),
      ),
    ),
  },
};

for (const [state, parent] of Object.entries(PARENTS_BY_STATE)) {
  test(`growth: ${state}`, async ({ server, openPhone }) => {
    const phone = await openPhone({ account: await createParent(server, parent) });
    await openGrowth(phone);
    await phone.getByRole('slider', /^Weight chart/).waitFor();
    await captureScreen(phone, 'growth', state);
  });
}

test('growth at six weeks', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await openGrowth(phone);
  await phone.getButton(/Jan 6$/).waitFor();
  for (const indicator of ['Weight', 'Height', 'Head']) {
    await phone.chooseOption(indicator);
    await captureScreen(phone, 'growth', indicator.toLowerCase());
  }

  await phone.tapButton(/Jan 6$/);
  await phone.getButton('Save measurement').waitFor();
  await captureScreen(phone, 'growth-form', 'edit');
});

test('growth without measurements, in pounds', async ({ server, openPhone }) => {
  const phone = await openPhone({
    account: await createParent(server, { baby: { units: 'imperial' } }),
  });
  await openGrowth(phone);
  await phone.getText('No weight yet.').waitFor();
  await captureScreen(phone, 'growth', 'empty');

  await phone.tapButton('Add measurement');
  await phone.getButton('Save measurement').waitFor();
  await captureScreen(phone, 'growth-form', 'imperial');

  await phone.fillField('Weight (lb)', '80');
  await phone.fillField('Height (in)', '2');
  await phone.tapButton('Save measurement');
  await phone.getByRole('alert').first().waitFor();
  await captureScreen(phone, 'growth-form', 'error');
});
