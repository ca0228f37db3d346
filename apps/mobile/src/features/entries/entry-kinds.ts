import type { EntryType, RecordKey } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Sprout from 'lucide-react-native/icons/sprout';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { BottleIcon, DiaperIcon, FeedIcon, PumpIcon } from '../../ui/art/activity-icons';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/theme/theme';

interface EntryKind {
  label: string;
  /** The name of a filter or a group of these entries. */
  groupLabel: string;
  icon: Glyph;
  tone: Tone;
  formPath: string;
  /** The screen of the type's timer, if it has one. */
  timerPath?: string;
}

/** How each entry type looks everywhere in the app, and where its form is. */
export const ENTRY_KINDS: Record<EntryType, EntryKind> = {
  feed: {
    label: 'Breastfeed',
    groupLabel: 'Feeds',
    icon: FeedIcon,
    tone: 'feed',
    formPath: '/sheets/feed',
    timerPath: '/breastfeed',
  },
  bottle: {
    label: 'Bottle',
    groupLabel: 'Bottles',
    icon: BottleIcon,
    tone: 'bottle',
    formPath: '/sheets/bottle',
  },
  pump_session: {
    label: 'Pump',
    groupLabel: 'Pumping',
    icon: PumpIcon,
    tone: 'pump',
    formPath: '/sheets/pump-session',
    timerPath: '/pump',
  },
  diaper: {
    label: 'Diaper',
    groupLabel: 'Diapers',
    icon: DiaperIcon,
    tone: 'diaper',
    formPath: '/sheets/diaper',
  },
  growth: {
    label: 'Growth',
    groupLabel: 'Growth',
    icon: Sprout,
    tone: 'growth',
    formPath: '/sheets/growth',
  },
  sleep: {
    label: 'Sleep',
    groupLabel: 'Sleep',
    icon: Moon,
    tone: 'sleep',
    formPath: '/sheets/sleep',
    timerPath: '/sleep',
  },
  medicine: {
    label: 'Medicine',
    groupLabel: 'Medicine',
    icon: Pill,
    tone: 'neutral',
    formPath: '/sheets/medicine',
  },
  temperature: {
    label: 'Temperature',
    groupLabel: 'Temperature',
    icon: Thermometer,
    tone: 'neutral',
    formPath: '/sheets/temperature',
  },
  solids: {
    label: 'Solids',
    groupLabel: 'Solids',
    icon: Apple,
    tone: 'neutral',
    formPath: '/sheets/solids',
  },
  note: {
    label: 'Note',
    groupLabel: 'Notes',
    icon: NotebookPen,
    tone: 'neutral',
    formPath: '/sheets/note',
  },
};

/** Opens the form of `type`: empty, on a stored entry, or on the timer that the entry will finish. */
export function openEntryForm(type: EntryType, source?: RecordKey): void {
  router.navigate({
    pathname: ENTRY_KINDS[type].formPath,
    params: source && { ownerId: source.ownerId, id: source.id },
  });
}

/** Opens the usual way of logging `type`: its timer if it has one, and otherwise its form. */
export function startLogging(type: EntryType): void {
  const { timerPath, formPath } = ENTRY_KINDS[type];
  router.navigate(timerPath ?? formPath);
}
