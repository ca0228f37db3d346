import { ENTRY_TYPES, type EntryType } from '@baby-tracker/domain';

/** The types that have a quick button on Today. */
export const QUICK_TYPES: EntryType[] = ['feed', 'bottle', 'pump_session', 'diaper', 'growth'];

/** The types that open from the More button. */
export const MORE_TYPES: EntryType[] = ENTRY_TYPES.filter((type) => !QUICK_TYPES.includes(type));
