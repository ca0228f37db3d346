import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection } from './panel-controls';
import { sandboxBilling } from '../billing/billing-store';
import { completePendingPayment, SANDBOX_PAYMENTS } from '../billing/sandbox-billing-client';

export function BillingSection(): ReactNode {
  const { nextPayment, isStoreDown, transaction } = useStore(sandboxBilling);
  return (
    <PanelSection
      title="Sandbox store"
      status={`Transaction: ${transaction?.status ?? 'none'}. The next payment is:`}
    >
      {SANDBOX_PAYMENTS.map((payment) => (
        <PanelButton
          key={payment}
          label={payment}
          isOn={payment === nextPayment}
          onPress={() => sandboxBilling.setState({ nextPayment: payment })}
        />
      ))}
      <PanelButton
        label="Store down"
        isOn={isStoreDown}
        onPress={() => sandboxBilling.setState({ isStoreDown: !isStoreDown })}
      />
      {transaction?.status === 'pending' && (
        <PanelButton
          label="Complete the payment"
          onPress={() => completePendingPayment(sandboxBilling)}
        />
      )}
    </PanelSection>
  );
}
