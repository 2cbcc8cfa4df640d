import { Vibration } from "react-native";
import { createNativeFeedback } from "@/lib/services/native/feedback";

const mockPlayer = { seekTo: jest.fn(async () => undefined), play: jest.fn() };

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => mockPlayer,
}));

it("plays the alert from its start", async () => {
  createNativeFeedback().playAlert();
  await mockPlayer.seekTo.mock.results[0].value;

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalled();
});

it("vibrates with the alert", () => {
  const vibrate = jest.spyOn(Vibration, "vibrate").mockClear();

  createNativeFeedback().playAlert();

  expect(vibrate).toHaveBeenCalledTimes(1);
});
