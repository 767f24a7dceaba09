import { Appearance } from "react-native";

import type { SystemAppearance } from "../appearance";

export const deviceAppearance: SystemAppearance = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
