import { isParentRecordType, type EntryType } from '../records';
import { getLocalDate, type DateRange } from '../time';
import type { ChildProfile, ParsedImport } from './import-result';

export interface ImportedChild extends ChildProfile {
  entryCount: number;
}

/** The figures of the preview. */
export interface ImportSummary {
  countsByType: Partial<Record<EntryType, number>>;
  /** Null if every row was skipped. */
  dateRange: DateRange | null;
  assumedTimeZone: string | null;
  /** Each needs a baby. A `name` of null stands for the entries that name no child. */
  children: ImportedChild[];
}

export function summarizeImport(
  { entries, childProfiles, assumedTimeZone }: ParsedImport,
  timeZone: string,
): ImportSummary {
  const countsByType: ImportSummary['countsByType'] = {};
  const countsByChildName = new Map<string | null, number>();
  let firstTime = Infinity;
  let lastTime = -Infinity;
  for (const { type, childName, occurredAt } of entries) {
    countsByType[type] = (countsByType[type] ?? 0) + 1;
    if (!isParentRecordType(type)) {
      countsByChildName.set(childName, (countsByChildName.get(childName) ?? 0) + 1);
    }
    firstTime = Math.min(firstTime, occurredAt);
    lastTime = Math.max(lastTime, occurredAt);
  }
  const children = [...countsByChildName].map(([name, entryCount]) => {
    const profile = childProfiles.find((childProfile) => childProfile.name === name);
    return { name, entryCount, birthDate: profile?.birthDate ?? null, sex: profile?.sex ?? null };
  });
  const dateRange =
    entries.length === 0
      ? null
      : {
          firstDate: getLocalDate(firstTime, timeZone),
          lastDate: getLocalDate(lastTime, timeZone),
        };
  return { countsByType, dateRange, assumedTimeZone, children };
}
