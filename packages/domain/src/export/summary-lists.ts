import { joinDetails, type Formatter } from '../format';
import { filterByType, type EntryContent, type EntryType } from '../records';
import { getLocalDate } from '../time';

const MAX_LIST_ITEM_COUNT = 10;

export interface SummaryList {
  title: string;
  /** The latest first. */
  items: { label: string; detail: string }[];
  omittedCount: number;
}

/** The types that the summary shows in its day and growth tables. */
type TabulatedType = 'feed' | 'bottle' | 'pump_session' | 'diaper' | 'sleep' | 'growth';

type ListBuilder = (entries: readonly EntryContent[], formatter: Formatter) => SummaryList;

interface Occurrence {
  label: string;
  count: number;
  lastTime: number;
}

/** Merges entries with equal labels, so that a daily vitamin does not displace other medicines. */
function countOccurrences<Content extends EntryContent>(
  entries: readonly Content[],
  getLabel: (entry: Content) => string,
): Occurrence[] {
  const occurrencesByLabel = new Map<string, Occurrence>();
  for (const entry of entries) {
    const label = getLabel(entry);
    const { count = 0, lastTime = 0 } = occurrencesByLabel.get(label) ?? {};
    occurrencesByLabel.set(label, {
      label,
      count: count + 1,
      lastTime: Math.max(lastTime, entry.occurredAt),
    });
  }
  return [...occurrencesByLabel.values()];
}

function buildList(title: string, occurrences: Occurrence[], formatter: Formatter): SummaryList {
  const items = [...occurrences]
    .sort((first, second) => second.lastTime - first.lastTime)
    .slice(0, MAX_LIST_ITEM_COUNT)
    .map(({ label, count, lastTime }) => {
      const dateText = formatter.formatDate(getLocalDate(lastTime, formatter.timeZone));
      const timeText = `${dateText}, ${formatter.formatTime(lastTime)}`;
      return { label, detail: count === 1 ? timeText : `${count} times, last on ${timeText}` };
    });
  return { title, items, omittedCount: occurrences.length - items.length };
}

function buildTemperatureList(entries: readonly EntryContent[], formatter: Formatter): SummaryList {
  const readings = filterByType(entries, 'temperature');
  const maxCelsius = readings.reduce((max, { payload }) => Math.max(max, payload.celsius), 0);
  const occurrences = readings.map(({ payload, occurredAt }) => ({
    label: formatter.formatTemperature(payload.celsius),
    count: 1,
    lastTime: occurredAt,
  }));
  const maxText = readings.length > 1 && `highest ${formatter.formatTemperature(maxCelsius)}`;
  return buildList(joinDetails(['Temperature', maxText]), occurrences, formatter);
}

function createListBuilder<Type extends EntryType>(
  type: Type,
  title: string,
  getLabel: (entry: Extract<EntryContent, { type: Type }>) => string,
): ListBuilder {
  return (entries, formatter) =>
    buildList(title, countOccurrences(filterByType(entries, type), getLabel), formatter);
}

const LIST_BUILDERS: Record<Exclude<EntryType, TabulatedType>, ListBuilder> = {
  medicine: createListBuilder('medicine', 'Medicine', ({ payload }) =>
    joinDetails([payload.name, payload.dose]),
  ),
  temperature: buildTemperatureList,
  solids: createListBuilder('solids', 'Solids', ({ payload }) => payload.food),
  note: createListBuilder('note', 'Notes', ({ payload }) => payload.note),
};

/** A type without entries has no list. */
export function buildSummaryLists(
  entries: readonly EntryContent[],
  formatter: Formatter,
): SummaryList[] {
  return Object.values(LIST_BUILDERS)
    .map((buildTypeList) => buildTypeList(entries, formatter))
    .filter(({ items }) => items.length > 0);
}
