import { createContext, use } from "react";
import {
  type ColorName,
  type Colors,
  type ColorScheme,
  colorsByScheme,
  tintAlphaByScheme,
} from "@/theme.config";

export const ColorSchemeContext = createContext<ColorScheme>("dark");

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** Returns the translucent background for text or an icon in `color`. */
  getTint(color: ColorName): string;
}

export function useTheme(): Theme {
  const colorScheme = use(ColorSchemeContext);
  const colors = colorsByScheme[colorScheme];
  return {
    colorScheme,
    colors,
    getTint: (color) => colors[color] + tintAlphaByScheme[colorScheme],
  };
}
