import { fireEvent, screen } from "@testing-library/react-native";

import { getContentPath } from "@/sync/files/content-path";

import { buildCertificate } from "../../../dev/fake-gateway/row-builders";
import { FAKE_PIN } from "../../fakes/fake-cert-store";
import { openSignSheet, pressSign, signWithPin } from "./sheet-actions";
import { CONTRACT, renderSigningApp } from "./signing-fixture";

const { hashSha256 } = CONTRACT.versions[0]!;

it("does not let an expired certificate be picked", async () => {
  const expired = buildCertificate({ validTo: "2020-01-01T00:00:00.000Z" });
  await renderSigningApp({ hasProviderLicence: false, rows: { certificates: [expired] } });

  await openSignSheet();

  expect(screen.getByRole("radio", { name: /Expired/ })).toBeDisabled();
  expect(screen.getAllByRole("button", { name: "Sign" }).at(-1)).toBeDisabled();
});

it("counts down wrong PINs and locks the certificate at the fifth", async () => {
  const app = await renderSigningApp();
  await openSignSheet();

  for (const remainingAttempts of [4, 3, 2, 1]) {
    signWithPin("000000");
    await screen.findByText(new RegExp(`Wrong PIN. ${remainingAttempts} attempt`));
  }
  signWithPin("000000");

  expect(await screen.findByText(/The key is locked/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: /Locked/ })).toBeDisabled();
  expect(await app.sendQueuedItems()).toEqual([]);
});

it("does not sign on the device without the file", async () => {
  const app = await renderSigningApp();
  await app.setOffline(true);
  await openSignSheet();

  signWithPin(FAKE_PIN);

  expect(await screen.findByText(/Could not download “Supply contract”/)).toBeOnTheScreen();
});

it("does not sign a file that changed on the device", async () => {
  const app = await renderSigningApp();
  await app.client.files.downloadVersion(CONTRACT.versions[0]!);
  await app.adapters.files.writeBytes(getContentPath(hashSha256), Uint8Array.of(1));
  await openSignSheet();

  signWithPin(FAKE_PIN);

  expect(await screen.findByText(/is damaged/)).toBeOnTheScreen();
});

it("shows a failed write and queues nothing", async () => {
  const app = await renderSigningApp({ hasProviderLicence: false });
  await openSignSheet();
  app.adapters.storage.setWritesFailing(true);

  pressSign();

  expect(await screen.findByRole("alert", { name: /Could not save/ })).toBeOnTheScreen();
  expect(screen.queryByText("Signature pending")).toBeNull();
});

it("replaces a refused signature with a new one", async () => {
  const app = await renderSigningApp();
  await app.syncNow();
  app.gateway.refuseNextItem(422, "certificate_revoked");
  await openSignSheet();
  signWithPin(FAKE_PIN);
  await screen.findByText("Signature pending");
  await app.sendQueuedItems();
  await screen.findByText(/The certificate has been revoked/);

  await openSignSheet();
  fireEvent.press(screen.getByRole("radio", { name: /Server Test CA/ }));
  pressSign();
  await screen.findByText("Signature pending");

  expect(await app.sendQueuedItems()).toMatchObject([{ op: "sign" }]);
  expect(screen.queryByText(/The certificate has been revoked/)).toBeNull();
});
