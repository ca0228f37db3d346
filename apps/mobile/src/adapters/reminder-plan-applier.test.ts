import { expect, test } from 'vitest';

import { createPlanApplier } from './reminder-plan-applier';

const NOW = 1_000_000;
const FUTURE_NOTIFICATION = { id: 'future', fireTime: NOW + 60_000 };
const DUE_NOTIFICATION = { id: 'due', fireTime: NOW - 60_000 };

function createApplier(initialIds = []) {
  const ids = new Set(initialIds);
  const center = {
    listIds: async () => [...ids],
    scheduleNotification: async ({ id }) => ids.add(id),
    removeNotification: async (id) => ids.delete(id),
  };
  return { ids, applyPlan: createPlanApplier(center, () => NOW) };
}

test('a plan replaces the notifications that it lacks', async () => {
  const { ids, applyPlan } = createApplier(['outdated']);

  await applyPlan([FUTURE_NOTIFICATION]);

  expect([...ids]).toEqual(['future']);
});

test('a due notification stays while it is in the plan', async () => {
  const { ids, applyPlan } = createApplier(['due']);

  await applyPlan([DUE_NOTIFICATION]);

  expect([...ids]).toEqual(['due']);
});

test('a due notification that was dismissed is not delivered again', async () => {
  const { ids, applyPlan } = createApplier();

  await applyPlan([DUE_NOTIFICATION]);

  expect([...ids]).toEqual([]);
});

test('of two overlapping plans, the later one holds', async () => {
  const { ids, applyPlan } = createApplier();

  await Promise.all([applyPlan([FUTURE_NOTIFICATION]), applyPlan([])]);

  expect([...ids]).toEqual([]);
});
