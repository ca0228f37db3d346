import { DAY_MS, HOUR_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { addTwin, createParent } from '../e2e/support/accounts';
import { test } from '../e2e/support/fixtures';
import { buildMedicine, buildSolids, TEST_NOW } from '../support/build-entries';

async function openFromMore(phone, label) {
  await phone.relaunchApp();
  await phone.tapButton('More');
  await phone.tapButton(new RegExp(`^${label},`));
  await phone.getByRole('heading', label).waitFor();
}

test('care forms without entries', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('More');
  await captureScreen(phone, 'more', 'empty');

  await phone.tapButton(/^Medicine,/);
  await phone.tapButton('Save medicine');
  await captureScreen(phone, 'medicine', 'first-error');

  await openFromMore(phone, 'Solids');
  await phone.tapButton('Save solids');
  await captureScreen(phone, 'solids', 'first-error');

  await openFromMore(phone, 'Note');
  await captureScreen(phone, 'note', 'empty');

  await phone.fillField(
    'Your note',
    'First real smile this morning, right after the bath. Ask at the two-month visit about the dry patch behind her left ear.',
  );
  await captureScreen(phone, 'note', 'long-text');
});

test('care forms with recent entries', async ({ server, openPhone }) => {
  const account = await createParent(server, {
    sampleDayCount: 44,
    contents: [
      buildMedicine({ occurredAt: TEST_NOW - 6 * HOUR_MS }),
      buildMedicine({
        occurredAt: TEST_NOW - 20 * HOUR_MS,
        name: 'Saline nose drops, preservative-free',
        dose: '',
      }),
      ...['Banana', 'Avocado', 'Oat porridge with pear', 'Sweet potato'].map((food) =>
        buildSolids({ occurredAt: TEST_NOW - DAY_MS, food }),
      ),
    ],
  });
  await addTwin(server, account);
  const phone = await openPhone({ account });
  await phone.tapButton(/^Switch baby/);
  await phone.chooseOption(/^Mia/);
  await phone.tapButton('More');
  await phone.getButton(/^Medicine, 6h ago/).waitFor();
  await captureScreen(phone, 'more', 'full');

  await openFromMore(phone, 'Medicine');
  await captureScreen(phone, 'medicine', 'recent');

  await phone.tapButton('Another medicine or dose');
  await phone.fillField('Medicine or vitamin', 'Vitamin D');
  await captureScreen(phone, 'medicine', 'form');

  await openFromMore(phone, 'Solids');
  await phone.tapButton('Avocado');
  await captureScreen(phone, 'solids', 'recent');
});

test('temperature', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await openFromMore(phone, 'Temperature');
  await captureScreen(phone, 'temperature', 'empty');

  await phone.fillField('Reading (°C)', '101');
  await phone.tapButton('Save temperature');
  await captureScreen(phone, 'temperature', 'over-limit');

  await phone.fillField('Reading (°C)', '38.2');
  await captureScreen(phone, 'temperature', 'fever', phone.getText('Call a doctor now'));

  await phone.tapButton('Save temperature');
  await phone.getButton('I understand').waitFor();
  await captureScreen(phone, 'temperature', 'fever-saved');
});

test('bottles only, without entries', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server) });
  await phone.tapButton('More');
  await phone.tapButton('Choose what you track');
  await phone.getByRole('switch', 'Breastfeed').click();
  await phone.getByRole('switch', 'Pump').click();
  await phone.tapButton('Back');
  await phone.getText('First bottle').waitFor();
  await captureScreen(phone, 'today', 'bottles-only-empty');
});

test('hidden types', async ({ server, openPhone }) => {
  const phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
  await phone.tapButton('More');
  await phone.tapButton('Choose what you track');
  await phone.getByRole('switch', 'Breastfeed').click();
  await captureScreen(phone, 'tracking', 'default');

  await phone.tapButton('Back');
  await captureScreen(phone, 'today', 'without-breastfeeding');

  await phone.tapButton('More');
  await phone.tapButton('Choose what you track');
  await phone.getByRole('switch', 'Pump').click();
  await phone.tapButton('Back');
  await phone.getButton('Log a bottle').waitFor();
  await captureScreen(phone, 'today', 'bottles-only');
});
