import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Makes Android Back call `onBack` instead of leaving the screen. `undefined` restores the default. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    // The newest listener runs first, and NavigationContainer adds its own after a child's effect.
    let subscription: { remove(): void } | undefined;
    const timer = setTimeout(() => {
      subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBack());
    });
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, [isEnabled]);
}
