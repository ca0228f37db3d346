import { parseJsonAs, profileSchema } from '@baby-tracker/domain';
import { createContext, use } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadRetainedSessions, type RetainedSessions } from './retained-sessions';
import type { SecureStorage } from '../../services/secure-storage';

export const SESSION_STORAGE_KEY = 'session';

const sessionSchema = v.object({
  token: v.string(),
  profile: profileSchema,
});

export interface Session extends v.InferOutput<typeof sessionSchema> {
  /**
   * The server has refused `token`. Logging goes on, and sync waits for a new sign-in.
   * It is not restored at launch, so the server is asked again and can report a deleted account.
   */
  isExpired?: boolean;
}

export interface SessionStore {
  state: StoreApi<Session | null>;
  retainedSessions: RetainedSessions;
  /** Retains the session that it replaces if that is another account's, whose database file stays. */
  saveSession: (session: Session) => Promise<void>;
  /** Does nothing unless `token` is still the session's, so a late response cannot revive one. */
  updateSession: (token: string, fields: Partial<Session>) => Promise<void>;
  /**
   * Leaves the account's screens, runs `releaseData`, and only then forgets the token. If the app is
   * killed in between, the next launch still has the token and learns again that the account is gone.
   */
  endSession: (token: string, releaseData: () => Promise<void>) => Promise<void>;
}

export async function readStoredSession(secureStorage: SecureStorage): Promise<Session | null> {
  return parseJsonAs(sessionSchema, await secureStorage.getItem(SESSION_STORAGE_KEY));
}

export async function loadSessionStore(secureStorage: SecureStorage): Promise<SessionStore> {
  const storedSession = await readStoredSession(secureStorage);
  const state = createStore(() => storedSession);
  const retainedSessions = await loadRetainedSessions(secureStorage);

  async function saveSession(session: Session): Promise<void> {
    const previousSession = state.getState();
    if (previousSession !== null && previousSession.profile.id !== session.profile.id) {
      await retainedSessions.addSession(previousSession);
    }
    state.setState(session, true);
    await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  return {
    state,
    retainedSessions,
    saveSession,
    async updateSession(token, fields) {
      const session = state.getState();
      if (
        session?.token === token &&
        JSON.stringify({ ...session, ...fields }) !== JSON.stringify(session)
      ) {
        await saveSession({ ...session, ...fields });
      }
    },
    async endSession(token, releaseData) {
      if (state.getState()?.token !== token) {
        return;
      }
      state.setState(null, true);
      try {
        await releaseData();
      } finally {
        await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(null));
      }
    },
  };
}

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext);
  if (sessionStore === null) {
    throw new Error('useSessionStore requires a SessionStoreContext ancestor');
  }
  return sessionStore;
}

/** Returns null while signed out. */
export function useSession(): Session | null {
  return useStore(useSessionStore().state);
}
