import * as v from 'valibot';

import { idSchema, syncRecordSchema, timestampSchema } from '../records';
import { MINUTE_MS } from '../time';
import { emptySchema, type Endpoint } from './endpoint';

export const MAX_PUSH_RECORD_COUNT = 1000;
export const PULL_PAGE_SIZE = 2000;
/** The server refuses an `updatedAt` further ahead of its own clock than this. */
export const MAX_CLOCK_SKEW_MS = MINUTE_MS;

export const syncVersionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Lists the logs that the caller may read. A log is all the records of one `ownerId`. */
export const listLogsEndpoint = {
  method: 'GET',
  path: '/sync/logs',
  access: 'parent',
  request: emptySchema,
  response: v.object({
    serverTime: timestampSchema,
    restoreGeneration: idSchema,
    logs: v.array(v.object({ ownerId: idSchema, syncVersion: syncVersionSchema })),
  }),
} satisfies Endpoint;

const syncCursorSchema = v.object({
  ownerId: idSchema,
  restoreGeneration: idSchema,
  syncVersion: syncVersionSchema,
});
export type SyncCursor = v.InferOutput<typeof syncCursorSchema>;

const recordPageSchema = v.object({
  records: v.array(syncRecordSchema),
  syncVersion: syncVersionSchema,
  hasMore: v.boolean(),
});
export type RecordPage = v.InferOutput<typeof recordPageSchema>;

const pushResultSchema = v.variant('status', [
  v.object({ status: v.literal('accepted') }),
  /** The stored `record` wins over the pushed one, or equals it. */
  v.object({ status: v.literal('superseded'), record: syncRecordSchema }),
  /** `updatedAt` is too far ahead of `serverTime`. The client lowers it in its next sync. */
  v.object({ status: v.literal('clock_skew'), serverTime: timestampSchema }),
  v.object({ status: v.literal('rejected'), reason: v.string() }),
]);
export type PushResult = v.InferOutput<typeof pushResultSchema>;

export const pushEndpoint = {
  method: 'POST',
  path: '/sync/push',
  access: 'parent',
  request: v.object({
    ownerId: idSchema,
    // Records are validated one at a time, so that an invalid one does not block the others.
    records: v.pipe(
      v.custom<unknown[]>(Array.isArray, 'Expected an array'),
      v.maxLength(MAX_PUSH_RECORD_COUNT, `Expected at most ${MAX_PUSH_RECORD_COUNT} records`),
    ),
    /** Asks for `page`, the response to a pull from this cursor after the push. */
    cursor: v.optional(syncCursorSchema),
  }),
  /** `results[index]` answers `records[index]`. */
  response: v.object({ results: v.array(pushResultSchema), page: v.optional(recordPageSchema) }),
} satisfies Endpoint;

/** Answers 409 `restore_generation_changed` to a cursor from before a restore. */
export const pullEndpoint = {
  method: 'POST',
  path: '/sync/pull',
  access: 'parent',
  request: syncCursorSchema,
  response: recordPageSchema,
} satisfies Endpoint;
