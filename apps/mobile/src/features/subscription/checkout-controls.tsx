import type { ReactNode } from 'react';

import type { CheckoutResult } from './checkout';
import { LegalLinks, TextLink } from './text-links';
import type { Paywall } from './use-paywall';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/feedback/notice';
import { useAnnouncement } from '../../ui/feedback/use-announcement';
import { Column, Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useIsCompact, type Tone } from '../../ui/theme/theme';
import { useAccount } from '../account/use-account';

function describeResult(result: CheckoutResult): { tone: Tone; message: string } | undefined {
  switch (result.status) {
    case 'subscribed':
      return undefined;
    case 'pending':
      return {
        tone: 'bottle',
        message: 'Your payment is pending. You can call as soon as it goes through.',
      };
    case 'cancelled':
      return { tone: 'neutral', message: 'Purchase cancelled. You weren’t charged.' };
    case 'unconfirmed':
      return {
        tone: 'bottle',
        message:
          'Your purchase is safe, but we couldn’t confirm it yet. Tap Restore purchase in a moment.',
      };
    case 'nothing_to_restore':
      return {
        tone: 'neutral',
        message: 'There’s no subscription to restore on this phone’s store account.',
      };
    case 'store_unreachable':
      return { tone: 'danger', message: 'We couldn’t check with the store. Please try again.' };
    case 'refused':
      return { tone: 'danger', message: result.message };
  }
}

/** The purchase button with its result, the renewal terms, and the links that the stores require. */
export function CheckoutControls({
  paywall,
  variant,
}: {
  paywall: Paywall;
  /** "tinted" is for a screen that has another main button. */
  variant: 'filled' | 'tinted';
}): ReactNode {
  const { selectedOffer, runAction, runningAction, result } = paywall;
  const { isExpired } = useAccount();
  const canVerify = useIsOnline() && !isExpired;
  const canPurchase = selectedOffer !== undefined && canVerify;
  // On a compact screen the period would wrap, so only the plan's card shows it.
  const priceText = useIsCompact() ? selectedOffer?.displayPrice : selectedOffer?.billingTerms;
  const notice = result && describeResult(result);
  // Notice announces only errors.
  useAnnouncement(notice?.tone === 'danger' ? undefined : notice?.message);
  return (
    <Column gap={8}>
      {notice && <Notice {...notice} />}
      <Button
        label={priceText === undefined ? 'Subscribe' : `Subscribe for ${priceText}`}
        variant={variant}
        tone={variant === 'filled' ? 'neutral' : 'pump'}
        isLoading={runningAction === 'purchase'}
        isDisabled={!canPurchase || runningAction === 'restore'}
        onPress={() =>
          selectedOffer && runAction({ type: 'purchase', productId: selectedOffer.productId })
        }
      />
      <Column>
        <Text variant="caption" color="textMuted" align="center">
          Renews automatically until you cancel.
        </Text>
        <Row wraps justify="center">
          <TextLink
            label={runningAction === 'restore' ? 'Restoring…' : 'Restore purchase'}
            isDisabled={runningAction !== null}
            onPress={() => runAction({ type: 'restore' })}
          />
          <LegalLinks />
        </Row>
      </Column>
    </Column>
  );
}
