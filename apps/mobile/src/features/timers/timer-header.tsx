import type { EntryType, RecordKey } from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/controls/button';
import { StackHeader } from '../../ui/layout/headers';
import { ENTRY_KINDS } from '../entries/entry-kinds';

/** The header of a timer's screen. "Manual" opens the form of `type` for the same baby. */
export function TimerHeader({ type, baby }: { type: EntryType; baby: RecordKey }): ReactNode {
  const { label, tone, formPath } = ENTRY_KINDS[type];
  return (
    <StackHeader
      title={label}
      tone={tone}
      closeAction="minimize"
      action={
        <Button
          label="Manual"
          variant="plain"
          tone={tone}
          onPress={() => router.replace({ pathname: formPath, params: { babyId: baby.id } })}
        />
      }
    />
  );
}
