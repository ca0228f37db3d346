import { buildPlanOffers, listPlansEndpoint, type PlanOffer } from '@baby-tracker/domain';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { CheckoutResult } from './checkout';
import { useCheckout } from './use-checkout';
import { getDataOrThrow } from '../../api/api-client';
import { useServices } from '../../services/services';
import { useRegionSettings } from '../../services/use-clock';
import { playSuccessHaptic } from '../../ui/haptics';
import { useAccount } from '../account/use-account';

type CheckoutAction = { type: 'purchase'; productId: string } | { type: 'restore' };

export interface Paywall {
  /** Undefined while loading, and empty if the plans or their prices could not be loaded. */
  offers: PlanOffer[] | undefined;
  reloadOffers: () => Promise<unknown>;
  selectedOffer: PlanOffer | undefined;
  selectProduct: (productId: string) => void;
  runAction: (action: CheckoutAction) => Promise<unknown>;
  runningAction: CheckoutAction['type'] | null;
  /** The result of the last action, until the next one starts. */
  result: CheckoutResult | undefined;
}

function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { api } = useAccount();
  const { billingClient } = useServices();
  const { locale } = useRegionSettings();
  return useQuery({
    queryKey: ['plan-offers', locale],
    async queryFn() {
      const { plans } = getDataOrThrow(await api.sendRequest(listPlansEndpoint, {}));
      const prices = await billingClient.listPrices(plans.map(({ productId }) => productId));
      return buildPlanOffers(plans, prices, locale);
    },
    retry: false,
    meta: { refetchOn: ['authenticated'] },
  });
}

export function usePaywall({
  initialProductId,
  onSubscribed,
}: {
  initialProductId?: string;
  onSubscribed: () => void;
}): Paywall {
  const { purchasePlan, restorePurchases } = useCheckout();
  const offersQuery = usePlanOffers();
  const [selectedProductId, selectProduct] = useState(initialProductId);
  const mutation = useMutation({
    mutationFn: (action: CheckoutAction) =>
      action.type === 'purchase' ? purchasePlan(action.productId) : restorePurchases(),
  });
  const offers = offersQuery.data ?? (offersQuery.isError ? [] : undefined);

  function handleResult({ status }: CheckoutResult): void {
    if (status === 'subscribed') {
      playSuccessHaptic();
      onSubscribed();
    }
  }

  return {
    offers,
    reloadOffers: offersQuery.refetch,
    selectedOffer: offers?.find(({ productId }) => productId === selectedProductId) ?? offers?.[0],
    selectProduct,
    // Unlike a callback of `useMutation`, this one does not run after the screen has closed.
    runAction: (action) => mutation.mutateAsync(action, { onSuccess: handleResult }),
    runningAction: mutation.isPending ? mutation.variables.type : null,
    result: mutation.data,
  };
}
