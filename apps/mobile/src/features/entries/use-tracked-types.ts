import { ENTRY_TYPES, type EntryType } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { LocalValue } from '../../database/local-value';
import { useLocalValue } from '../account/use-local-value';

/** The hidden types are stored, so that a type added by an update starts visible. */
export const HIDDEN_ENTRY_TYPES: LocalValue<EntryType[]> = {
  key: 'hiddenEntryTypes',
  schema: v.array(v.picklist(ENTRY_TYPES)),
  defaultValue: [],
};

/** Returns the entry types that are not hidden on this phone, in the order of `ENTRY_TYPES`. */
export function useTrackedTypes(): EntryType[] {
  const [hiddenTypes] = useLocalValue(HIDDEN_ENTRY_TYPES);
  return ENTRY_TYPES.filter((type) => !hiddenTypes.includes(type));
}
