import type { Source } from '../articles';
import type { LocalDate } from '../time';
import { getDayOfLife } from './day-of-life';
import { GUIDANCE_SOURCES } from './guidance-sources';

const LAST_GUIDANCE_DAY = 6 * 7;

interface DiaperMinimums {
  minWetCount: number;
  minDirtyCount: number;
}

/** Counts are for 24 hours and a healthy, full-term baby. They support no verdict on a log. */
export interface IntakeGuidance extends DiaperMinimums {
  dayOfLife: number;
  /** The usual range. `max` is not a limit. */
  usualFeedCount: { min: number; max: number };
  /** Must be shown with the counts. */
  note: string;
  source: Source;
}

/** Index 0 is day 1. */
const FIRST_DAYS_MINIMUMS: readonly DiaperMinimums[] = [
  { minWetCount: 1, minDirtyCount: 1 },
  { minWetCount: 2, minDirtyCount: 3 },
  { minWetCount: 5, minDirtyCount: 3 },
];
const LATER_MINIMUMS: DiaperMinimums = { minWetCount: 6, minDirtyCount: 3 };

/** From this day, the source treats counts below the minimums as a warning sign. */
const FIRST_WARNING_DAY = 5;
const FIRST_DAYS_NOTE =
  'Counts vary in the first days, and some guides expect fewer. If your baby is hard to wake for feeds, or you are worried, call the doctor.';
const LATER_NOTE =
  'A low count may only mean that something wasn’t logged. If your baby is having fewer than this, or you are worried, call the doctor.';

/** Returns null once the baby is six weeks old. */
export function getIntakeGuidance(birthDate: LocalDate, date: LocalDate): IntakeGuidance | null {
  const dayOfLife = getDayOfLife(birthDate, date);
  if (dayOfLife > LAST_GUIDANCE_DAY) {
    return null;
  }
  return {
    dayOfLife,
    usualFeedCount: { min: 8, max: 12 },
    ...(FIRST_DAYS_MINIMUMS[dayOfLife - 1] ?? LATER_MINIMUMS),
    note: dayOfLife < FIRST_WARNING_DAY ? FIRST_DAYS_NOTE : LATER_NOTE,
    source: GUIDANCE_SOURCES.cdcNewbornBasics,
  };
}
