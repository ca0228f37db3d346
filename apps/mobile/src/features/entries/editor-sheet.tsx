import { isParentRecordType, MINUTE_MS, type EntryType } from '@baby-tracker/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ENTRY_KINDS } from './entry-kinds';
import type { EntryEditor } from './use-entry-editor';
import { useCurrentMinute } from '../../services/use-clock';
import { Chip } from '../../ui/controls/chip';
import { Notice } from '../../ui/feedback/notice';
import { Field } from '../../ui/fields/field';
import { Sheet } from '../../ui/layout/sheet';
import { BabyChips } from '../babies/baby-chips';
import { TimeChooser } from '../forms/time-chooser';
import { useFormatter } from '../forms/use-formatter';

export interface EditorSheetProps<Type extends EntryType> {
  editor: EntryEditor<Type>;
  /** The entry type's label by default. */
  title?: string;
  /** Set to false in a form that has its own date or time fields. */
  showsTime?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** The sheet of an entry form: its title, its time and its baby, above the form's own fields. */
export function EditorSheet<Type extends EntryType>({
  editor,
  title,
  showsTime = true,
  footer,
  children,
}: EditorSheetProps<Type>): ReactNode {
  const { label, icon, tone } = ENTRY_KINDS[editor.type];
  const { formatRelativeTime } = useFormatter();
  const now = useCurrentMinute();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const startTime = editor.getStartTime(now);
  const isCurrentMinute = startTime >= now && startTime < now + MINUTE_MS;
  const timeText = isCurrentMinute ? 'Now' : formatRelativeTime(startTime, now);

  function toggleTimeChooser(): void {
    Keyboard.dismiss();
    setIsChoosingTime(!isChoosingTime);
  }

  return (
    <Sheet
      title={title ?? label}
      icon={icon}
      tone={tone}
      accessory={
        showsTime && (
          <Chip
            icon={Clock}
            label={timeText}
            accessibilityLabel={`Time: ${timeText}`}
            isSelected={isChoosingTime}
            onPress={toggleTimeChooser}
          />
        )
      }
      footer={footer}
    >
      {(isChoosingTime || editor.timeError !== undefined) && (
        <Field isActive error={editor.timeError}>
          <TimeChooser
            time={startTime}
            onChange={editor.setStartTime}
            onClose={() => setIsChoosingTime(false)}
          />
        </Field>
      )}
      {editor.entry?.syncState === 'rejected' && (
        <Notice
          tone="danger"
          message="This entry is only on this phone. Check its values and save it again to back it up."
        />
      )}
      {!isParentRecordType(editor.type) && (
        <BabyChips
          babyId={editor.baby.id}
          ownerId={editor.baby.ownerId}
          onChange={editor.setBaby}
        />
      )}
      {children}
    </Sheet>
  );
}
