import { createStore, useStore, type StoreApi } from 'zustand';
import type { Session, User } from '../core/api/generated/types';
import type { Services, StoredSession } from '../core/device/services';
import { createRequiredContext } from '../ui/createRequiredContext';

export interface ActiveSession extends StoredSession {
  /** The account as sign-in returned it. A restored session reads it from the query cache. */
  initialUser?: User;
}

interface SessionState {
  isRestoring: boolean;
  session: ActiveSession | null;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  /** Removes the token and all of the member's data from the device. */
  endSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore({ sessionStorage, storage, documents }: Services): SessionStore {
  return createStore<SessionState>(setState => ({
    isRestoring: true,
    session: null,
    async restoreSession() {
      // An unreadable keychain leads to sign-in, which overwrites the entry.
      const session = await sessionStorage.readSession().catch(() => null);
      setState({ session, isRestoring: false });
    },
    async startSession({ token, user }) {
      await storage.clear();
      await sessionStorage.writeSession({ token, userId: user.id });
      setState({ session: { token, userId: user.id, initialUser: user } });
    },
    async endSession() {
      setState({ session: null });
      await Promise.all([
        sessionStorage.clearSession(),
        storage.clear(),
        documents.deleteDownloads(),
      ]);
    },
  }));
}

export const [SessionStoreContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStoreContext');

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useSessionStore(), selector);
}
