import { HOUR_MS, SECOND_MS } from '@baby-tracker/domain';

import { captureScreen } from './capture-screen';
import { createParent } from '../e2e/support/accounts';
import { expect, test } from '../e2e/support/fixtures';

let phone;

test.beforeEach(async ({ server, openPhone }) => {
  phone = await openPhone({ account: await createParent(server, { sampleDayCount: 44 }) });
});

test('breastfeed timer', async () => {
  await phone.tapButton('Breastfeed');
  await phone.getButton(/Suggested side/).waitFor();
  await captureScreen(phone, 'breastfeed', 'ready');

  await phone.tapButton(/^Left,/);
  await phone.advanceClock(592 * SECOND_MS);
  await phone.tapButton('Right, Tap to switch');
  await phone.getButton('Right, Tap to pause').waitFor();
  await phone.advanceClock(284 * SECOND_MS);
  await phone.getText('14:36').waitFor();
  await captureScreen(phone, 'breastfeed', 'running');

  await phone.tapButton('Right, Tap to pause');
  await phone.tapButton(/^Started/);
  await captureScreen(phone, 'breastfeed', 'paused-correcting-start');

  await phone.tapButton('Right, Tap to resume');
  await phone.advanceClock(3 * HOUR_MS);
  await phone.getButton('Stop it').waitFor();
  await captureScreen(phone, 'breastfeed', 'three-hour-prompt');

  await phone.tapButton('Stop it');
  await phone.tapButton('Save feed');
  await captureScreen(phone, 'feed-form', 'over-limit');
});

test('manual feed', async () => {
  await phone.tapButton('Breastfeed');
  await phone.tapButton('Manual');
  await phone.fillField('Left (min)', '12');
  await phone.fillField('Right (min)', '8');
  await captureScreen(phone, 'feed-form', 'manual');

  await phone.tapButton('Close');
  await phone.getButton('Keep editing').waitFor();
  await captureScreen(phone, 'feed-form', 'discard');
});

test('bottle', async () => {
  await phone.tapButton('Bottle');
  await phone.getButton('Save bottle').waitFor();
  await captureScreen(phone, 'bottle', 'default');

  await phone.tapButton('Time: Now');
  await phone.fillField('Amount (ml)', '600');
  await phone.tapButton('Save bottle');
  await captureScreen(phone, 'bottle', 'over-limit');

  await phone.tapButton('15 min ago');
  await phone.fillField('Amount (ml)', '120');
  await phone.fillField(
    'Add a note',
    'Took it slowly from a new bottle, with two long breaks for winding, and fell asleep before the very end.',
  );
  await phone.setDevState('phone', { diskFault: 'full' });
  await phone.tapButton('Save bottle');
  await captureScreen(phone, 'bottle', 'save-failed');
});

test('diaper', async () => {
  await phone.tapButton('Diaper');
  await phone.getText(/streak$/).waitFor();
  await captureScreen(phone, 'diaper', 'default');

  await phone.tapButton('It was earlier');
  await captureScreen(phone, 'diaper', 'earlier');

  await phone.tapButton('15 min ago');
  await phone.chooseOption('Wet');
  await phone.getButton('Undo').waitFor();
  await captureScreen(phone, 'diaper', 'saved');

  await phone.chooseOption('Dirty');
  await phone.tapButton('Add a color or note');
  await phone.chooseOption('Mustard yellow');
  await captureScreen(phone, 'diaper', 'details');
});

test('history', async () => {
  await phone.openTab('History');
  await phone.getByRole('heading', 'Today').waitFor();
  await captureScreen(phone, 'history', 'full');

  await phone.dragBy(phone.getButton(/^Bottle/).first(), { x: -160, y: 0 });
  await phone.dragBy(phone.getButton(/^Breastfeed/).first(), { x: -160, y: 0 });
  await expect(phone.getButton('Delete')).toHaveCount(1);
  await captureScreen(phone, 'history', 'swiped');

  await phone.tapButton('Delete');
  await captureScreen(phone, 'history', 'delete');

  await phone.tapButton('Cancel');
  await phone.chooseOption('Bottles');
  await phone.tapButton('Jump to a date');
  await phone.fillField('Date', '2026-12-20');
  await phone.tapButton('Jump to a date');
  await captureScreen(phone, 'history', 'filtered-jumped');
});
