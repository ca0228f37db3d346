import { getProfileEndpoint } from '@baby-tracker/domain';

import type { RetainedSession, RetainedSessions } from './retained-sessions';
import { ApiError, createApiClient } from '../../api/api-client';
import { AccountStore } from '../../database/account-store';
import { copyAccountRecords } from '../../database/copy-account-records';
import { listCursors } from '../../database/sync-repository';
import type { Services } from '../../services/services';

/** `store` and `email` are those of the account that is signed in. */
interface RecoveryContext {
  services: Services;
  store: AccountStore;
  email: string;
  restoreGeneration: string;
}

/** Rejects if the server gives no answer about `token`. */
async function isAccountDeleted(services: Services, token: string): Promise<boolean> {
  const api = createApiClient(services, { token, onSessionEnd: () => undefined });
  const result = await api.sendRequest(getProfileEndpoint, {});
  const code = result.status === 'refused' ? result.code : null;
  if (result.status !== 'ok' && code !== 'account_deleted' && code !== 'unauthorized') {
    throw new ApiError(result);
  }
  return code === 'account_deleted';
}

/** Returns whether the database file of `session` is gone, because it was copied or its account deleted. */
async function recoverAccount(
  session: RetainedSession,
  { services, store, restoreGeneration }: RecoveryContext,
): Promise<boolean> {
  const isDeleted = await isAccountDeleted(services, session.token);
  const previousStore = await AccountStore.open(services, session.accountId);
  let isFileObsolete = isDeleted;
  try {
    const cursors = await listCursors(previousStore.reader);
    const predatesRestore = cursors.every(
      (cursor) => cursor.restoreGeneration !== restoreGeneration,
    );
    if (!isDeleted && predatesRestore) {
      await copyAccountRecords(previousStore, store);
      isFileObsolete = true;
    }
  } finally {
    await (isFileObsolete ? previousStore.closeAndDelete() : previousStore.close());
  }
  return isFileObsolete;
}

/**
 * After a restore from a backup that predates an account, its address signs in to a new account ID.
 * This moves the records of such an earlier account into `context.store`. It is safe to run again.
 */
export async function recoverLostAccounts(
  retainedSessions: RetainedSessions,
  context: RecoveryContext,
): Promise<void> {
  for (const session of retainedSessions.listSessions(context.email)) {
    const isSignedInAgain = session.accountId === context.store.accountId;
    if (isSignedInAgain || (await recoverAccount(session, context))) {
      await retainedSessions.removeSession(session.accountId);
    }
  }
}
