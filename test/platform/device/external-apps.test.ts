import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deviceExternalApps } from "@/platform/device/external-apps";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const file = {
  uri: "file:///mock/document/a.doc",
  fileName: "a.doc",
  mime: "application/msword",
};

beforeEach(() => jest.resetAllMocks());

it("sends Android an EDIT intent with read and write access to a content URI", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

  await deviceExternalApps.editFile(file);

  expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.EDIT", {
    data: new File(file.uri).contentUri,
    type: file.mime,
    flags: 3,
  });
});

it("opens the share sheet on Android when no app handles the intent", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"));

  await deviceExternalApps.openFile(file);

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: file.mime }),
  );
});

it("opens the share sheet on iOS", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await deviceExternalApps.editFile(file);

  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(startActivityAsync).not.toHaveBeenCalled();
});

it("takes an intent's type from the file name when the stored type is generic", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });

  await deviceExternalApps.openFile({ ...file, mime: "application/octet-stream" });

  expect(jest.mocked(startActivityAsync).mock.lastCall?.[1]?.type).toBe("application/msword");
});
