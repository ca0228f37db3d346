import { formatCount, listArticleTopics, type Article } from '@baby-tracker/domain';
import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { ArticleRow } from './article-row';
import { createArticleSearch } from './article-search';
import { EmptyLibrary, LoadingBlocks, NoResults } from './empty-states';
import { SearchField } from './search-field';
import { SuggestionCard } from './suggestion-card';
import { useArticleLibrary } from './use-article-library';
import { Chip, ChipScroller } from '../../ui/controls/chip';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { TabHeader } from '../../ui/layout/headers';
import { ListGroup } from '../../ui/layout/list';
import { Screen } from '../../ui/layout/screen';

/** The search field, the topics, the suggestion and the list. */
const SKELETON_HEIGHTS = [50, 40, 168, 360];

function ArticleBrowser({ articles }: { articles: readonly Article[] }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [topicId, setTopicId] = useState<string | null>(null);
  const query = useDeferredValue(searchText).trim();
  const searchArticles = useMemo(() => createArticleSearch(articles), [articles]);
  const matches = useMemo(() => searchArticles(query), [searchArticles, query]);
  const listedArticles = matches.filter(({ topic }) => topicId === null || topic === topicId);
  useAnnouncement(
    query === '' ? undefined : `${formatCount(listedArticles.length, 'article')} found`,
  );

  function clearFilters(): void {
    setSearchText('');
    setTopicId(null);
  }

  return (
    <>
      <SearchField value={searchText} onChange={setSearchText} />
      <ChipScroller label="Topic">
        {[{ id: null, label: 'All' }, ...listArticleTopics(articles)].map(({ id, label }) => (
          <Chip
            key={id ?? ''}
            role="radio"
            label={label}
            isSelected={id === topicId}
            onPress={() => setTopicId(id)}
          />
        ))}
      </ChipScroller>
      {query === '' && topicId === null && <SuggestionCard articles={articles} />}
      {listedArticles.length === 0 ? (
        <NoResults
          hasMatchesInOtherTopics={matches.length > 0}
          onClearTopic={() => setTopicId(null)}
          onClearFilters={clearFilters}
        />
      ) : (
        <ListGroup>
          {listedArticles.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function ArticlesScreen(): ReactNode {
  const { articles, isLoading, refetchArticles } = useArticleLibrary();
  const isEmpty = articles.length === 0;
  return (
    <Screen
      header={
        <TabHeader title="Articles">
          <Chip
            label="Warning signs"
            icon={Stethoscope}
            onPress={() => router.navigate('/warning-signs')}
          />
        </TabHeader>
      }
    >
      {!isEmpty && <ArticleBrowser articles={articles} />}
      {isEmpty && isLoading && <LoadingBlocks heights={SKELETON_HEIGHTS} />}
      {isEmpty && !isLoading && <EmptyLibrary onRetry={refetchArticles} />}
    </Screen>
  );
}
