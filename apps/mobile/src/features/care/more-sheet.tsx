import {
  formatDuration,
  formatTimeSince,
  joinDetails,
  type Entry,
  type EntryType,
  type Formatter,
} from '@baby-tracker/domain';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { MORE_TYPES } from './entry-groups';
import { useCurrentMinute } from '../../services/use-clock';
import { Button } from '../../ui/controls/button';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Sheet } from '../../ui/layout/sheet';
import { ENTRY_KINDS } from '../entries/entry-kinds';
import { useLatestEntry } from '../entries/use-entries';
import { useTrackedTypes } from '../entries/use-tracked-types';
import { useFormatter } from '../forms/use-formatter';

/** Shown until the type has an entry. */
const HINTS: Partial<Record<EntryType, string>> = {
  sleep: 'Naps and nights',
  medicine: 'Vitamins too',
  temperature: 'In °C or °F',
  solids: 'First tastes and meals',
  note: 'Anything worth remembering',
};

function formatMainValue(entry: Entry, { formatTemperature }: Formatter): string | null {
  switch (entry.type) {
    case 'sleep':
      return formatDuration(entry.payload.durationSeconds);
    case 'medicine':
      return entry.payload.name;
    case 'temperature':
      return formatTemperature(entry.payload.celsius);
    case 'solids':
      return entry.payload.food;
    default:
      return null;
  }
}

function EntryTypeRow({ type }: { type: EntryType }): ReactNode {
  const { label, icon, tone, timerPath, formPath } = ENTRY_KINDS[type];
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const entry = useLatestEntry([type]);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={label}
      detail={
        entry
          ? joinDetails([formatTimeSince(entry.occurredAt, now), formatMainValue(entry, formatter)])
          : HINTS[type]
      }
      detailLineCount={1}
      onPress={() => router.replace(timerPath ?? formPath)}
    />
  );
}

export function MoreSheet(): ReactNode {
  const types = useTrackedTypes().filter((type) => MORE_TYPES.includes(type));
  return (
    <Sheet
      title="More to log"
      footer={
        <Button
          label="Choose what you track"
          icon={ListChecks}
          variant="plain"
          onPress={() => router.replace('/tracking')}
        />
      }
    >
      <ListGroup>
        {types.map((type) => (
          <EntryTypeRow key={type} type={type} />
        ))}
      </ListGroup>
    </Sheet>
  );
}
