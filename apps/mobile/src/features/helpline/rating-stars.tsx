import { CALL_RATINGS, formatCount } from '@baby-tracker/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../ui/controls/touchable';
import { Row } from '../../ui/layout/stacks';
import { useColors } from '../../ui/theme/theme';

export type Rating = (typeof CALL_RATINGS)[number];

function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  const { bottle, textMuted } = useColors();
  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.3}
        color={isFilled ? bottle.strong : textMuted}
        fill={isFilled ? bottle.accent : 'none'}
      />
    </View>
  );
}

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`Rated ${rating} out of 5`} gap={2}>
      {CALL_RATINGS.map((starRating) => (
        <RatingStar key={starRating} size={18} isFilled={starRating <= rating} />
      ))}
    </Row>
  );
}

export function RatingPicker({
  value,
  onChange,
}: {
  value: Rating | null;
  onChange: (rating: Rating) => void;
}): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Rating" gap={0} justify="center">
      {CALL_RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-checked={rating === value}
          label={formatCount(rating, 'star')}
          onPress={() => onChange(rating)}
          style={styles.option}
        >
          <RatingStar size={42} isFilled={value !== null && rating <= value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', maxWidth: 60, paddingVertical: 8 },
});
