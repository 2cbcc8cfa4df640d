import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { usePreferences } from "@/hooks/use-preferences";
import { ColorSchemeContext } from "@/hooks/use-theme";
import { createPaperTheme } from "@/lib/paper-theme";
import { type Colors, colorsByScheme } from "@/theme.config";

/** "#FF6A00" becomes "255 106 0", the form that tailwind.config.ts expects. */
function convertToChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function createColorVariables(colors: Colors): Record<string, string> {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [`--${name}`, convertToChannels(color)]),
    ),
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const [{ appearance }] = usePreferences();
  const colorScheme = appearance === "system" ? systemScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);
  const colorVariables = useMemo(
    () => createColorVariables(colorsByScheme[colorScheme]),
    [colorScheme],
  );

  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ColorSchemeContext>
  );
}
