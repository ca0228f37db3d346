import {
  getLocalDate,
  getReadingMinutes,
  getTopicLabel,
  joinDetails,
  type Article,
} from '@baby-tracker/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { getArticleAppearance } from './article-appearance';
import { ArticleNotFound, LoadingBlocks } from './empty-states';
import { Markdown } from './markdown';
import { useArticleLibrary } from './use-article-library';
import { CardLabel, HeroCard } from '../../ui/layout/card';
import { StackHeader } from '../../ui/layout/headers';
import { ListGroup, ListRow } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';
import { Column } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useFormatter } from '../forms/use-formatter';
import { SourceList } from '../guidance/source-links';

/** The title card and the first paragraphs. */
const SKELETON_HEIGHTS = [180, 108, 80, 160];

function ArticleContent({ article }: { article: Article }): ReactNode {
  const { formatDate } = useFormatter();
  const { tone, icon } = getArticleAppearance(article);
  // `updatedAt` is written as a date, which parses to midnight UTC.
  const updateDate = getLocalDate(article.updatedAt, 'UTC');
  return (
    <Column gap={20}>
      <HeroCard tone={tone}>
        <CardLabel
          icon={icon}
          tone={tone}
          label={joinDetails([
            getTopicLabel(article.topic),
            `${getReadingMinutes(article)} min read`,
          ])}
        />
        <Text variant="title" role="heading">
          {article.title}
        </Text>
        <Text color="textMuted">{article.summary}</Text>
      </HeroCard>
      <Markdown markdown={article.bodyMarkdown} tone={tone} />
      <ListGroup>
        <ListRow
          title="Warning signs"
          detail="When you or your baby need a doctor"
          icon={Stethoscope}
          tone="bottle"
          onPress={() => router.navigate('/warning-signs')}
        />
      </ListGroup>
      <SourceList sources={article.sources} />
      <Text variant="caption" color="textMuted" align="center">
        Updated {formatDate(updateDate)}. This is general information, and doesn’t replace advice
        from your own doctor or midwife.
      </Text>
    </Column>
  );
}

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { articles, isLoading } = useArticleLibrary();
  const article = articles.find((candidate) => candidate.id === id);
  return (
    <Screen header={<StackHeader />}>
      {article && <ArticleContent article={article} />}
      {!article && isLoading && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {!article && !isLoading && <ArticleNotFound />}
    </Screen>
  );
}
