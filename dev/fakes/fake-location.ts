import type { LocationService } from "@/lib/services/location";
import { type LocationTracker, TRACKING_INTERVAL_MS } from "@/lib/services/location-tracker";
import type { FakeDevice } from "./fake-device";

export function createFakeLocationService({ state }: FakeDevice): LocationService {
  return {
    getAccess: async () => state.getState().locationAccess,
    async requestAccess() {
      state.setState({ locationAccess: state.getState().locationPromptResult });
      return state.getState().locationAccess;
    },
    async getCurrentPosition() {
      const { position, positionDelayMs } = state.getState();
      if (positionDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, positionDelayMs));
      if (!position) throw new Error("No GPS fix");
      return position;
    },
  };
}

export function createFakeLocationTracker(device: FakeDevice): LocationTracker {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    async start({ onPosition, onError }) {
      function reportPosition(): void {
        const { position } = device.state.getState();
        if (position) void onPosition(position);
        else onError();
      }
      clearInterval(timer);
      timer = setInterval(reportPosition, TRACKING_INTERVAL_MS);
      device.isTrackingLocation = true;
      reportPosition();
    },
    async stop() {
      clearInterval(timer);
      device.isTrackingLocation = false;
    },
  };
}
