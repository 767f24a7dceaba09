import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Jest performs no layout, so FlashList receives a viewport that holds 30 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 1800 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

jest.mock("@/features/viewer/dom/pdf-view", () => jest.requireActual("./mock-dom-component"));
jest.mock("@/features/viewer/dom/docx-view", () => jest.requireActual("./mock-dom-component"));
jest.mock("@/features/viewer/dom/rich-text-view", () => jest.requireActual("./mock-dom-component"));
jest.mock("@/features/viewer/dom/rich-text-editor", () =>
  jest.requireActual("./mock-dom-component"),
);

// Answers arrive over real sockets, and a test's first render also compiles the screens.
configure({ asyncUtilTimeout: 10_000 });
// Those answers race with the manual clock on a busy machine. The first failure is still printed.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// @exodus/bytes takes Node's Buffer as proof of a full TextDecoder, and Expo's decodes only UTF-8.
// It detects the platform once, so it is loaded without Buffer, as on a phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual("@exodus/bytes/utf8.js");
Object.assign(globalThis, { Buffer: nodeBuffer });
