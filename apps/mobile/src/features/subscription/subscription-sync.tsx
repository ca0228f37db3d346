import { useCallback, useEffect, type ReactNode } from 'react';

import { useCheckout } from './use-checkout';
import { CACHED_ENTITLEMENT, useEntitlement } from './use-entitlement';
import { useServices } from '../../services/services';
import { useForegroundEffect } from '../../services/use-foreground-effect';
import { useAccount } from '../account/use-account';

function useEntitlementCache(): void {
  const { store } = useAccount();
  const { entitlement, isActive, checkStatus, refetchEntitlement } = useEntitlement();
  const hasReachedExpiry = entitlement.isActive && !isActive;

  useEffect(() => {
    if (checkStatus === 'confirmed') {
      // The user did not ask for this write, and the next launch repeats it.
      store.setValue(CACHED_ENTITLEMENT, entitlement).catch(() => undefined);
    }
  }, [checkStatus, entitlement, store]);

  // The server learns of a renewal only when the entitlement is read after its expiry.
  useEffect(() => {
    if (hasReachedExpiry) {
      void refetchEntitlement();
    }
  }, [hasReachedExpiry, refetchEntitlement]);
}

function usePurchaseVerification(): void {
  const { socket } = useAccount();
  const { billingClient } = useServices();
  const { verifyPurchase, verifyUnfinishedPurchases } = useCheckout();

  useEffect(
    () => billingClient.subscribe((purchase) => void verifyPurchase(purchase)),
    [billingClient, verifyPurchase],
  );

  useForegroundEffect(
    useCallback(() => void verifyUnfinishedPurchases(), [verifyUnfinishedPurchases]),
  );

  useEffect(
    () =>
      socket.subscribe(({ type }) => {
        if (type === 'authenticated') {
          void verifyUnfinishedPurchases();
        }
      }),
    [socket, verifyUnfinishedPurchases],
  );
}

/** Keeps the cached entitlement current, and verifies purchases that complete outside the paywall. */
export function SubscriptionSync(): ReactNode {
  useEntitlementCache();
  usePurchaseVerification();
  return null;
}
