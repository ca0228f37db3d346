import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOnline } from '../../services/use-is-online';
import { StickerHalo } from '../../ui/art/sticker-halo';
import { Button } from '../../ui/controls/button';
import type { PressHandler } from '../../ui/controls/touchable';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Skeleton } from '../../ui/feedback/skeleton';
import { Column } from '../../ui/layout/stacks';

export function LoadingBlocks({ heights }: { heights: readonly number[] }): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={12}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}

export function EmptyLibrary({ onRetry }: { onRetry: PressHandler }): ReactNode {
  const isOnline = useIsOnline();
  const illustration = <StickerHalo name="cloud" tone="sleep" />;
  if (!isOnline) {
    return (
      <EmptyState illustration={illustration} title="Articles will appear when you're online." />
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title="We couldn’t load the articles."
      message="Please try again in a moment."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

interface NoResultsProps {
  hasMatchesInOtherTopics: boolean;
  onClearTopic: () => void;
  onClearFilters: () => void;
}

export function NoResults({
  hasMatchesInOtherTopics,
  onClearTopic,
  onClearFilters,
}: NoResultsProps): ReactNode {
  const illustration = <StickerHalo name="whale" tone="sleep" />;
  if (hasMatchesInOtherTopics) {
    return (
      <EmptyState
        illustration={illustration}
        title="Nothing in this topic"
        message="Other topics have a match."
      >
        <Button label="Search all topics" variant="tinted" onPress={onClearTopic} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={illustration}
      title="No articles found"
      message="Try fewer or different words."
    >
      <Button label="Show all articles" variant="tinted" onPress={onClearFilters} />
    </EmptyState>
  );
}

export function ArticleNotFound(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={<StickerHalo name="whale" tone="sleep" />}
      title="This article isn’t here"
      message={isOnline ? 'The link may be out of date.' : 'It may appear when you’re back online.'}
    >
      <Button label="Browse articles" onPress={() => router.dismissTo('/articles')} />
    </EmptyState>
  );
}
