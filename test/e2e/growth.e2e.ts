import { createParent } from './support/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function addWeight(phone: Phone, date: string, weightText: string) {
  await phone.tapButton('Growth');
  await phone.pickDate('Date', date);
  await phone.fillField('Weight (kg)', weightText);
  await phone.tapButton('Save measurement');
  await phone.getButton('Save measurement').waitFor({ state: 'detached' });
}

test('acceptance 12: two growth entries are two points of the weight chart, in date order', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ account: await createParent(server) });
  await addWeight(phone, '2027-01-06', '4.62');
  await addWeight(phone, '2026-12-23', '4.12');

  await phone.tapButton(/^Growth: 4.62 kg/);

  const chart = phone.getByRole('slider', 'Weight chart, 2 measurements');
  await expect(chart).toHaveAttribute('aria-valuetext', '4.62 kg, Jan 6');
  await chart.click({ position: { x: 4, y: 100 } });
  await expect(chart).toHaveAttribute('aria-valuetext', '4.12 kg, Dec 23');
});
