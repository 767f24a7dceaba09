const lightColors = {
  background: "#FFFFFF",
  surface: "#F5F5F5",
  border: "#EBEBEB",
  textPrimary: "#1A1A1A",
  textSecondary: "#6B6B6B",
  /** Secondary text on a `textPrimary` background. */
  textSecondaryInverse: "#BDBDBD",
  accent: "#FFE14D",
  accentSurface: "#FFF8D6",
  onAccent: "#1A1A1A",
  danger: "#C62828",
  dangerSurface: "#FDEEEE",
  success: "#1E7B4F",
  successSurface: "#E8F5EE",
  info: "#2450D8",
  infoSurface: "#ECF0FD",
  backdrop: "rgba(0, 0, 0, 0.4)",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const darkColors: Colors = {
  background: "#121212",
  surface: "#1F1F1F",
  border: "#2B2B2B",
  textPrimary: "#F2F2F2",
  textSecondary: "#A3A3A3",
  textSecondaryInverse: "#5C5C5C",
  accent: "#FFE14D",
  accentSurface: "#332D0F",
  onAccent: "#1A1A1A",
  danger: "#FF8A80",
  dangerSurface: "#361B1A",
  success: "#6FD39E",
  successSurface: "#14291E",
  info: "#93ADFF",
  infoSurface: "#1A2140",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export type Tone = "neutral" | "accent" | "warning" | "danger" | "success" | "info";

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: "surface", foreground: "textPrimary" },
  accent: { background: "accent", foreground: "onAccent" },
  warning: { background: "accentSurface", foreground: "textPrimary" },
  danger: { background: "dangerSurface", foreground: "danger" },
  success: { background: "successSurface", foreground: "success" },
  info: { background: "infoSurface", foreground: "info" },
};
