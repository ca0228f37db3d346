import { DAY_MS } from '@baby-tracker/domain';
import { getChart, listChartMarks, selectPreviousItem } from '@baby-tracker/test/screens/charts';
import {
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import {
  buildBottle,
  buildDiaper,
  buildFeed,
  buildPumpSession,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';
import { StackedBar } from 'victory-native';

const YESTERDAY = TEST_NOW - DAY_MS;

async function openTrends(options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Trends');
  return app;
}

function listChartNames() {
  return screen.getAllByRole('adjustable').map(({ props }) => props['aria-label']);
}

async function saveBottleFromToday() {
  await pressControl('tab', 'Today');
  await pressButton('Bottle');
  await pressButton('Save bottle');
}

/** Calls `onStatement` with the parameters of each SQL statement that the app runs. */
function observeStatements(sqlite, onStatement) {
  const { openDatabase } = sqlite;
  sqlite.openDatabase = async (fileName) => {
    const connection = await openDatabase(fileName);
    return {
      ...connection,
      runStatement(sql, parameters) {
        onStatement(parameters);
        return connection.runStatement(sql, parameters);
      },
    };
  };
}

test('without entries, Trends says that there is nothing to chart', async () => {
  await openTrends();

  expect(screen.getByText('Nothing to chart yet.')).toBeOnTheScreen();
});

test('only the charts with data are shown', async () => {
  await openTrends({ contents: [buildFeed()] });

  expect(listChartNames()).toEqual([
    'Daily rhythm chart, last 7 days',
    'Feeds chart, last 7 days',
    'Nursing chart, last 7 days',
  ]);
});

test('a chart leads with its average and the change from last week', async () => {
  await openTrends({
    contents: [
      buildPumpSession({ occurredAt: YESTERDAY, totalMl: 140 }),
      buildPumpSession({ occurredAt: TEST_NOW - 3 * DAY_MS, totalMl: 100 }),
      buildPumpSession({ occurredAt: TEST_NOW - 8 * DAY_MS, totalMl: 96 }),
    ],
  });

  expect(screen.getByText('120 ml a day')).toBeOnTheScreen();
  expect(screen.getByText('24 ml more than last week')).toBeOnTheScreen();
});

test('on the first day a chart leads with the figure of today', async () => {
  await openTrends({ contents: [buildDiaper(), buildDiaper()] });

  expect(screen.getByText('2 diapers so far today')).toBeOnTheScreen();
});

test('the 30-day chart has a bar for each day with a session', async () => {
  await openTrends({
    contents: [0, 12, 29, 30].map((daysAgo) =>
      buildPumpSession({ occurredAt: TEST_NOW - daysAgo * DAY_MS }),
    ),
  });

  await pressControl('radio', '30 days');

  const [{ points }] = listChartMarks(/^Pumping chart/, StackedBar);
  expect(points[0].filter(({ yValue }) => yValue > 0).map(({ xValue }) => xValue)).toEqual([
    0, 17, 29,
  ]);
});

test('wet and dirty diapers are separate bars, not one stack', async () => {
  await openTrends({ contents: [buildDiaper({ kind: 'both' })] });

  const stacks = listChartMarks(/^Diapers chart/, StackedBar);

  expect(stacks.map(({ points }) => points.length)).toEqual([1, 1]);
});

test('a pump session from 23:50 to 00:15 counts on the day it started', async () => {
  await openTrends({
    contents: [
      buildPumpSession({
        occurredAt: '2027-01-07T23:50:00-05:00',
        endedAt: Date.parse('2027-01-08T00:15:00-05:00'),
        leftMl: 70,
        rightMl: 50,
      }),
    ],
  });

  await selectPreviousItem(/^Pumping chart/);

  expect(getChart(/^Pumping chart/)).toHaveAccessibilityValue({
    text: 'Yesterday, 120 ml, 1 session · 70 ml left · 50 ml right',
  });
});

test('a day without entries reads "Not recorded"', async () => {
  await openTrends({ contents: [buildPumpSession()] });

  await selectPreviousItem(/^Pumping chart/);

  expect(getChart(/^Pumping chart/)).toHaveAccessibilityValue({ text: 'Yesterday, Not recorded' });
});

test('the daily figures give a day with a missing volume as a lower bound', async () => {
  await openTrends({
    baby: { units: 'imperial' },
    contents: [
      buildPumpSession({ occurredAt: YESTERDAY, totalMl: 118.29 }),
      buildPumpSession({ occurredAt: YESTERDAY, totalMl: null, volumeMissing: true }),
    ],
  });

  await pressButton('Daily figures: Pumping');

  expect(screen.getByText('At least 4 oz')).toBeOnTheScreen();
  expect(screen.getByText('2 sessions · Volume missing')).toBeOnTheScreen();
});

test('the rhythm chart follows the 24-hour clock', async () => {
  await openTrends({
    region: { uses24HourClock: true },
    contents: [buildFeed({ occurredAt: '2027-01-07T15:05:00-05:00' })],
  });

  await selectPreviousItem(/^Daily rhythm chart/);

  expect(screen.getByText('Breast at 15:05')).toBeOnTheScreen();
});

test('a save on another tab does not query the trends', async () => {
  const queryStartTime = Date.parse('2026-12-26T00:00:00-05:00');
  const statements = [];
  await openTrends({
    prepareFakes: (_fakes, { sqlite }) =>
      observeStatements(sqlite, (parameters) => statements.push(parameters)),
  });

  await saveBottleFromToday();

  expect(statements.filter((parameters) => parameters.includes(queryStartTime))).toHaveLength(1);
});

test('a save on another tab shows on returning to Trends', async () => {
  await openTrends({ contents: [buildBottle({ amountMl: 90 })] });
  await saveBottleFromToday();

  await pressControl('tab', 'Trends');

  expect(screen.getByText('180 ml so far today')).toBeOnTheScreen();
});

test('at midnight the finished day enters the average', async () => {
  const app = await openTrends({ contents: [buildPumpSession({ totalMl: 120 })] });

  await app.advanceClock(DAY_MS);
  await flushUpdates();

  expect(screen.getByText('120 ml a day')).toBeOnTheScreen();
});

test('a hidden entry type has no chart', async () => {
  await renderApp({ contents: [buildPumpSession(), buildDiaper()] });
  await pressButton('Settings');
  await pressButton(/^What you track/);
  await pressControl('switch', 'Diaper');
  await pressButton('Back');
  await pressButton('Back');

  await pressControl('tab', 'Trends');

  expect(listChartNames()).toEqual(['Pumping chart, last 7 days']);
});
