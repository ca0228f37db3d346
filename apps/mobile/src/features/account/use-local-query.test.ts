import { buildDeleteChange } from '@baby-tracker/domain';
import { buildBottle, buildDiaper } from '@baby-tracker/test/support/build-entries';
import { openTestStore } from '@baby-tracker/test/support/sync-device';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { getLocalQueryKey, invalidateLocalQueries } from './use-local-query';
import { deleteLog } from '../../database/sync-repository';

/** Caches a query of `types`, and returns a function that tells whether a write invalidated it. */
async function cacheQuery(store, types) {
  const queryClient = new QueryClient();
  const queryKey = getLocalQueryKey(['test']);
  await queryClient.prefetchQuery({ queryKey, queryFn: () => null, meta: { types } });
  store.subscribe((topic, changedTypes) =>
    invalidateLocalQueries(queryClient, topic, changedTypes),
  );
  return () => queryClient.getQueryState(queryKey).isInvalidated;
}

test.each([
  [['bottle', 'feed'], true],
  [['diaper'], false],
  [undefined, true],
])(
  'after a bottle is saved, a query of the types %j has isInvalidated %s',
  async (types, expected) => {
    const { store, createRecords } = await openTestStore();
    const isInvalidated = await cacheQuery(store, types);

    await createRecords(buildBottle());

    expect(isInvalidated()).toBe(expected);
  },
);

test('deleting a record invalidates the queries of its type', async () => {
  const { store, createRecords } = await openTestStore();
  const [diaper] = await createRecords(buildDiaper());
  const isInvalidated = await cacheQuery(store, ['diaper']);

  await store.applyChanges([buildDeleteChange(diaper)]);

  expect(isInvalidated()).toBe(true);
});

test('deleting a log invalidates the queries of any type', async () => {
  const { store } = await openTestStore();
  const isInvalidated = await cacheQuery(store, ['growth']);

  await store.runTransaction((writer) => deleteLog(writer, store.accountId));

  expect(isInvalidated()).toBe(true);
});
