import type { DiaperKind, EntryContent } from '../records';

export const DIAPER_KIND_LABELS: Record<DiaperKind, string> = {
  wet: 'Wet',
  dirty: 'Dirty',
  both: 'Both',
};

export interface DiaperCounts {
  diaperCount: number;
  wetCount: number;
  dirtyCount: number;
}

/** Kind "both" counts as one diaper, one wet and one dirty. */
export function countDiapers(diapers: readonly EntryContent<'diaper'>[]): DiaperCounts {
  return {
    diaperCount: diapers.length,
    wetCount: diapers.filter(({ payload }) => payload.kind !== 'dirty').length,
    dirtyCount: diapers.filter(({ payload }) => payload.kind !== 'wet').length,
  };
}
