import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { languageSetting } from "@/features/connect/language-setting";
import { themeSetting } from "@/features/profile/theme-setting";
import { i18n } from "@/i18n";
import { useAdapters, useAppSelector } from "@/state/app-state-provider";
import { colorsByScheme } from "@/theme/colors";
import { ColorSchemeContext } from "@/theme/theme";

/** Applies the stored language and theme to the app and to the system's own dialogs. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useAdapters();
  const language = useAppSelector(languageSetting.selectValue);
  const theme = useAppSelector(themeSetting.selectValue);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = theme === "system" ? systemScheme : theme;
  const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
  const { background } = colorsByScheme[colorScheme];

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => appearance.setTheme(theme), [appearance, theme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
        {children}
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
