import { setItemAsync } from "expo-secure-store";
import { nativeSecureStorage } from "@/lib/services/native/secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  setItemAsync: jest.fn(),
}));

it("stores a value that stays readable while the screen is locked", async () => {
  await nativeSecureStorage.setItem("session", "value");

  expect(setItemAsync).toHaveBeenCalledWith("session", "value", {
    keychainAccessible: "after-first-unlock",
  });
});
