import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createCheckout, type Checkout } from './checkout';
import { ENTITLEMENT_QUERY_KEY } from './use-entitlement';
import { useServices } from '../../services/services';
import { useAccount } from '../account/use-account';

export function useCheckout(): Checkout {
  const { api, profile } = useAccount();
  const { billingClient } = useServices();
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      createCheckout({
        api,
        billingClient,
        accountId: profile.id,
        async onEntitlement(entitlement) {
          // A request that is already under way may have been answered before the purchase.
          await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
          queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
        },
      }),
    [api, billingClient, profile.id, queryClient],
  );
}
