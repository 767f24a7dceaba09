import { readBuildSettings } from "@/platform/device/build-settings";

jest.mock("expo-constants", () => ({
  get expoConfig() {
    return jest.requireActual("../../../app.config").default;
  },
}));

afterEach(() => {
  delete process.env.APP_VARIANT;
  jest.resetModules();
});

it.each([
  ["development", true],
  ["production", false],
  ["", false],
])("with APP_VARIANT '%s', isHttpAllowed is %s", (variant, expected) => {
  process.env.APP_VARIANT = variant;

  expect(readBuildSettings().extra.isHttpAllowed).toBe(expected);
});
