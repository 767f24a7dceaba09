export interface SystemAppearance {
  /** Themes what the system draws for the app: keyboards, pickers, sheets and the navigation bar. */
  setTheme(theme: "system" | "light" | "dark"): void;
}
