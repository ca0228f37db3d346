import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { buildBottle, buildMedicine } from '../support/build-entries';

const LONG_NAME = 'Maximiliana Josephine Featherstonehaugh';

test('share', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.tapButton('Share');
  await phone.getByRole('checkbox', /^Sleep/).click();
  await captureScreen(phone, 'share', 'week');

  await phone.chooseOption('30 days');
  await phone.chooseOption('Custom');
  await captureScreen(phone, 'share', 'custom');

  await phone.setDevState('sharing', { lacksMailAccount: true, failsToPrint: true });
  await phone.tapButton('Write e-mail');
  await phone.getButton('PDF summary').waitFor();
  await captureScreen(phone, 'share', 'no-mail-account');

  await phone.tapButton('PDF summary');
  await phone.getText(/^The files couldn’t be made/).waitFor();
  await captureScreen(phone, 'share', 'error');
});

test('share with few entries', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    baby: { name: LONG_NAME },
    contents: [buildBottle(), buildMedicine()],
  });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton('Share');
  await phone.chooseOption('3 days');
  await captureScreen(phone, 'share', 'sparse');

  await phone.getByRole('checkbox', 'Bottles 1').click();
  await captureScreen(phone, 'share', 'medicine-only', phone.getByRole('radio', LONG_NAME));

  await phone.chooseOption('Leo');
  await phone.getText('No entries selected.').waitFor();
  await captureScreen(phone, 'share', 'empty');
});
