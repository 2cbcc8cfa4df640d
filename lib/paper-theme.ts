import { configureFonts, type MD3Theme } from "react-native-paper";
import { type ColorScheme, colorsByScheme, fixedColors, fontFamilies } from "@/theme.config";

type PaperTheme = Pick<MD3Theme, "dark" | "fonts"> & { colors: Partial<MD3Theme["colors"]> };

/**
 * Maps the tokens onto every Material colour that the app's Paper controls use. It extends no base
 * theme, because importing one adds all of Paper to the bundle.
 */
export function createPaperTheme(colorScheme: ColorScheme): PaperTheme {
  const colors = colorsByScheme[colorScheme];
  const { surface } = colors;
  return {
    dark: colorScheme === "dark",
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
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
      shadow: fixedColors.black,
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
