import type { SystemAppearance } from "@/platform/appearance";

export const previewAppearance: SystemAppearance = {
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  },
};
