import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { StoreApi } from "zustand";
import { configureApiClient } from "./api/configure-client";
import { i18n } from "./i18n/i18n";
import { openPersistentStore } from "./persistent-store";
import { DEFAULT_PREFERENCES, type Preferences, resolveLocale } from "./preferences";
import { restoreServerClock } from "./server-clock";
import type { Services } from "./services/services";
import { openSessionStore, type SessionStore } from "./session/session-store";

export interface Runtime {
  services: Services;
  sessionStore: SessionStore;
  preferencesStore: StoreApi<Preferences>;
  stop(): void;
}

/** Loads what the first screen needs from the device. It makes no network call. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const [sessionStore, preferencesStore] = await Promise.all([
    openSessionStore(services),
    openPersistentStore(services.storage, "preferences", DEFAULT_PREFERENCES),
    restoreServerClock(services.storage),
  ]);
  const stop = configureApiClient(services, sessionStore);

  const applyLanguage = ({ language }: Preferences): Promise<unknown> =>
    i18n.changeLanguage(resolveLocale(language, services.device.getLanguageCodes()));
  preferencesStore.subscribe(applyLanguage);
  await applyLanguage(preferencesStore.getState());

  onlineManager.setEventListener((setOnline) => services.network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });

  return { services, sessionStore, preferencesStore, stop };
}
