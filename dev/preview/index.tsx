import "./preview.css";
import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { FakeDevice } from "@/dev/fakes/fake-device";
import { FakeRealtimeClient } from "@/dev/fakes/fake-realtime-client";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { i18n } from "@/lib/i18n/i18n";
import { navigateTo, navigationRef } from "@/lib/navigation/navigation";
import { createSocketRealtimeClient } from "@/lib/realtime/socket-realtime-client";
import type { Services } from "@/lib/services/services";
import { browserSharing, fileInputImagePicker, tabStorage } from "./browser-services";
import { reportFontScale } from "./font-scale";
import { LeafletMapView } from "./map/leaflet-map-view";
import { showIncomingSms } from "./sms-inbox";

const options = window.previewOptions ?? {};
const apiUrl = options.apiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
const fakeRealtime = new FakeRealtimeClient();
const device = new FakeDevice({
  languageCodes: navigator.languages.map((language) => language.slice(0, 2)),
  ...options.device,
});

const services: Services = {
  ...createFakeServices(device),
  apiUrl,
  MapView: (props) => <LeafletMapView apiUrl={apiUrl} {...props} />,
  realtime: options.usesFakeRealtime ? fakeRealtime : createSocketRealtimeClient(apiUrl),
  storage: tabStorage,
  secureStorage: tabStorage,
  ...(!options.device?.imagePickResult && { imagePicker: fileInputImagePicker }),
  sharing: browserSharing,
};

window.ononline = window.onoffline = () => device.state.setState({ isOnline: navigator.onLine });
services.network.subscribe((isOnline) => fakeRealtime.setReachable(isOnline));
window.preview = {
  device,
  fakeRealtime,
  navigateTo,
  reportFontScale,
  isReady: () => navigationRef.isReady(),
  changeLanguage: (locale) => void i18n.changeLanguage(locale),
};

showIncomingSms(apiUrl);
registerRootComponent(() => <App services={services} />);
