import type { ReactNode } from 'react';

import { StickerHalo } from '../../ui/art/sticker-halo';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Skeleton } from '../../ui/feedback/skeleton';
import { Column } from '../../ui/layout/stacks';

export function QueueSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading the queue" gap={16}>
      <Skeleton height={200} />
      <Skeleton height={24} width={140} />
      <Skeleton height={136} />
    </Column>
  );
}

export function EmptyQueue(): ReactNode {
  return (
    <EmptyState
      illustration={<StickerHalo name="turtle" tone="diaper" />}
      title="No one is waiting"
      message="Keep this screen open. Your phone vibrates when a parent needs you."
    />
  );
}
