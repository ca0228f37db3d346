import { getUtcOffsetMs, getZonedTime } from '@baby-tracker/domain';
import type { DateTimePickerProps } from '@baby-tracker/mobile/src/services/date-time-picker';

const PICKER_TEXT_PATTERN = /^(2\d{3}-\d\d-\d\d)(?:T(\d\d):(\d\d))?$/;

/** Formats the wall-clock time as `YYYY-MM-DD` or `YYYY-MM-DDTHH:MM`, as HTML date inputs do. */
export function formatPickerText({ mode, time, timeZone }: DateTimePickerProps): string {
  return new Date(time + getUtcOffsetMs(time, timeZone))
    .toISOString()
    .slice(0, mode === 'date' ? 10 : 16);
}

/** Returns null while `text` is incomplete. */
export function parsePickerText(text: string, timeZone: string): number | null {
  const [, date, hour = '12', minute = '0'] = PICKER_TEXT_PATTERN.exec(text) ?? [];
  return date === undefined
    ? null
    : getZonedTime(date, Number(hour) * 60 + Number(minute), timeZone);
}
