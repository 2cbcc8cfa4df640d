import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Vibration } from "react-native";
import alertSound from "@/assets/alert.wav";
import type { FeedbackService } from "../services";

// A haptic alone is too faint to notice in a truck cab.
const ALERT_VIBRATION_PATTERN_MS = [0, 400, 200, 400];

export function createNativeFeedback(): FeedbackService {
  // The alert plays over a navigation app's voice, and also with the iPhone's ring switch off.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  const player = createAudioPlayer(alertSound);

  return {
    vibrateSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playAlert() {
      Vibration.vibrate(ALERT_VIBRATION_PATTERN_MS);
      // A player stays at the end of its sound.
      void player.seekTo(0).then(() => player.play());
    },
  };
}
