import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { colorsByScheme, type Colors, type ColorScheme } from "./colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** The scheme in effect: the user's choice, or the system's when there is none. */
export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useAppColorScheme()];
}

/** Builds a style sheet per scheme once, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useAppColorScheme()];
  };
}
