import {
  addDays,
  getLocalDate,
  getUtcMidnight,
  HOUR_MS,
  isRepeatedWallClockTime,
  type LocalDate,
} from '../time';
import {
  DISPLAY_UNITS,
  getDisplayValue,
  splitPoundsAndOunces,
  type Unit,
  type UnitSystem,
} from '../units';

/** The device settings that dates, times and numbers follow. */
export interface RegionSettings {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** Decides the units until there is a baby, whose own setting then applies. */
  usesImperialUnits: boolean;
}

export interface Formatter extends RegionSettings {
  units: UnitSystem;
  /** "." or ",". */
  decimalSeparator: string;
  /** "1,234.5", with at most three decimals. */
  formatNumber: (value: number) => string;
  /** "3:05 PM" or "15:05". A time in the hour that clocks repeat names its zone: "1:06 AM CST". */
  formatTime: (time: number) => string;
  /** An axis label for `hour` (0 to 23): "6 AM" or "06:00". */
  formatHour: (hour: number) => string;
  /** "Jan 6". */
  formatMonthDay: (date: LocalDate) => string;
  /** "Jan 6, 2027". */
  formatDate: (date: LocalDate) => string;
  /** "Wed". */
  formatWeekday: (date: LocalDate) => string;
  /** "Today", "Yesterday", "Wed, Jan 6" or, in another year than `today`, "Dec 30, 2026". */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** "3:05 PM" on the day of `now`, otherwise "Yesterday, 3:05 PM" or "Jan 6, 3:05 PM". */
  formatRelativeTime: (time: number, now: number) => string;
  /** Formats a stored metric value in `unit`: "4 oz". */
  formatQuantity: (metricValue: number, unit: Unit) => string;
  formatVolume: (volumeMl: number) => string;
  formatLength: (lengthCm: number) => string;
  /** "4.62 kg" or "7 lb 8 oz". */
  formatWeight: (weightKg: number) => string;
  formatTemperature: (celsius: number) => string;
}

/** Constructing an Intl format is slow on Hermes, so each is constructed on its first use. */
function createLazyDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (time: number) => string {
  let dateTimeFormat: Intl.DateTimeFormat | undefined;
  return (time) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(locale, options);
    return dateTimeFormat.format(time);
  };
}

function createLocalDateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (date: LocalDate) => string {
  const formatUtcTime = createLazyDateFormat(locale, { ...options, timeZone: 'UTC' });
  return (date) => formatUtcTime(getUtcMidnight(date));
}

const TIME_OPTIONS_24_HOUR = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const HOUR_OPTIONS_12_HOUR = { hour: 'numeric', hourCycle: 'h12' } as const;

export function createFormatter(region: RegionSettings, units: UnitSystem): Formatter {
  const { locale, timeZone, uses24HourClock } = region;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const hourOptions = uses24HourClock ? TIME_OPTIONS_24_HOUR : HOUR_OPTIONS_12_HOUR;
  const timeOptions = { ...hourOptions, minute: '2-digit', timeZone } as const;
  const formatPlainTime = createLazyDateFormat(locale, timeOptions);
  const formatZonedTime = createLazyDateFormat(locale, { ...timeOptions, timeZoneName: 'short' });
  const formatUtcHour = createLazyDateFormat(locale, { ...hourOptions, timeZone: 'UTC' });
  const monthDayOptions = { month: 'short', day: 'numeric' } as const;
  const formatMonthDay = createLocalDateFormat(locale, monthDayOptions);
  const formatDate = createLocalDateFormat(locale, { ...monthDayOptions, year: 'numeric' });
  const formatWeekdayDate = createLocalDateFormat(locale, { ...monthDayOptions, weekday: 'short' });

  function formatTime(time: number): string {
    return isRepeatedWallClockTime(time, timeZone) ? formatZonedTime(time) : formatPlainTime(time);
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    if (date === today) {
      return 'Today';
    }
    if (date === addDays(today, -1)) {
      return 'Yesterday';
    }
    const isSameYear = date.slice(0, 4) === today.slice(0, 4);
    return isSameYear ? formatWeekdayDate(date) : formatDate(date);
  }

  function formatRelativeTime(time: number, now: number): string {
    const date = getLocalDate(time, timeZone);
    const today = getLocalDate(now, timeZone);
    if (date === today) {
      return formatTime(time);
    }
    const dateText = date === addDays(today, -1) ? 'Yesterday' : formatMonthDay(date);
    return `${dateText}, ${formatTime(time)}`;
  }

  function formatQuantity(metricValue: number, unit: Unit): string {
    return `${numberFormat.format(getDisplayValue(metricValue, unit))} ${unit}`;
  }

  function formatWeight(weightKg: number): string {
    if (units === 'metric') {
      return formatQuantity(weightKg, 'kg');
    }
    const { pounds, ounces } = splitPoundsAndOunces(weightKg);
    return `${pounds} lb ${numberFormat.format(ounces)} oz`;
  }

  return {
    ...region,
    units,
    decimalSeparator: numberFormat.format(1.5).includes(',') ? ',' : '.',
    formatNumber: (value) => numberFormat.format(value),
    formatTime,
    formatHour: (hour) => formatUtcHour(hour * HOUR_MS),
    formatMonthDay,
    formatDate,
    formatWeekday: createLocalDateFormat(locale, { weekday: 'short' }),
    formatRelativeDate,
    formatRelativeTime,
    formatQuantity,
    formatVolume: (volumeMl) => formatQuantity(volumeMl, DISPLAY_UNITS[units].volume),
    formatLength: (lengthCm) => formatQuantity(lengthCm, DISPLAY_UNITS[units].length),
    formatWeight,
    formatTemperature: (celsius) => formatQuantity(celsius, DISPLAY_UNITS[units].temperature),
  };
}
