import { render, waitFor } from "@testing-library/react-native";
import { App } from "@/app/app";
import type { FakeDevice } from "@/dev/fakes/fake-device";
import { createFakeServices } from "@/dev/fakes/fake-services";
import { navigationRef } from "@/lib/navigation/navigation";
import type { Services } from "@/lib/services/services";
import { FakeMapView } from "./fake-map-view";

/** Renders the whole app on `device` and resolves once its first screen is shown. */
export async function mountApp(
  device: FakeDevice,
  connection: Pick<Services, "apiUrl" | "realtime">,
) {
  render(<App services={{ ...createFakeServices(device), ...connection, MapView: FakeMapView }} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}
