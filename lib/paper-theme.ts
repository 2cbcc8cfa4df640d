import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { type ColorScheme, colorsByScheme, fixedColors, fontFamilies } from "@/theme.config";

/** Maps the tokens onto every Material colour that Paper's controls use, so that no purple remains. */
export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const baseTheme = colorScheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const colors = colorsByScheme[colorScheme];
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      primaryContainer: colors.surfaceVariant,
      onPrimaryContainer: colors.onSurface,
      secondary: colors.onSurfaceVariant,
      secondaryContainer: colors.surfaceVariant,
      onSecondaryContainer: colors.onSurface,
      onBackground: colors.onSurface,
      outlineVariant: colors.outline,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primary,
      backdrop: fixedColors.backdrop,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
