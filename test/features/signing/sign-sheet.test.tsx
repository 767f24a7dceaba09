import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FAKE_PIN } from "../../fakes/fake-cert-store";
import { openSignSheet, pressSign, signWithPin } from "./sheet-actions";
import { CONTRACT, renderSigningApp } from "./signing-fixture";

const { hashSha256 } = CONTRACT.versions[0]!;

it("queues a device signature over the file's hash, pending until it is confirmed", async () => {
  const app = await renderSigningApp();
  await openSignSheet();

  signWithPin(FAKE_PIN);

  expect(await screen.findByText("Signature pending")).toBeOnTheScreen();
  const cmsBase64 = Buffer.from(`signed:${hashSha256}`).toString("base64");
  expect(await app.sendQueuedItems()).toMatchObject([
    { op: "create", payload: { cmsBase64, kind: "approval" } },
  ]);
  await waitFor(() => expect(screen.queryByText("Signature pending")).toBeNull());
});

it("remembers the last certificate and kind across a restart", async () => {
  const app = await renderSigningApp();
  await app.setOffline(true);
  await openSignSheet();
  fireEvent.press(screen.getByRole("radio", { name: /Server Test CA/ }));
  fireEvent.press(screen.getByRole("radio", { name: "Endorsement" }));

  pressSign();
  await screen.findByText("Signature pending");
  await app.restart("/document/annex");
  await openSignSheet();

  expect(screen.getByRole("radio", { name: /Server Test CA/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Endorsement" })).toBeChecked();
});

it("signs an unsent version offline and sends the signature after it", async () => {
  const app = await renderSigningApp();
  await app.setOffline(true);
  const version = await app.client.files.importFile({
    fileName: "edit.txt",
    bytes: Uint8Array.of(65),
  });
  const payload = {
    documentId: "contract",
    baseVersionId: "contract-1",
    asExtraVersion: false,
    version,
  };
  await app.client.outbox.enqueueActions([
    { entity: "documentVersion", op: "create", entityId: "contract-2", title: "", payload },
  ]);
  await screen.findByText("Version 2");
  await openSignSheet();

  signWithPin(FAKE_PIN);
  await screen.findByText("Signature pending");
  await app.setOffline(false);

  expect(await app.sendQueuedItems()).toMatchObject([
    { entity: "documentVersion" },
    { entity: "signature", payload: { versionId: "contract-2", hashSha256: version.hashSha256 } },
  ]);
});

it("sends nothing after Undo", async () => {
  const app = await renderSigningApp({ hasProviderLicence: false });
  await openSignSheet();
  pressSign();

  fireEvent.press(await screen.findByRole("button", { name: "Undo" }));
  await screen.findByText("Undone");

  expect(await app.sendQueuedItems()).toEqual([]);
});

it("does not remove a certificate whose signature is not sent yet", async () => {
  const app = await renderSigningApp();
  await openSignSheet();
  signWithPin(FAKE_PIN);
  await screen.findByText("Signature pending");
  await app.restart("/settings/certificates");

  fireEvent.press(await screen.findByRole("button", { name: "Remove certificate" }));
  fireEvent.press(screen.getByRole("button", { name: "Remove" }));

  expect(await screen.findByText(/not sent yet/)).toBeOnTheScreen();
});
