import { Platform } from "react-native";
import { openDirections } from "@/lib/jobs/directions";

afterEach(() => jest.restoreAllMocks());

describe("openDirections on iOS", () => {
  it.each(["waze:", "comgooglemaps:", "https://maps.apple.com/"])(
    "opens %s when it is the only maps app",
    async (urlPrefix) => {
      jest.replaceProperty(Platform, "OS", "ios");
      const linking = {
        openUrl: async (url: string) => url.startsWith(urlPrefix),
        openSettings: jest.fn(),
      };

      const isOpened = await openDirections(linking, { lat: -23.5, lng: -46.5 });

      expect(isOpened).toBe(true);
    },
  );
});
