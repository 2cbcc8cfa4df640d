import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import type { DeviceService } from "../services";
import { openUserFileDirectory } from "./user-files";

export const nativeDevice: DeviceService = {
  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  generateUuid: randomUUID,
  eraseUserFiles: () => openUserFileDirectory().delete(),
  keepScreenAwake() {
    // On Android both calls reject while the app has no activity, when there is no screen to keep on.
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  },
};
