/** Packages that ship ES modules or untranspiled source, which Jest must transform. */
const ESM_PACKAGES = ["@noble", "@peculiar", "asn1js", "@exodus", "mime"];
const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "@hugeicons",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
];

const PLATFORM_TESTS = ["<rootDir>/test/{acceptance,platform/device}/**/*.test.{ts,tsx}"];
const PLATFORM_DIRECTORIES = ["<rootDir>/test/acceptance/", "<rootDir>/test/platform/device/"];

const commonConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
  },
};

const reactNativeConfig = {
  ...commonConfig,
  moduleNameMapper: {
    ...commonConfig.moduleNameMapper,
    // Metro takes this source too. Babel cannot find the worklets in the CommonJS build.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup-react-native.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

module.exports = {
  // With a cold cache, the first test of a file transforms every route.
  testTimeout: 120_000,
  projects: [
    {
      ...commonConfig,
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: PLATFORM_DIRECTORIES,
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
    },
    {
      ...reactNativeConfig,
      displayName: "ios",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/test/**/*.test.tsx", ...PLATFORM_TESTS],
    },
    {
      ...reactNativeConfig,
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: PLATFORM_TESTS,
    },
  ],
};
