import { getDocumentAsync } from "expo-document-picker";

import { deviceFilePicker } from "@/platform/device/file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("returns a copy of the picked file, whose size may be unknown", async () => {
  const asset = { uri: "file:///cache/a.pdf", name: "a.pdf", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceFilePicker.pickFile()).toEqual({
    uri: asset.uri,
    fileName: "a.pdf",
    sizeBytes: null,
  });
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
});

it("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFilePicker.pickFile()).toBeNull();
});
