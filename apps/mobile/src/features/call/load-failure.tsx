import type { ReactNode } from 'react';

import { Halo } from '../../ui/art/halo';
import { Sticker } from '../../ui/art/sticker';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { EmptyState } from '../../ui/feedback/empty-state';

interface LoadFailureProps {
  title: string;
  message: string;
  onRetry: PressHandler;
}

export function LoadFailure({ title, message, onRetry }: LoadFailureProps): ReactNode {
  return (
    <EmptyState
      illustration={
        <Halo tone="sleep">
          <Sticker name="cloud" size={104} />
        </Halo>
      }
      title={title}
      message={message}
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
