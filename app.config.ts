import type { ExpoConfig } from "expo/config";

import { ios as permissionTexts } from "./assets/locales/en.json";
import { version } from "./package.json";

// Any other value builds the production variant, so a mistyped value never allows HTTP.
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = `${process.env.APP_ID ?? "app.paraph.mobile"}${isDevelopment ? ".dev" : ""}`;
const buildNumber = process.env.APP_BUILD_NUMBER ?? "1";

const BRAND_COLOR = "#FFE14D";

const config: ExpoConfig = {
  name: "Paraph",
  slug: "paraph",
  version,
  scheme: "paraph",
  platforms: ["ios", "android"],
  icon: "./assets/images/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: "./assets/locales/en.json", ru: "./assets/locales/ru.json" },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: permissionTexts.NSLocalNetworkUsageDescription,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopment },
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
  },
  plugins: [
    // Listed first, because mods run in reverse order and this one undoes part of a later plugin.
    "./plugins/without-remote-push.ts",
    "./plugins/without-ios-backup.ts",
    ["./plugins/with-async-storage-size.ts", { sizeMegabytes: 1024 }],
    [
      "./plugins/with-application-xml.ts",
      { attribute: "dataExtractionRules", fileName: "data-extraction-rules.xml" },
    ],
    [
      "./plugins/with-application-xml.ts",
      {
        attribute: "networkSecurityConfig",
        fileName: `network-security-${isDevelopment ? "development" : "production"}.xml`,
      },
    ],
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    [
      "expo-font",
      { fonts: ["./assets/fonts/Inter-Regular.ttf", "./assets/fonts/Inter-Medium.ttf"] },
    ],
    "@react-native-community/datetimepicker",
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-localization", { supportedLocales: ["en", "ru"] }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#1A1A1A" }],
    ["expo-local-authentication", { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      "expo-secure-store",
      { faceIDPermission: permissionTexts.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#121212" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { isHttpAllowed: isDevelopment, bugsnagApiKey: process.env.BUGSNAG_API_KEY },
};

export default config;
