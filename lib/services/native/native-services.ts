import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSocketRealtimeClient } from "@/lib/realtime/socket-realtime-client";
import type { Services } from "../services";
import { getApiUrl } from "./api-url";
import { nativeDevice } from "./device";
import { createNativeFeedback } from "./feedback";
import { GoogleMapView } from "./google-map-view";
import { nativeImagePicker } from "./image-picker";
import { nativeLinking } from "./linking";
import { nativeLocation } from "./location";
import { nativeLocationTracker } from "./location-tracker";
import { createNativeNetwork } from "./network";
import { nativeNotifications } from "./notifications";
import { nativeSecureStorage } from "./secure-storage";
import { nativeSharing } from "./sharing";

export function createNativeServices(): Services {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    MapView: GoogleMapView,
    realtime: createSocketRealtimeClient(apiUrl),
    location: nativeLocation,
    locationTracker: nativeLocationTracker,
    storage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    imagePicker: nativeImagePicker,
    notifications: nativeNotifications,
    network: createNativeNetwork(),
    linking: nativeLinking,
    sharing: nativeSharing,
    feedback: createNativeFeedback(),
    device: nativeDevice,
  };
}
