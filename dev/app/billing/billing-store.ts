import { createDevStore } from '../dev-stores';
import { INITIAL_BILLING_STATE } from './sandbox-billing-client';

export const sandboxBilling = createDevStore('billing', INITIAL_BILLING_STATE);
