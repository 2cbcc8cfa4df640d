import "@/global.css";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "@/components/ui/toast-provider";
import { RuntimeContext } from "@/hooks/use-runtime";
import { type Runtime, startRuntime } from "@/lib/runtime";
import type { Services } from "@/lib/services/services";
import { RootNavigator } from "./navigation/root-navigator";
import { ThemeProvider } from "./theme-provider";

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [runtime, setRuntime] = useState<Runtime>();

  useEffect(() => {
    void startRuntime(services).then(setRuntime);
  }, [services]);
  useEffect(() => runtime?.stop, [runtime]);

  // The native splash screen stays up until the first view is rendered.
  if (!runtime || !(areFontsLoaded || fontError)) return null;

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ToastProvider>
                <RootNavigator />
              </ToastProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
