import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';

interface RefusalStepProps {
  message: string;
  onPickFiles: PressHandler;
}

export function RefusalStep({ message, onPickFiles }: RefusalStepProps): ReactNode {
  useAnnouncement(message);
  return (
    <Screen
      header={<StackHeader title="Import" />}
      footer={<Button label="Choose other files" icon={FolderOpen} onPress={onPickFiles} />}
    >
      <EmptyState
        illustration={<StickerHalo name="cloud" tone="sleep" />}
        title="We couldn’t import that"
        message={message}
      />
    </Screen>
  );
}
