import { DAY_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '@baby-tracker/test/screens/render-app';
import {
  buildBottle,
  buildDiaper,
  buildFeed,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { fireEvent, screen } from '@testing-library/react-native';

async function openHistory(options) {
  const app = await renderApp({
    contents: [buildFeed(), buildBottle(), buildDiaper({ occurredAt: TEST_NOW - 3 * DAY_MS })],
    ...options,
  });
  await pressControl('tab', 'History');
  return app;
}

test('the total of a day counts breastfeeds and bottles as feeds', async () => {
  await openHistory();

  expect(screen.getByText(/^2 feeds · /)).toBeOnTheScreen();
});

test('a filter shows one type', async () => {
  await openHistory();

  await pressControl('radio', 'Bottles');

  expect(screen.getAllByRole('button', { name: /PM$/ })).toEqual([
    screen.getByRole('button', { name: /^Bottle · 90 ml/ }),
  ]);
});

test('jumping to a date starts the list on that date', async () => {
  await openHistory();

  await pressButton('Jump to a date');
  await fillField('Date', '2027-01-05');

  expect(screen.getAllByRole('button', { name: /PM$/ })).toEqual([
    screen.getByRole('button', { name: /^Wet diaper/ }),
  ]);
});

test('times follow the 24-hour clock of an English phone', async () => {
  await openHistory({ region: { uses24HourClock: true } });

  expect(screen.getByRole('button', { name: 'Wet diaper, 14:41' })).toBeOnTheScreen();
});

test('a screen reader deletes an entry without the swipe', async () => {
  const { server } = await openHistory();

  await runAndFlush(() =>
    fireEvent(screen.getByRole('button', { name: /^Wet diaper/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    }),
  );
  await pressButton('Delete');

  expect(server.listRecords('diaper')).toEqual([]);
});
