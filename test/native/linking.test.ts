import { openURL } from "expo-linking";
import { nativeLinking } from "@/lib/services/native/linking";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

it("resolves with true when an app opens the URL", async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  expect(await nativeLinking.openUrl("tel:190")).toBe(true);
});

it("resolves with false when no app handles the URL", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("No Activity found"));

  expect(await nativeLinking.openUrl("tel:190")).toBe(false);
});
