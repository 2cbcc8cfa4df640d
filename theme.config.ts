// The design tokens. They feed NativeWind (tailwind.config.ts), Paper and React Navigation.

const darkColors = {
  background: "#111315",
  surface: "#1C1F22",
  surfaceVariant: "#2A2E33",
  outline: "#303338",
  onSurface: "#F3F4F6",
  onSurfaceVariant: "#B4B9C1",
  primary: "#FF6A00",
  onPrimary: "#1A0E00",
  primaryText: "#FF8533",
  info: "#60A5FA",
  success: "#34D399",
  warning: "#FBBF24",
  error: "#F87171",
  tertiary: "#A78BFA",
  star: "#FBBF24",
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "dark" | "light";

const lightColors: Colors = {
  background: "#FAFAFA",
  surface: "#FFFFFF",
  surfaceVariant: "#F0F1F3",
  outline: "#E5E7EB",
  onSurface: "#1A1A1A",
  onSurfaceVariant: "#5F6672",
  primary: "#FF6A00",
  onPrimary: "#1A0E00",
  primaryText: "#B84700",
  info: "#1D4ED8",
  success: "#047857",
  warning: "#A15C07",
  error: "#C81E1E",
  tertiary: "#6D28D9",
  star: "#D97706",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** The hexadecimal alpha of a tinted background, low enough to keep 4.5:1 under its own colour. */
export const tintAlphaByScheme: Record<ColorScheme, string> = { dark: "24", light: "12" };

/** Colours that are the same in both schemes. */
export const fixedColors = {
  white: "#FFFFFF",
  black: "#111315",
  backdrop: "#000000A6",
  offlineBanner: "#FBBF24",
  route: "#3B82F6",
  mercosulBlue: "#123C9C",
  legacyPlate: "#C9CDD2",
};

export const gradients = {
  primary: ["#FF8C2E", "#FF6A00"],
  earnings: ["#7038EE", "#4F1FC8"],
} as const;

export const mapColorsByScheme = {
  dark: {
    land: "#171A1D",
    water: "#0D1821",
    minorRoad: "#292E34",
    majorRoad: "#3F464F",
    label: "#9AA1AB",
  },
  light: {
    land: "#ECEEF1",
    water: "#C6DCEE",
    minorRoad: "#FFFFFF",
    majorRoad: "#CFD4DB",
    label: "#5F6672",
  },
};

export const fontFamilies = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

export const typography = {
  hero: { fontSize: 36, lineHeight: 44, fontFamily: fontFamilies.bold },
  display: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  smallStrong: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  captionStrong: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
};

export const radii = { control: 14, card: 16, sheet: 24 };

export const sizes = {
  screenMargin: 16,
  contentGap: 12,
  touchTarget: 48,
  button: 54,
  jobButton: 64,
};
