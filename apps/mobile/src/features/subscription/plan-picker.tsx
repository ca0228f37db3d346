import type { PlanOffer } from '@baby-tracker/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Paywall } from './use-paywall';
import { useIsOnline } from '../../services/use-is-online';
import { Touchable } from '../../ui/controls/touchable';
import { Notice } from '../../ui/feedback/notice';
import { Skeleton } from '../../ui/feedback/skeleton';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { RADIUS } from '../../ui/theme/tokens';

const CARD_HEIGHT = 100;
const MIN_CARD_WIDTH = 130;

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

function PlanCard({ offer, isSelected, onPress }: PlanCardProps): ReactNode {
  const { surface, primary } = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${offer.title}, ${offer.billingTerms}`}
      onPress={onPress}
      style={[
        styles.card,
        {
          flexBasis: MIN_CARD_WIDTH * fontScale,
          backgroundColor: surface,
          borderColor: isSelected ? primary : surface,
        },
      ]}
    >
      <Row justify="space-between" style={styles.title}>
        <Text variant="label">{offer.title}</Text>
        <Icon
          glyph={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      </Row>
      <Text variant="heading">{offer.displayPrice}</Text>
      <Text variant="caption" color="textMuted">
        {offer.priceDetail}
      </Text>
    </Touchable>
  );
}

export function PlanPicker({ paywall }: { paywall: Paywall }): ReactNode {
  const { offers, selectedOffer, selectProduct, reloadOffers } = paywall;
  const isOnline = useIsOnline();
  if (offers === undefined) {
    return (
      <Row accessible role="progressbar" aria-label="Loading plans" gap={12}>
        <Skeleton height={CARD_HEIGHT} />
        <Skeleton height={CARD_HEIGHT} />
      </Row>
    );
  }
  if (offers.length === 0) {
    return isOnline ? (
      <Notice
        tone="danger"
        message="We couldn’t load the plans and their prices."
        action={{ label: 'Try again', onPress: reloadOffers }}
      />
    ) : (
      <Notice icon={Store} message="Plans and prices will appear when you’re online." />
    );
  }
  return (
    <Row wraps role="radiogroup" aria-label="Plan" gap={12} align="stretch">
      {offers.map((offer) => (
        <PlanCard
          key={offer.productId}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => selectProduct(offer.productId)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CARD_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  title: { marginBottom: 6 },
});
