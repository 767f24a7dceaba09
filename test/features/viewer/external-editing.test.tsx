import { screen } from "@testing-library/react-native";

import type { ExternalFile } from "@/platform/external-apps";

import type { FakeAdapters } from "../../fakes/fake-adapters";
import { pressButton, renderFile } from "./render-document";

function saveInPlace({ files }: FakeAdapters, { uri }: ExternalFile, text: string) {
  return files.writeBytes(uri.slice(files.rootUri.length), Buffer.from(text));
}

it("makes a version from a file that the other app saved in place", async () => {
  const app = await renderFile("edit", "budget.xlsx", "Original");
  app.adapters.externalApps.editFile.mockImplementation((file) =>
    saveInPlace(app.adapters, file, "Edited"),
  );

  await pressButton("Open in another app");

  await screen.findByText("Saved as a new version");
  expect(await app.listUploadedVersions()).toEqual([
    { baseVersionId: app.version.id, text: "Edited" },
  ]);
});

it("makes exactly one version when the other app saves only a copy", async () => {
  const app = await renderFile("edit", "budget.xlsx", "Original");
  await pressButton("Open in another app");
  await screen.findByText(/No changes came back/);
  expect(await app.listUploadedVersions()).toEqual([]);
  const uri = app.adapters.files.addSystemCacheFile("copy.xlsx", Buffer.from("Edited"));
  app.adapters.filePicker.pickFile.mockResolvedValue({ uri, fileName: "copy.xlsx", sizeBytes: 6 });

  await pressButton("Import edited file");

  await screen.findByText("Saved as a new version");
  expect(await app.listUploadedVersions()).toEqual([
    { baseVersionId: app.version.id, text: "Edited" },
  ]);
});

it("offers changes that were saved while the app was not running", async () => {
  const app = await renderFile("edit", "budget.xlsx", "Original");
  await pressButton("Open in another app");
  await screen.findByText(/No changes came back/);
  await saveInPlace(app.adapters, app.adapters.externalApps.editFile.mock.calls[0][0], "Edited");

  await app.restart(app.path);
  await pressButton("Save as new version");

  await screen.findByText("Saved as a new version");
  expect(await app.listUploadedVersions()).toMatchObject([{ text: "Edited" }]);
});

it("names the limit when the imported file is too large", async () => {
  const { adapters } = await renderFile("edit", "budget.xlsx", "Original");
  adapters.filePicker.pickFile.mockResolvedValue({
    uri: "file:///big",
    fileName: "big.xlsx",
    sizeBytes: 52_428_801,
  });

  await pressButton("Import edited file");

  expect(await screen.findByText(/larger than 50\sMB/)).toBeOnTheScreen();
});
