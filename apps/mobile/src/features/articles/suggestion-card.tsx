import {
  countDaysBetween,
  formatSuggestionLabel,
  getReadingMinutes,
  suggestArticle,
  type Article,
} from '@baby-tracker/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openArticle } from './article-row';
import { useToday } from '../../services/use-clock';
import { Sticker } from '../../ui/art/sticker';
import { Touchable } from '../../ui/controls/touchable';
import { HeroCard } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact } from '../../ui/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '../../ui/theme/tokens';
import { useBabies } from '../babies/babies-provider';

/** The one of `articles` that suits the active baby's age. */
export function SuggestionCard({ articles }: { articles: readonly Article[] }): ReactNode {
  const { name, birthDate } = useBabies().activeBaby.payload;
  const today = useToday();
  const cloudSize = useIsCompact() ? 76 : 104;
  const article = suggestArticle(articles, countDaysBetween(birthDate, today));
  if (article === null) {
    return null;
  }
  const label = formatSuggestionLabel(name, birthDate, today);
  const readingTime = `${getReadingMinutes(article)} min read`;
  return (
    <Touchable
      label={`${label}: ${article.title}, ${readingTime}`}
      onPress={() => openArticle(article)}
    >
      <HeroCard tone="sleep">
        <Row align="stretch">
          <Column flex={1} gap={8} justify="space-between">
            <Text variant="captionStrong" color="sleep">
              {label}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
              {article.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {readingTime}
            </Text>
          </Column>
          <Column justify="center">
            <View style={styles.star}>
              <Sticker name="star" size={cloudSize / 2} />
            </View>
            <View style={styles.cloud}>
              <Sticker name="cloud" size={cloudSize} />
            </View>
          </Column>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  star: { alignSelf: 'flex-end', marginRight: 7, marginTop: -3, transform: [{ rotate: '12deg' }] },
  cloud: { marginVertical: -10, transform: [{ rotate: '3deg' }] },
});
