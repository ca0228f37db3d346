import * as v from 'valibot';

import { cleanText } from '../text';
import { isParentRecordType, isRecordType, PAYLOAD_SCHEMAS, type RecordType } from './payloads';
import { syncRecordSchema, type SyncRecord } from './record';

/** These two limits bound the payload fields that this version has no schema for. */
export const MAX_PAYLOAD_DEPTH = 8;
export const MAX_UNKNOWN_FIELDS_LENGTH = 8192;

export type RecordValidation =
  { status: 'valid'; record: SyncRecord } | { status: 'invalid'; reason: string };

export function describeIssue(issue: v.BaseIssue<unknown>, rootName: string): string {
  const path = v.getDotPath(issue);
  // valibot's default messages quote the received value, which can be as long as the request.
  return `${path === null ? rootName : `${rootName}.${path}`}: ${issue.message.slice(0, 200)}`;
}

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return (
    remainingDepth === 0 ||
    Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1))
  );
}

function cleanFields(fields: [string, unknown][]): Record<string, unknown> {
  return Object.fromEntries(fields.map(([key, value]) => [cleanText(key), cleanValue(value)]));
}

function cleanValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return cleanText(value);
  }
  if (Array.isArray(value)) {
    return value.map(cleanValue);
  }
  return typeof value === 'object' && value !== null ? cleanFields(Object.entries(value)) : value;
}

function findBabyIdError(type: RecordType, { id, babyId }: SyncRecord): string | null {
  if (type === 'baby') {
    return babyId === id ? null : 'record.babyId must equal record.id in a baby';
  }
  if (isParentRecordType(type)) {
    return babyId === null ? null : `record.babyId must be null in a ${type}`;
  }
  return babyId === null ? `record.babyId is required in a ${type}` : null;
}

/** Adds the fields of `record.payload` that `knownFields` lacks, so a newer app's data survives. */
function preserveUnknownFields(
  record: SyncRecord,
  knownFields: Record<string, unknown>,
): RecordValidation {
  const unknownKeys = Object.keys(record.payload).filter((key) => !Object.hasOwn(knownFields, key));
  if (unknownKeys.length === 0) {
    // The fields keep their order, so the phone recognizes its own record when it pulls it back.
    record.payload = Object.assign({}, record.payload, knownFields);
    return { status: 'valid', record };
  }
  if (exceedsDepth(record.payload, MAX_PAYLOAD_DEPTH)) {
    return { status: 'invalid', reason: `payload nests deeper than ${MAX_PAYLOAD_DEPTH} levels` };
  }
  const unknownFields = unknownKeys.map((key): [string, unknown] => [key, record.payload[key]]);
  if (JSON.stringify(unknownFields).length > MAX_UNKNOWN_FIELDS_LENGTH) {
    return {
      status: 'invalid',
      reason: `unknown payload fields exceed ${MAX_UNKNOWN_FIELDS_LENGTH} characters of JSON`,
    };
  }
  return {
    status: 'valid',
    record: { ...record, payload: { ...cleanFields(unknownFields), ...knownFields } },
  };
}

/** Validates a record where it enters the server, and returns it with its text cleaned. */
export function validateRecord(input: unknown): RecordValidation {
  const envelope = v.safeParse(syncRecordSchema, input);
  if (!envelope.success) {
    return { status: 'invalid', reason: describeIssue(envelope.issues[0], 'record') };
  }
  const record = envelope.output;
  if (!isRecordType(record.type)) {
    return preserveUnknownFields(record, {});
  }
  const babyIdError = findBabyIdError(record.type, record);
  if (babyIdError !== null) {
    return { status: 'invalid', reason: babyIdError };
  }
  const payload = v.safeParse(PAYLOAD_SCHEMAS[record.type], record.payload);
  if (!payload.success) {
    return { status: 'invalid', reason: describeIssue(payload.issues[0], 'payload') };
  }
  return preserveUnknownFields(record, payload.output);
}
