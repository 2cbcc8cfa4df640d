import { Dimensions } from "react-native";

let fontScale = 1;

// A browser always reports a scale of 1. This listener is the first, so the app's own see the change.
Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));

/** Makes the app lay itself out for `scale`. It does not enlarge the text. */
export function reportFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
}
