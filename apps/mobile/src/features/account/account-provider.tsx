import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { createAccountConnection } from './account-connection';
import { AccountContext } from './use-account';
import { invalidateLocalQueries } from './use-local-query';
import { invalidateServerQueries } from './use-server-query';
import { AccountStore } from '../../database/account-store';
import { useServices } from '../../services/services';
import { FailureView } from '../../ui/feedback/failure-view';
import { useOverlays } from '../../ui/feedback/overlays';
import { recoverLostAccounts } from '../session/recover-lost-accounts';
import { useSessionStore, type Session } from '../session/session-store';
import { useResource } from '../session/use-resource';

interface AccountProviderProps {
  session: Session;
  children: ReactNode;
}

function ConnectedAccountProvider({
  session,
  store,
  children,
}: AccountProviderProps & { store: AccountStore }): ReactNode {
  const { token, profile, isExpired } = session;
  const services = useServices();
  const sessionStore = useSessionStore();
  const { dismissOverlays } = useOverlays();
  // Without "always", react-query would pause local queries while offline.
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always' },
          mutations: { networkMode: 'always' },
        },
      }),
  );

  const connection = useMemo(
    () =>
      createAccountConnection({
        services,
        store,
        token,
        recoverRecords: (restoreGeneration) =>
          recoverLostAccounts(sessionStore.retainedSessions, {
            services,
            store,
            email: profile.email,
            restoreGeneration,
          }),
        onProfile: (newProfile) => void sessionStore.updateSession(token, { profile: newProfile }),
        onSessionEnd: (reason) => {
          if (reason === 'account_deleted') {
            void sessionStore.endSession(token, () => store.closeAndDelete());
          } else {
            void sessionStore.updateSession(token, { isExpired: true });
          }
        },
      }),
    [profile.email, services, sessionStore, store, token],
  );

  useEffect(
    () => store.subscribe((topic, types) => invalidateLocalQueries(queryClient, topic, types)),
    [queryClient, store],
  );
  useEffect(
    () => connection.socket.subscribe(({ type }) => invalidateServerQueries(queryClient, type)),
    [connection, queryClient],
  );
  useEffect(
    () => (isExpired ? undefined : connection.startConnection(profile.role)),
    [connection, isExpired, profile.role],
  );
  // A dialog or an Undo of this account must not outlive it.
  useEffect(() => dismissOverlays, [dismissOverlays]);

  const account = useMemo(
    () => ({ ...connection, ...session, store }),
    [connection, session, store],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={account}>{children}</AccountContext>
    </QueryClientProvider>
  );
}

/** Opens the account's database, and keeps it in sync for as long as the session is valid. */
export function AccountProvider(props: AccountProviderProps): ReactNode {
  const services = useServices();
  const accountId = props.session.profile.id;
  const storeState = useResource(
    useCallback(() => AccountStore.open(services, accountId), [services, accountId]),
  );
  if (storeState.status === 'failed') {
    return (
      <FailureView
        title="We couldn’t open your log"
        message="Nothing has been lost. If your phone is out of space, free some up and try again."
        actionLabel="Try again"
        onAction={storeState.retryLoading}
      />
    );
  }
  return (
    storeState.status === 'ready' && (
      <ConnectedAccountProvider {...props} store={storeState.resource} />
    )
  );
}
