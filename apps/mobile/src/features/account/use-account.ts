import { createContext, use } from 'react';

import type { AccountConnection } from './account-connection';
import type { AccountStore } from '../../database/account-store';
import type { Session } from '../session/session-store';

export interface Account extends Session, Omit<AccountConnection, 'startConnection'> {
  store: AccountStore;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) {
    throw new Error('useAccount requires an AccountProvider ancestor');
  }
  return account;
}
