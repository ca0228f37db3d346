import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { expect, test } from '../e2e/support/fixtures';

test('the intake card, warning signs and stool color advice', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 5 }) });
  await phone.getButton('Warning signs').waitFor();
  await captureScreen(phone, 'intake-card', 'full', phone.getText(/^Guide: 8/));

  await phone.tapButton('Warning signs');
  await phone.getText('Get emergency help now').waitFor();
  await captureScreen(phone, 'warning-signs', 'baby');

  await phone.chooseOption('You');
  await captureScreen(phone, 'warning-signs', 'parent', phone.getText(/^Cracked nipples/));

  await phone.tapButton('Back');
  await phone.tapButton('Diaper');
  await phone.chooseOption('Dirty');
  await phone.tapButton('Add a color or note');
  await phone.chooseOption('Red');
  await expect(phone.getText(/^Red in a diaper/)).toBeInViewport({ ratio: 1 });
  await captureScreen(phone, 'diaper', 'doctor-advice');
});

test('the intake card and the suggestion with a long name and no entries', async ({
  server,
  openPhone,
}) => {
  const baby = { name: 'Maximiliana Josephine Wilhelmina Rosalyn', birthDate: '2027-01-07' };
  const phone = await openPhone({ account: await createParent(server, { baby }) });
  await phone.getButton('Warning signs').waitFor();
  await captureScreen(phone, 'intake-card', 'empty', phone.getButton('Warning signs'));

  await phone.openTab('Articles');
  await captureScreen(phone, 'articles', 'long-name');
});
