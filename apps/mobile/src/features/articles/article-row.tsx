import { getReadingMinutes, getTopicLabel, joinDetails, type Article } from '@baby-tracker/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArticleAppearance } from './article-appearance';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/layout/list';
import { useIsCompact, useToneColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

export function openArticle({ id }: Article): void {
  router.navigate({ pathname: '/article', params: { id } });
}

function Thumbnail({ article }: { article: Article }): ReactNode {
  const { tone, icon } = getArticleAppearance(article);
  const { tint, accent } = useToneColors(tone);
  const size = useIsCompact() ? 56 : 68;
  return (
    <View style={[styles.thumbnail, { width: size, height: size, backgroundColor: tint }]}>
      <View style={[styles.circle, { backgroundColor: accent }]} />
      <Icon glyph={icon} size={30} color={tone} />
    </View>
  );
}

export function ArticleRow({ article }: { article: Article }): ReactNode {
  return (
    <ListRow
      title={article.title}
      detail={joinDetails([getTopicLabel(article.topic), `${getReadingMinutes(article)} min`])}
      leading={<Thumbnail article={article} />}
      trailing={null}
      onPress={() => openArticle(article)}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    top: '-32%',
    right: '-26%',
    width: '82%',
    height: '82%',
    borderRadius: RADIUS.pill,
    opacity: 0.32,
  },
});
