import { useStore } from "zustand";
import type { User } from "@/lib/api/generated";
import type { SessionState } from "@/lib/session/session-store";
import { useRuntime } from "./use-runtime";

export function useSession<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useRuntime().sessionStore, select);
}

export function useCurrentUser(): User {
  const user = useSession((state) => state.session?.user);
  if (!user) throw new Error("useCurrentUser was called with no session");
  return user;
}
