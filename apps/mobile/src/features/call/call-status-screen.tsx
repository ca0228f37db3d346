import type { ReactNode } from 'react';

import { Halo } from '../../ui/art/halo';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Icon, type Glyph } from '../../ui/icon';
import { Screen } from '../../ui/layout/screen';

interface CallStatusScreenProps {
  icon: Glyph;
  title: string;
  message?: string;
  /** The buttons at the bottom. */
  children?: ReactNode;
}

/** A state of the call in which this phone sends no media. */
export function CallStatusScreen({
  icon,
  title,
  message,
  children,
}: CallStatusScreenProps): ReactNode {
  useAnnouncement(title);
  return (
    <Screen footer={children}>
      <EmptyState
        illustration={
          <Halo tone="feed">
            <Icon glyph={icon} size={36} color="feed" />
          </Halo>
        }
        title={title}
        message={message}
      />
    </Screen>
  );
}
