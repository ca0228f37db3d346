import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@baby-tracker/domain';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '@baby-tracker/test/screens/render-app';
import {
  buildBottle,
  buildMedicine,
  buildPumpSession,
  buildSleep,
  buildSolids,
  buildTemperature,
  TEST_NOW,
} from '@baby-tracker/test/support/build-entries';
import { buildRecord } from '@baby-tracker/test/support/build-record';
import { screen } from '@testing-library/react-native';

import { ENTRY_KINDS } from '../entries/entry-kinds';

const occurredAt = TEST_NOW - 2 * HOUR_MS;

async function openFromMore(label, options) {
  const app = await renderApp(options);
  await pressButton('More');
  await pressButton(new RegExp(`^${label},`));
  return app;
}

async function hideTypes(labels, options) {
  await renderApp(options);
  await pressButton('More');
  await pressButton('Choose what you track');
  for (const label of labels) {
    await pressControl('switch', label);
  }
  await pressButton('Back');
}

describe('medicine', () => {
  test('a recent medicine is logged in one tap, without its old note', async () => {
    const { server } = await openFromMore('Medicine', {
      contents: [buildMedicine({ occurredAt, note: 'Spat some out' })],
    });

    await pressButton('Log Vitamin D · 1 drop');

    expect(server.listRecords('medicine')).toMatchObject([{ occurredAt }, buildMedicine()]);
  });

  test('a recent medicine says when it was last given and by whom', async () => {
    const profile = { id: randomUUID() };
    const dose = buildRecord(profile.id, buildMedicine({ occurredAt }), {
      createdBy: randomUUID(),
    });

    await openFromMore('Medicine', {
      profile,
      prepareFakes: ({ server }) => server.storeRecord(dose),
    });

    expect(screen.getByText(/^Last given 2h ago by a caregiver/)).toBeOnTheScreen();
  });

  test('typing the name of a recent medicine shows its last dose', async () => {
    await openFromMore('Medicine', { contents: [buildMedicine({ occurredAt })] });
    await pressButton('Another medicine or dose');

    await fillField('Medicine or vitamin', 'vitamin d');

    expect(screen.getByText(/^Last given 2h ago/)).toBeOnTheScreen();
  });

  test('the first medicine is entered in the form', async () => {
    const { server } = await openFromMore('Medicine');

    await fillField('Medicine or vitamin', 'Iron');
    await fillField('Dose given (optional)', '1 ml');
    await pressButton('Save medicine');

    expect(server.listRecords('medicine')).toMatchObject([
      { payload: { name: 'Iron', dose: '1 ml' } },
    ]);
  });
});

describe('temperature', () => {
  test('a reading starts blank', async () => {
    await openFromMore('Temperature', { contents: [buildTemperature({ occurredAt })] });

    expect(screen.getByLabelText('Reading (°C)')).toHaveDisplayValue('');
  });

  test('100.4 °F under 3 months says to call a doctor before it is saved', async () => {
    await openFromMore('Temperature', { baby: { units: 'imperial' } });

    await fillField('Reading (°F)', '100.4');

    expect(screen.getByText('Call a doctor now')).toBeOnTheScreen();
  });

  test('saving 38 °C under 3 months repeats the advice in a dialog', async () => {
    const { server } = await openFromMore('Temperature');
    await fillField('Reading (°C)', '38');

    await pressButton('Save temperature');

    expect(server.listRecords('temperature')).toMatchObject([{ payload: { celsius: 38 } }]);
    expect(screen.getByRole('heading', { name: 'Call a doctor now' })).toBeOnTheScreen();
  });
});

test('a recent food fills in the solids form', async () => {
  const { server } = await openFromMore('Solids', { contents: [buildSolids({ occurredAt })] });

  await pressButton('Banana');
  await pressButton('Save solids');

  expect(server.listRecords('solids')).toMatchObject([{ occurredAt }, buildSolids()]);
});

test('a free note is saved', async () => {
  const { server } = await openFromMore('Note');

  await fillField('Your note', 'First smile');
  await pressButton('Save note');

  expect(server.listRecords('note')).toMatchObject([{ payload: { note: 'First smile' } }]);
});

describe('hidden types', () => {
  test('a hidden type has no quick button and no card', async () => {
    await hideTypes(['Diaper'], { contents: [buildBottle()] });

    expect(screen.queryAllByRole('button', { name: /^Diaper/ })).toEqual([]);
  });

  test('the last tracked type cannot be hidden', async () => {
    await hideTypes(Object.values(ENTRY_KINDS).map(({ label }) => label));

    await pressButton('More');

    expect(screen.getByRole('button', { name: /^Note,/ })).toBeOnTheScreen();
  });

  test('a hidden type leaves More', async () => {
    await hideTypes(['Solids']);

    await pressButton('More');

    expect(screen.queryByRole('button', { name: /^Solids/ })).toBeNull();
  });

  test('History keeps the entries of a hidden type, without its filter', async () => {
    await hideTypes(['Sleep'], { contents: [buildSleep({ occurredAt })] });

    await pressControl('tab', 'History');

    expect(screen.getByRole('button', { name: /^Sleep · 48 min/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Sleep' })).toBeNull();
  });

  test('without breastfeeding, Today leads with pumping and bottles', async () => {
    await hideTypes(['Breastfeed'], { contents: [buildBottle({ occurredAt })] });

    expect(screen.getByRole('button', { name: 'Start pumping' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Last bottle: 90 ml, 2h ago' })).toBeOnTheScreen();
  });

  test('without breastfeeding, the timeline totals the pumped milk', async () => {
    await hideTypes(['Breastfeed'], {
      contents: [buildBottle(), buildPumpSession({ totalMl: 120 })],
    });

    expect(screen.getByText('1 feed · 120 ml pumped')).toBeOnTheScreen();
  });

  test('without breastfeeding and pumping, Today leads with the last bottle', async () => {
    await hideTypes(['Breastfeed', 'Pump'], { contents: [buildBottle({ occurredAt })] });

    expect(screen.getByRole('button', { name: /^Last bottle · .*, 2h ago/ })).toBeOnTheScreen();
  });
});
