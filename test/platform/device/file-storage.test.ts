import { File, Paths } from "expo-file-system";

import { createDeviceFileStorage } from "@/platform/device/file-storage";
import { DiskFullError } from "@/platform/file-storage";

jest.mock("expo-crypto", () => {
  const { randomUUID, webcrypto } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: (algorithm: string, bytes: Uint8Array) => webcrypto.subtle.digest(algorithm, bytes),
    randomUUID,
  };
});

const files = createDeviceFileStorage();
const bytes = new Uint8Array([97, 98, 99]);

afterEach(async () => {
  jest.restoreAllMocks();
  await files.removeAllFiles();
});

it("writes into a new directory and leaves no temporary file", async () => {
  await files.writeBytes("content/a", bytes);

  expect(await files.listFiles("content")).toEqual([{ name: "a", sizeBytes: 3 }]);
  expect(await files.listFiles("temporary")).toEqual([]);
});

it("reads a range across appended parts", async () => {
  await files.appendBytes("partial/a", bytes);
  await files.appendBytes("partial/a", bytes);

  expect([...(await files.readBytes("partial/a", { offset: 2, length: 2 }))]).toEqual([99, 97]);
});

it("hashes a file as lower-case hex", async () => {
  await files.writeBytes("a", bytes);

  expect(await files.hashFile("a")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

it("moves a picked file out of the system's cache directory", async () => {
  const pickedFile = new File(Paths.cache, "photo.jpg");
  pickedFile.write(bytes);

  await files.importFile(pickedFile.uri, "content/a");

  expect(await files.getFileUri("content/a")).toContain(Paths.document.uri);
  expect([await files.getFileSize("content/a"), pickedFile.exists]).toEqual([3, false]);
});

it("refuses a write when the disk is nearly full and keeps the old file", async () => {
  await files.writeBytes("a", bytes);
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(1024);

  await expect(files.writeBytes("a", new Uint8Array(1))).rejects.toThrow(DiskFullError);

  expect(await files.getFileSize("a")).toBe(3);
});

it("uploads by PUT in a foreground session and returns an error status", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 503, body: "Busy", headers: {} });
  const request = {
    url: "https://gateway.test/files/a",
    headers: {},
    signal: new AbortController().signal,
  };

  expect(await files.uploadFile("content/a", request)).toEqual({ status: 503, body: "Busy" });
  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({ httpMethod: "PUT", sessionType: "foreground" }),
  );
});

it("removes the camera's photos along with the app's files", async () => {
  const photo = new File(Paths.cache, "Camera", "page.jpg");
  photo.create({ intermediates: true });

  await files.removeAllFiles();

  expect(photo.exists).toBe(false);
});
