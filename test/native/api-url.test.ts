import Constants from "expo-constants";
import { getApiUrl } from "@/lib/services/native/api-url";

jest.mock("expo-constants", () => ({ __esModule: true, default: {} }));

function setConfig(expoConfig: object) {
  Object.assign(Constants, { expoConfig });
}

it("uses the API_URL of the build", () => {
  setConfig({ extra: { apiUrl: "https://api.pisca.example" }, hostUri: "192.168.0.12:8081" });

  expect(getApiUrl()).toBe("https://api.pisca.example");
});

it("addresses the development machine by the host in the QR code", () => {
  setConfig({ extra: { apiPort: "3000" }, hostUri: "192.168.0.12:8081" });

  expect(getApiUrl()).toBe("http://192.168.0.12:3000");
});

it("names the missing variable in a build without one", () => {
  setConfig({ extra: {} });

  expect(getApiUrl).toThrow("API_URL");
});
