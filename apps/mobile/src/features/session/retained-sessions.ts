import { idSchema, parseJsonAs, type SignIn } from '@baby-tracker/domain';
import * as v from 'valibot';

import type { SecureStorage } from '../../services/secure-storage';

const STORAGE_KEY = 'retainedSessions';

const retainedSessionSchema = v.object({
  accountId: idSchema,
  email: v.string(),
  /** Serves only to ask the server whether the account was deleted. */
  token: v.string(),
});
export type RetainedSession = v.InferOutput<typeof retainedSessionSchema>;

/** The last session of each account that is signed out but still has a database file on this phone. */
export interface RetainedSessions {
  listSessions: (email: string) => RetainedSession[];
  addSession: (session: SignIn) => Promise<void>;
  removeSession: (accountId: string) => Promise<void>;
}

export async function loadRetainedSessions(
  secureStorage: SecureStorage,
): Promise<RetainedSessions> {
  let sessions =
    parseJsonAs(v.array(retainedSessionSchema), await secureStorage.getItem(STORAGE_KEY)) ?? [];

  function listOtherSessions(accountId: string): RetainedSession[] {
    return sessions.filter((session) => session.accountId !== accountId);
  }

  async function saveSessions(newSessions: RetainedSession[]): Promise<void> {
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(newSessions));
    sessions = newSessions;
  }

  return {
    listSessions: (email) => sessions.filter((session) => session.email === email),
    addSession: ({ token, profile: { id, email } }) =>
      saveSessions([...listOtherSessions(id), { accountId: id, email, token }]),
    removeSession: (accountId) => saveSessions(listOtherSessions(accountId)),
  };
}
