import type { Source } from '../articles';
import { countMonthsBetween, type LocalDate } from '../time';
import { roundToDecimals, UNIT_DEFINITIONS } from '../units';
import { getDayOfLife } from './day-of-life';
import { GUIDANCE_SOURCES } from './guidance-sources';

export interface DoctorAdvice {
  title: string;
  message: string;
  /** Null when the advice is attributed to no publisher. */
  source: Source | null;
}

const LAST_MECONIUM_DAY = 4;
const FEVER_CELSIUS = 38;
const FEVER_AGE_LIMIT_MONTHS = 3;

const RED_STOOL_ADVICE: DoctorAdvice = {
  title: 'Call your baby’s doctor now',
  message:
    'Red in a diaper can be blood. The cause is sometimes simple, but a doctor should be the one to tell. A photo of the diaper will help.',
  source: null,
};

const PALE_STOOL_ADVICE: DoctorAdvice = {
  title: 'Call your baby’s doctor today',
  message:
    'White, gray or very pale stool needs a check the same day, even if your baby seems fine. Keep the diaper to show the doctor.',
  source: null,
};

const LATE_BLACK_STOOL_ADVICE: DoctorAdvice = {
  title: 'Call your baby’s doctor now',
  message:
    'Black stool is expected only in the first few days. At this age, a doctor should find out why. A photo of the diaper will help.',
  source: null,
};

const FEVER_ADVICE: DoctorAdvice = {
  title: 'Call a doctor now',
  message:
    'Under 3 months, a temperature of 38.0 °C (100.4 °F) or more needs a doctor right away, day or night. If you can’t reach one, go to the emergency department.',
  source: GUIDANCE_SOURCES.aapFever,
};

/** `color` is a diaper's color, and `date` is the day of that diaper. */
export function getStoolColorAdvice(
  color: string | null,
  birthDate: LocalDate,
  date: LocalDate,
): DoctorAdvice | null {
  switch (color) {
    case 'red':
      return RED_STOOL_ADVICE;
    case 'pale':
      return PALE_STOOL_ADVICE;
    case 'black':
      return getDayOfLife(birthDate, date) > LAST_MECONIUM_DAY ? LATE_BLACK_STOOL_ADVICE : null;
    default:
      return null;
  }
}

/** `date` is the day of the reading. Null does not mean that the temperature is normal. */
export function getFeverAdvice(
  celsius: number,
  birthDate: LocalDate,
  date: LocalDate,
): DoctorAdvice | null {
  // A reading that is displayed as 38.0 °C counts, even if it is stored as 37.96.
  const displayedCelsius = roundToDecimals(celsius, UNIT_DEFINITIONS['°C'].displayDecimals);
  const isUnderAgeLimit = countMonthsBetween(birthDate, date) < FEVER_AGE_LIMIT_MONTHS;
  return isUnderAgeLimit && displayedCelsius >= FEVER_CELSIUS ? FEVER_ADVICE : null;
}
