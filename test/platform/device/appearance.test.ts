import { Appearance } from "react-native";

import { deviceAppearance } from "@/platform/device/appearance";

it.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("sets theme %s as colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  deviceAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
