import { HOUR_MS, mergeArticles, type Article } from '@baby-tracker/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readArticleCache, refreshArticleCache } from './article-cache';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-is-online';

interface ArticleLibraryState {
  articles: Article[];
  /** True while the cache or the server can still add to `articles`. */
  isLoading: boolean;
  refetchArticles: () => Promise<unknown>;
}

/** Returns the bundled articles at once, then updates them from the cache and from the server. */
export function useArticleLibrary(): ArticleLibraryState {
  const { bundledArticles, files, server } = useServices();
  const cacheQuery = useQuery({
    queryKey: ['articles', 'cache'],
    queryFn: () => readArticleCache(files),
    staleTime: Infinity,
  });
  const serverQuery = useQuery({
    queryKey: ['articles', 'server'],
    queryFn: () => refreshArticleCache({ files, server }),
    enabled: useIsOnline(),
    staleTime: HOUR_MS,
    retry: 1,
    meta: { refetchOn: ['authenticated'] },
  });
  const fetchedArticles = (serverQuery.data ?? cacheQuery.data)?.articles;
  const articles = useMemo(
    () => mergeArticles(bundledArticles, fetchedArticles ?? []),
    [bundledArticles, fetchedArticles],
  );
  return {
    articles,
    isLoading: cacheQuery.isPending || serverQuery.isFetching,
    refetchArticles: () => serverQuery.refetch(),
  };
}
