import { openSettings, openURL } from "expo-linking";
import type { LinkingService } from "../services";

export const nativeLinking: LinkingService = {
  // canOpenURL would need every scheme declared in the manifests; openURL rejects when no app handles it.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
