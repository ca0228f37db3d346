import { getChart, listChartMarks, selectPreviousItem } from '@baby-tracker/test/screens/charts';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import { buildDiaper, buildGrowth } from '@baby-tracker/test/support/build-entries';
import { screen } from '@testing-library/react-native';
import { Scatter } from 'victory-native';

function buildMeasurement(date, values) {
  return buildGrowth({ date, occurredAt: `${date}T12:00:00-05:00`, ...values });
}

/** Today has its cards only once there is an entry. */
async function openGrowth(options) {
  const app = await renderApp({ contents: [buildDiaper()], ...options });
  await pressButton(/^Growth: /);
  return app;
}

async function saveMeasurement(textsByLabel) {
  await pressButton('Add measurement');
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fillField(label, text);
  }
  await pressButton('Save measurement');
}

describe('the form', () => {
  test('"3,45" on a German keypad is stored as 3.45 kg', async () => {
    const { server } = await openGrowth({ region: { locale: 'de-DE' } });

    await saveMeasurement({ 'Weight (kg)': '3,45' });

    expect(server.listRecords('growth')).toMatchObject([{ payload: { weightKg: 3.45 } }]);
  });

  test('7 lb 8 oz is stored as 3.402 kg and shown again as 7 lb 8 oz', async () => {
    const { server } = await openGrowth({ baby: { units: 'imperial' } });

    await saveMeasurement({ 'Weight (lb)': '7', 'Ounces (oz)': '8' });

    expect(server.listRecords('growth')).toMatchObject([{ payload: { weightKg: 3.402 } }]);
    expect(screen.getByRole('button', { name: /^7 lb 8 oz, / })).toBeOnTheScreen();
  });

  test('a weight logged in New York at 20:00 on 5 January is dated 5 January', async () => {
    const { server } = await openGrowth({
      prepareFakes: ({ phone }) =>
        phone.setState({ frozenTime: Date.parse('2027-01-05T20:00:00-05:00') }),
    });

    await saveMeasurement({ 'Weight (kg)': '4.5' });

    expect(server.listRecords('growth')).toMatchObject([{ payload: { date: '2027-01-05' } }]);
  });

  test('at least one value is required', async () => {
    await openGrowth();

    await saveMeasurement({});

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight, a height or a head size');
  });

  test('entering a height clears the error of an empty form', async () => {
    await openGrowth();
    await saveMeasurement({});

    await fillField('Height (cm)', '55');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a value beyond its limit is refused and kept', async () => {
    await openGrowth();

    await saveMeasurement({ 'Head size (cm)': '374' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a head size up to 60 cm');
    expect(screen.getByLabelText('Head size (cm)')).toHaveDisplayValue('374');
  });

  test('editing only the date of a weight shown in pounds keeps its stored value', async () => {
    const { server } = await openGrowth({
      baby: { units: 'imperial' },
      contents: [buildMeasurement('2027-01-06', { weightKg: 4.62 })],
    });
    await pressButton(/^10 lb 3 oz, /);

    await pressButton(/^Date: /);
    await fillField('Date', '2026-12-20');
    await pressButton('Save measurement');

    expect(server.listRecords('growth')).toMatchObject([
      buildMeasurement('2026-12-20', { weightKg: 4.62 }),
    ]);
  });
});

describe('the chart', () => {
  test('has one point for each weight, in date order', async () => {
    await openGrowth({
      contents: [
        buildMeasurement('2027-01-06', { weightKg: 4.62 }),
        buildMeasurement('2026-12-30', { weightKg: null, heightCm: 54 }),
        buildMeasurement('2026-12-23', { weightKg: 4.12 }),
      ],
    });

    const [{ points }] = listChartMarks(/^Weight chart/, Scatter);

    expect(points.map(({ xValue }) => xValue)).toEqual([28, 42]);
    expect(points[1].y).toBeLessThan(points[0].y);
  });

  test('a screen reader can step to an earlier measurement', async () => {
    await openGrowth({
      contents: [buildMeasurement('2026-12-23', { weightKg: 4.12 }), buildGrowth()],
    });

    await selectPreviousItem(/^Weight chart/);

    expect(getChart(/^Weight chart/)).toHaveAccessibilityValue({ text: '4.12 kg, Dec 23' });
  });

  test('a weight of 5 January from New York is dated 5 January in Tokyo', async () => {
    await openGrowth({
      region: { timeZone: 'Asia/Tokyo' },
      contents: [buildGrowth({ date: '2027-01-05', occurredAt: '2027-01-05T20:00:00-05:00' })],
    });

    expect(getChart(/^Weight chart/)).toHaveAccessibilityValue({ text: '4.62 kg, Jan 5' });
  });

  test('4.37 kg at 12 weeks, for a boy born 8 weeks early, is the 50th percentile by corrected age', async () => {
    await openGrowth({
      baby: { sex: 'male', birthDate: '2026-10-16', dueDate: '2026-12-11' },
      contents: [buildGrowth({ weightKg: 4.37 })],
    });

    expect(screen.getByText('Jan 8 · 50th percentile · corrected age')).toBeOnTheScreen();
  });

  test('in the first 14 days, weight is compared with birth weight', async () => {
    await openGrowth({
      baby: { sex: 'female', birthDate: '2027-01-05', birthWeightKg: 3.4 },
      contents: [buildGrowth({ weightKg: 3.23 })],
    });

    expect(screen.getByText('Jan 8 · 5% below birth weight')).toBeOnTheScreen();
  });

  test('setting the sex from the notice adds the bands', async () => {
    await openGrowth({ contents: [buildGrowth()] });

    await pressButton('Set sex');
    await pressControl('radio', 'Girl');
    await pressButton('Save');

    expect(screen.getByText('Shaded: WHO growth standard for girls')).toBeOnTheScreen();
  });

  test('after two years, a notice explains why there is no percentile', async () => {
    await openGrowth({
      baby: { sex: 'female', birthDate: '2024-06-01' },
      contents: [buildGrowth({ weightKg: 13 })],
    });

    expect(screen.getByText(/^Percentiles cover the first two years/)).toBeOnTheScreen();
  });
});

test('the card on Today names a latest measurement that is not a weight', async () => {
  await renderApp({
    contents: [
      buildMeasurement('2026-12-23'),
      buildMeasurement('2027-01-06', { weightKg: null, headCm: 37.4 }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Growth: 37.4 cm, Head · Jan 6' })).toBeOnTheScreen();
});
