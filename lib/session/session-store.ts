import { createStore, type StoreApi } from "zustand";
import type { Session, User } from "@/lib/api/generated";
import type { Services } from "@/lib/services/services";
import { SESSION_STORAGE_KEY } from "./storage-key";
import { openUserScope, type UserScope } from "./user-scope";

type SessionEndReason = "signedOut" | "deleted" | "expired";

export interface SessionState {
  session: Session | null;
  scope: UserScope;
  endReason: SessionEndReason | null;
  /** The server closes the socket before it answers a revocation; that is not an expiry. */
  isRevoking: boolean;
  startSession(session: Session): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** An expired session keeps the drafts and queue for the same user's next sign-in. */
  endSession(reason: SessionEndReason): Promise<void>;
  /** Ends the session once `revokeOnServer` resolves. */
  revokeSession(reason: SessionEndReason, revokeOnServer: () => Promise<unknown>): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export async function openSessionStore(services: Services): Promise<SessionStore> {
  const { storage, secureStorage, notifications, device } = services;
  const storedSession: Session | null = JSON.parse(
    (await secureStorage.getItem(SESSION_STORAGE_KEY)) ?? "null",
  );
  const initialScope = await openUserScope(storage, storedSession?.user.id);
  const saveSession = (session: Session): Promise<void> =>
    secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));

  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    scope: initialScope,
    endReason: null,
    isRevoking: false,

    async startSession(session) {
      const anonymousScope = get().scope;
      await saveSession(session);
      set({ session, scope: await openUserScope(storage, session.user.id), endReason: null });
      await anonymousScope.close();
      await anonymousScope.eraseStoredValues();
    },

    async updateUser(user) {
      const { session, endReason } = get();
      if (endReason || session?.user.id !== user.id) return;
      set({ session: { ...session, user } });
      await saveSession({ ...session, user });
    },

    async endSession(reason) {
      const { session, scope, endReason, isRevoking } = get();
      if (!session || endReason || (isRevoking && reason === "expired")) return;
      set({ endReason: reason });

      // Stops push messages even when the server never heard of the sign-out. It needs no answer.
      notifications.unregister().catch(() => undefined);
      await secureStorage.removeItem(SESSION_STORAGE_KEY);
      await scope.close();
      if (reason !== "expired") {
        await scope.eraseStoredValues();
        device.eraseUserFiles();
      }
      set({ session: null, scope: await openUserScope(storage) });
    },

    async revokeSession(reason, revokeOnServer) {
      set({ isRevoking: true });
      try {
        await revokeOnServer();
        await get().endSession(reason);
      } finally {
        set({ isRevoking: false });
      }
    },
  }));
}
