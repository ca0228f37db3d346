import type { Article } from './article-schema';

export interface ArticleTopic {
  id: string;
  label: string;
}

export const ARTICLE_TOPICS = [
  { id: 'first-days', label: 'First days' },
  { id: 'latch', label: 'Latch' },
  { id: 'supply', label: 'Supply' },
  { id: 'pumping', label: 'Pumping' },
  { id: 'breast-pain', label: 'Breast pain' },
  { id: 'bottles', label: 'Bottles' },
  { id: 'work', label: 'Back to work' },
  { id: 'parent-health', label: 'Your health' },
  { id: 'older-babies', label: 'Older babies' },
] as const satisfies readonly ArticleTopic[];

/** A topic that only a newer server knows is labeled from its ID: "night-feeds" is "Night feeds". */
export function getTopicLabel(topicId: string): string {
  const knownTopic = ARTICLE_TOPICS.find(({ id }) => id === topicId);
  return (
    knownTopic?.label ?? topicId.charAt(0).toUpperCase() + topicId.slice(1).replace(/[-_]/g, ' ')
  );
}

/** Returns the topics that `articles` use, in the order of `ARTICLE_TOPICS`, unknown ones last. */
export function listArticleTopics(articles: readonly Article[]): ArticleTopic[] {
  const usedIds = articles.map(({ topic }) => topic);
  const orderedIds = new Set([...ARTICLE_TOPICS.map(({ id }) => id), ...usedIds]);
  return [...orderedIds]
    .filter((id) => usedIds.includes(id))
    .map((id) => ({ id, label: getTopicLabel(id) }));
}
