import { BOTTLE_CONTENT_LABELS } from '../bottles';
import { getStoolColorLabel } from '../diapers';
import { describeFeedSides } from '../feeding';
import { formatDuration, joinDetails, type Formatter } from '../format';
import { isPumpSessionRunning } from '../pumping/pump-session';
import type { DiaperKind, EntryContent } from '../records';
import { getEntryDurationSeconds, getSleepEndTime } from './entry-time';

/** The two lines of an entry in a list. `detail` may be empty, and excludes the note. */
export interface EntryDescription {
  title: string;
  detail: string;
}

const DIAPER_TITLES: Record<DiaperKind, string> = {
  wet: 'Wet diaper',
  dirty: 'Dirty diaper',
  both: 'Wet and dirty',
};

function describePumpSession(
  entry: EntryContent<'pump_session'>,
  { formatVolume }: Formatter,
): EntryDescription {
  const { leftMl, rightMl, totalMl } = entry.payload;
  const durationSeconds = getEntryDurationSeconds(entry);
  const duration = durationSeconds !== null && formatDuration(durationSeconds);
  if (totalMl === null) {
    return {
      title: joinDetails(['Pump', duration]),
      detail: isPumpSessionRunning(entry) ? 'Running now' : 'Volume missing',
    };
  }
  return {
    title: `Pump · ${formatVolume(totalMl)}`,
    detail: joinDetails([
      leftMl !== null && `Left ${formatVolume(leftMl)}`,
      rightMl !== null && `${leftMl === null ? 'Right' : 'right'} ${formatVolume(rightMl)}`,
      duration,
    ]),
  };
}

function describeGrowth(
  { payload }: EntryContent<'growth'>,
  formatter: Formatter,
): EntryDescription {
  const { weightKg, heightCm, headCm } = payload;
  return {
    title: joinDetails(['Growth', weightKg !== null && formatter.formatWeight(weightKg)]),
    detail: joinDetails([
      heightCm !== null && `Height ${formatter.formatLength(heightCm)}`,
      headCm !== null && `${heightCm === null ? 'Head' : 'head'} ${formatter.formatLength(headCm)}`,
    ]),
  };
}

export function describeEntry(entry: EntryContent, formatter: Formatter): EntryDescription {
  switch (entry.type) {
    case 'feed':
      return {
        title: `Breastfeed · ${formatDuration(entry.payload.leftSeconds + entry.payload.rightSeconds)}`,
        detail: describeFeedSides(entry.payload),
      };
    case 'bottle':
      return {
        title: `Bottle · ${formatter.formatVolume(entry.payload.amountMl)}`,
        detail: BOTTLE_CONTENT_LABELS[entry.payload.content],
      };
    case 'pump_session':
      return describePumpSession(entry, formatter);
    case 'diaper':
      return {
        title: DIAPER_TITLES[entry.payload.kind],
        detail: entry.payload.color === null ? '' : getStoolColorLabel(entry.payload.color),
      };
    case 'growth':
      return describeGrowth(entry, formatter);
    case 'sleep':
      return {
        title: `Sleep · ${formatDuration(entry.payload.durationSeconds)}`,
        detail: `Woke at ${formatter.formatTime(getSleepEndTime(entry))}`,
      };
    case 'medicine':
      return { title: joinDetails(['Medicine', entry.payload.name]), detail: entry.payload.dose };
    case 'temperature':
      return {
        title: `Temperature · ${formatter.formatTemperature(entry.payload.celsius)}`,
        detail: '',
      };
    case 'solids':
      return { title: 'Solids', detail: entry.payload.food };
    case 'note':
      return { title: 'Note', detail: '' };
  }
}
