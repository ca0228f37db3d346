import { BOTTLE_CONTENT_LABELS } from '../bottles';
import { getEntryDurationSeconds } from '../entries';
import { SIDE_LABELS } from '../feeding';
import { resolveImportedVolumes } from '../pumping/pump-session';
import type { DiaperKind, EntryContent, EntryType, Payload } from '../records';
import { SECOND_MS, type LocalDate } from '../time';
import type { CsvValues } from './csv-columns';

interface EntryMapping<Type extends EntryType> {
  /** The text of the "Type" cell. */
  label: string;
  getValues: (entry: EntryContent<Type>) => Partial<CsvValues>;
  /** The inverse of `getValues`. Returns null if a required value is missing. */
  getPayload: (
    values: CsvValues,
    start: { occurredAt: number; date: LocalDate },
  ) => Omit<Payload<Type>, 'note'> | null;
}

const DIAPER_LABELS: Record<DiaperKind, string> = {
  wet: 'Wet',
  dirty: 'Dirty',
  both: 'Wet and dirty',
};

function findKeyByLabel<Key extends string>(labels: Record<Key, string>, text: string): Key | null {
  const keys = Object.keys(labels) as Key[];
  return keys.find((key) => labels[key].toLowerCase() === text.toLowerCase()) ?? null;
}

/** How each entry type is written to our CSV and read back from it. */
export const ENTRY_MAPPINGS: { [Type in EntryType]: EntryMapping<Type> } = {
  feed: {
    label: 'Breastfeed',
    getValues: ({ payload: { leftSeconds, rightSeconds, lastSide } }) => ({
      durationSeconds: leftSeconds + rightSeconds,
      leftSeconds,
      rightSeconds,
      lastSide: lastSide === null ? '' : SIDE_LABELS[lastSide],
    }),
    getPayload: ({ leftSeconds, rightSeconds, lastSide }) =>
      leftSeconds === null && rightSeconds === null
        ? null
        : {
            leftSeconds: leftSeconds ?? 0,
            rightSeconds: rightSeconds ?? 0,
            lastSide: findKeyByLabel(SIDE_LABELS, lastSide),
            source: 'manual',
          },
  },
  bottle: {
    label: 'Bottle',
    getValues: ({ payload }) => ({
      details: BOTTLE_CONTENT_LABELS[payload.content],
      amountMl: payload.amountMl,
    }),
    getPayload: ({ amountMl, details }) => {
      const content = findKeyByLabel(BOTTLE_CONTENT_LABELS, details);
      return amountMl === null || content === null ? null : { amountMl, content };
    },
  },
  pump_session: {
    label: 'Pump',
    getValues: (entry) => ({
      durationSeconds: getEntryDurationSeconds(entry),
      amountMl: entry.payload.totalMl,
      leftMl: entry.payload.leftMl,
      rightMl: entry.payload.rightMl,
    }),
    getPayload: ({ durationSeconds, amountMl, leftMl, rightMl }, { occurredAt }) => ({
      endedAt: durationSeconds === null ? null : occurredAt + durationSeconds * SECOND_MS,
      source: 'manual',
      deviceId: null,
      ...resolveImportedVolumes({ leftMl, rightMl, totalMl: amountMl }),
    }),
  },
  diaper: {
    label: 'Diaper',
    getValues: ({ payload }) => ({
      details: DIAPER_LABELS[payload.kind],
      color: payload.color ?? '',
    }),
    getPayload: ({ details, color }) => {
      const kind = findKeyByLabel(DIAPER_LABELS, details);
      return kind === null ? null : { kind, color: color === '' ? null : color };
    },
  },
  growth: {
    label: 'Growth',
    getValues: ({ payload: { weightKg, heightCm, headCm } }) => ({ weightKg, heightCm, headCm }),
    getPayload: ({ weightKg, heightCm, headCm }, { date }) =>
      (weightKg ?? heightCm ?? headCm) === null ? null : { date, weightKg, heightCm, headCm },
  },
  sleep: {
    label: 'Sleep',
    getValues: ({ payload }) => ({ durationSeconds: payload.durationSeconds }),
    getPayload: ({ durationSeconds }) => (durationSeconds === null ? null : { durationSeconds }),
  },
  medicine: {
    label: 'Medicine',
    getValues: ({ payload }) => ({ details: payload.name, dose: payload.dose }),
    getPayload: ({ details, dose }) => ({ name: details, dose }),
  },
  temperature: {
    label: 'Temperature',
    getValues: ({ payload }) => ({ celsius: payload.celsius }),
    getPayload: ({ celsius }) => (celsius === null ? null : { celsius }),
  },
  solids: {
    label: 'Solids',
    getValues: ({ payload }) => ({ details: payload.food }),
    getPayload: ({ details }) => ({ food: details }),
  },
  note: { label: 'Note', getValues: () => ({}), getPayload: () => ({}) },
};

export function getCsvValues<Type extends EntryType>(
  entry: EntryContent<Type>,
): Partial<CsvValues> {
  return ENTRY_MAPPINGS[entry.type].getValues(entry);
}
