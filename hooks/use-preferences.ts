import { useStore } from "zustand";
import type { Preferences } from "@/lib/preferences";
import { useRuntime } from "./use-runtime";

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferencesStore } = useRuntime();
  return [useStore(preferencesStore), preferencesStore.setState];
}
