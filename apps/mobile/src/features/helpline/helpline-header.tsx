import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/controls/button';
import { StackHeader } from '../../ui/layout/headers';

/** Keeps the warning signs in view, however far the screen scrolls. */
export function HelplineHeader({ closeAction }: { closeAction?: 'minimize' }): ReactNode {
  return (
    <StackHeader
      title="Helpline"
      tone="pump"
      closeAction={closeAction}
      action={
        <Button
          label="Urgent?"
          accessibilityLabel="Urgent? See the warning signs"
          variant="plain"
          tone="danger"
          onPress={() => router.navigate('/warning-signs')}
        />
      }
    />
  );
}
