import { STOOL_COLORS } from '../diapers';
import { getOnlySide } from '../feeding';
import { joinDetails } from '../format';
import { resolveImportedVolumes, type PumpVolumes } from '../pumping/pump-session';
import type { BottleContent, DiaperKind, Side } from '../records';
import { SECOND_MS } from '../time';
import { createCellError, RowError } from './import-errors';
import type { EntryDraft } from './import-format';

// The rules that the formats of all other apps share. A null parameter is an empty cell.

/** Keeps `details` that our entry has no field for, on a line below the parent's own note. */
export function appendDetails(note: string, details: string[]): string {
  return [note, joinDetails(details)].filter(Boolean).join('\n');
}

/** Parses "Left" or "RIGHT.nonTimer". */
export function parseSide(text: string): Side | null {
  const lowercaseText = text.toLowerCase();
  if (lowercaseText.startsWith('left')) {
    return 'left';
  }
  return lowercaseText.startsWith('right') ? 'right' : null;
}

const STOOL_COLOR_IDS = new Map<string, string>([
  ...STOOL_COLORS.map(({ id }) => [id, id] as const),
  ['mustard', 'yellow'],
  ['white', 'pale'],
]);

/** Returns the ID of the matching swatch, or `text` itself if there is none. */
export function normalizeStoolColor(text: string): string {
  return STOOL_COLOR_IDS.get(text.toLowerCase()) ?? text;
}

export function buildFeedDraft(fields: {
  leftSeconds: number | null;
  rightSeconds: number | null;
  /** Counts only if both sides were used, since apps also name a side that has no time. */
  lastSide: Side | null;
  note: string;
}): EntryDraft {
  const leftSeconds = fields.leftSeconds ?? 0;
  const rightSeconds = fields.rightSeconds ?? 0;
  if (leftSeconds === 0 && rightSeconds === 0) {
    throw new RowError('incomplete', 'This breastfeed has no time on either side.');
  }
  const lastSide = getOnlySide({ left: leftSeconds, right: rightSeconds }) ?? fields.lastSide;
  return {
    type: 'feed',
    payload: { leftSeconds, rightSeconds, lastSide, source: 'manual', note: fields.note },
  };
}

const BOTTLE_CONTENTS_BY_TEXT = new Map<string, BottleContent>([
  ['breast milk', 'breast_milk'],
  ['formula', 'formula'],
]);

export function parseBottleContent(text: string): BottleContent {
  return BOTTLE_CONTENTS_BY_TEXT.get(text.toLowerCase()) ?? 'other';
}

export function buildBottleDraft(
  amountMl: number | null,
  content: BottleContent,
  note: string,
): EntryDraft {
  if (amountMl === null) {
    throw new RowError('incomplete', 'This bottle has no amount.');
  }
  return { type: 'bottle', payload: { amountMl, content, note } };
}

interface PumpFields extends PumpVolumes {
  occurredAt: number;
  /** A length that is not positive is unknown. */
  durationSeconds: number;
  note: string;
}

export function buildPumpDraft(fields: PumpFields): EntryDraft {
  const { occurredAt, durationSeconds, note } = fields;
  return {
    type: 'pump_session',
    payload: {
      endedAt: durationSeconds > 0 ? occurredAt + durationSeconds * SECOND_MS : null,
      source: 'manual',
      deviceId: null,
      ...resolveImportedVolumes(fields),
      note,
    },
  };
}

const DIAPER_KINDS_BY_TEXT = new Map<string, DiaperKind | 'dry'>([
  ['wet', 'wet'],
  ['pee', 'wet'],
  ['dirty', 'dirty'],
  ['poo', 'dirty'],
  ['both', 'both'],
  ['mixed', 'both'],
  ['dirty wet', 'both'],
  ['wet dirty', 'both'],
  ['dry', 'dry'],
]);

export function buildDiaperDraft(kindText: string, colorText: string, note: string): EntryDraft {
  const kind = DIAPER_KINDS_BY_TEXT.get(kindText.toLowerCase());
  if (kind === undefined) {
    throw createCellError(kindText, 'the kind of diaper');
  }
  if (kind === 'dry') {
    throw new RowError('dry_diaper', 'This diaper was dry. Only wet and dirty diapers are logged.');
  }
  const color = colorText === '' ? null : normalizeStoolColor(colorText);
  return { type: 'diaper', payload: { kind, color, note } };
}

export function buildSleepDraft(durationSeconds: number | null, note: string): EntryDraft {
  if (durationSeconds === null || durationSeconds <= 0) {
    throw new RowError('incomplete', 'This sleep has no end after its start.');
  }
  return { type: 'sleep', payload: { durationSeconds, note } };
}

export function buildMedicineDraft(name: string, dose: string, note: string): EntryDraft {
  return { type: 'medicine', payload: { name, dose, note } };
}

export function buildTemperatureDraft(celsius: number | null, note: string): EntryDraft {
  if (celsius === null) {
    throw new RowError('incomplete', 'This temperature entry has no reading.');
  }
  return { type: 'temperature', payload: { celsius, note } };
}
