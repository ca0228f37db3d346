import { getNextSide, type RecordKey, type Side } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';
import { useLocalValue } from '../account/use-local-value';
import { useLatestEntry } from '../entries/use-entries';

export const SUGGESTS_LAST_SIDE: LocalValue<boolean> = {
  key: 'suggestsLastSide',
  schema: v.boolean(),
  defaultValue: false,
};

/** Returns null for "Either side". */
export function useNextSide(baby: RecordKey): Side | null | undefined {
  const [suggestsLastSide] = useLocalValue(SUGGESTS_LAST_SIDE);
  const lastFeed = useLatestEntry(['feed'], baby);
  return lastFeed && getNextSide(lastFeed.payload.lastSide, suggestsLastSide);
}
