import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { nativeDevice } from "@/lib/services/native/device";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: null }, { languageCode: "pt" }, { languageCode: "en" }],
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it("lists the known language codes in order", () => {
  expect(nativeDevice.getLanguageCodes()).toEqual(["pt", "en"]);
});

it("keeps the screen awake", () => {
  nativeDevice.keepScreenAwake();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

it("lets the screen turn off when released", () => {
  const releaseScreen = nativeDevice.keepScreenAwake();

  releaseScreen();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
