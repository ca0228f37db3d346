import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { WriteFailureNotice } from './pump-notices';
import { Halo } from '../../ui/art/halo';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Icon, type Glyph } from '../../ui/icon';
import { StackHeader } from '../../ui/layout/headers';
import { Screen } from '../../ui/layout/screen';
import { useIsCompact } from '../../ui/theme/theme';

export interface PairingMessage {
  icon: Glyph;
  title: string;
  message: string;
}

/** The frame that every state of Pump pairing shares. */
export function PairingLayout({
  icon,
  title,
  message,
  footer,
  children,
}: PairingMessage & { footer?: ReactNode; children?: ReactNode }): ReactNode {
  const haloSize = useIsCompact() ? 104 : 200;
  useAnnouncement(title);
  return (
    <Screen header={<StackHeader title="Pump pairing" />} footer={footer}>
      <WriteFailureNotice />
      <EmptyState
        illustration={
          <Halo tone="pump" size={haloSize}>
            <Icon glyph={icon} size={haloSize * 0.28} color="pump" />
          </Halo>
        }
        title={title}
        message={message}
      />
      {children}
    </Screen>
  );
}

export function ManualLoggingButton({
  variant = 'plain',
}: {
  variant?: 'plain' | 'filled';
}): ReactNode {
  return (
    <Button
      label="Log a session by hand"
      variant={variant}
      onPress={() => router.dismissTo('/pump')}
    />
  );
}
