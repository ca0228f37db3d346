import { describeEntry, joinDetails, type Entry } from '@baby-tracker/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { SwipeActions, type SetOpenRow, type SwipeAction } from '../../ui/controls/swipe-actions';
import { ListRow } from '../../ui/layout/list';
import type { ForegroundColor } from '../../ui/theme/theme';
import { useAuthorName } from '../caregivers/use-family';
import { ENTRY_KINDS, openEntryForm } from '../entries/entry-kinds';
import { useDeleteEntry } from '../entries/use-delete-entry';
import { useFormatter } from '../forms/use-formatter';

/** Returns the line that replaces the detail of an entry that needs the parent's attention. */
function findPrompt(entry: Entry): { text: string; color: ForegroundColor } | null {
  if (entry.syncState === 'rejected') {
    return { text: 'Only on this phone · Check it', color: 'danger' };
  }
  if (
    entry.type === 'pump_session' &&
    entry.payload.volumeMissing &&
    entry.payload.endedAt !== null
  ) {
    return { text: 'Volume missing · Add', color: 'pump' };
  }
  return null;
}

export function HistoryRow({
  entry,
  setOpenRow,
}: {
  entry: Entry;
  setOpenRow: SetOpenRow;
}): ReactNode {
  const formatter = useFormatter();
  const deleteEntry = useDeleteEntry();
  const authorName = useAuthorName(entry);
  const { icon, tone } = ENTRY_KINDS[entry.type];
  const { title, detail } = describeEntry(entry, formatter);
  const prompt = findPrompt(entry);
  const summary = prompt?.text ?? joinDetails([detail, authorName !== null && `by ${authorName}`]);
  const actions: SwipeAction[] = [
    {
      label: 'Edit',
      icon: Pencil,
      tone: 'neutral',
      onPress: () => openEntryForm(entry.type, entry),
    },
    { label: 'Delete', icon: Trash, tone: 'danger', onPress: () => deleteEntry(entry) },
  ];
  return (
    <SwipeActions itemKey={entry.id} actions={actions} setOpenRow={setOpenRow}>
      {(isSwiped) => (
        <ListRow
          icon={icon}
          tone={tone}
          title={title}
          detail={[summary, entry.payload.note].filter(Boolean).join('\n')}
          detailColor={prompt?.color}
          detailLineCount={3}
          value={entry.type === 'growth' ? '' : formatter.formatTime(entry.occurredAt)}
          onPress={() => !isSwiped && openEntryForm(entry.type, entry)}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        />
      )}
    </SwipeActions>
  );
}
