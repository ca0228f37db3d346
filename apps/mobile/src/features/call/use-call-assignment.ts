import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';
import { useLocalValue } from '../account/use-local-value';

const ASSIGNED_CALL_ID: LocalValue<string | null> = {
  key: 'assignedCallId',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

interface CallAssignment {
  assignedCallId: string | null;
  /** Null clears the assignment. Never rejects. */
  assignCall: (callId: string | null) => Promise<unknown>;
}

/**
 * A call is assigned to the phone that requested it, accepted it or took it over. Every phone of
 * the account learns of the call, but no other opens its camera or microphone without a tap.
 */
export function useCallAssignment(): CallAssignment {
  const [assignedCallId, assignCall] = useLocalValue(ASSIGNED_CALL_ID);
  return { assignedCallId, assignCall };
}
