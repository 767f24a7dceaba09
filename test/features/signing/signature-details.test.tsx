import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Signature } from "@/api/generated";

import { buildVersion, FAKE_COLLEAGUE } from "../../../dev/fake-gateway/row-builders";
import { ANNEX, CONTRACT, renderSigningApp } from "./signing-fixture";

const { storageKey, hashSha256, sizeBytes } = ANNEX.versions[0]!;

function renderSignedDocument(overrides: Partial<Signature> = {}, versions = CONTRACT.versions) {
  const signature: Signature = {
    id: "signature",
    versionId: "contract-1",
    signerId: FAKE_COLLEAGUE.id,
    kind: "endorsement",
    certThumbprint: "ab".repeat(32),
    certOwner: "M. Ellis",
    certIssuer: "Northgate CA",
    certValidTo: "2030-03-14T12:00:00.000Z",
    signedAt: "2020-01-07T12:00:00.000Z",
    receivedAt: "2020-01-09T12:00:00.000Z",
    valid: true,
    file: { storageKey, hashSha256, sizeBytes },
    ...overrides,
  };
  return renderSigningApp({
    rows: { documents: [{ ...CONTRACT, versions, signatures: [signature] }] },
  });
}

async function openDetails() {
  fireEvent.press(await screen.findByRole("button", { name: /Mark Ellis · Endorsement/ }));
}

it("shows the certificate and the receipt time", async () => {
  await renderSignedDocument();

  await openDetails();

  expect(screen.getByText("Northgate CA")).toBeOnTheScreen();
  expect(screen.getByText(/^9 Jan 2020/)).toBeOnTheScreen();
});

it("does not call an unchecked signature valid", async () => {
  await renderSignedDocument({ valid: null });

  expect(await screen.findByText(/^Not checked · version 1/)).toBeOnTheScreen();
});

it("marks a signature of an older version", async () => {
  await renderSignedDocument({}, [
    ...CONTRACT.versions,
    buildVersion({ documentId: "contract", number: 2 }),
  ]);

  expect(await screen.findByText(/A newer version exists/)).toBeOnTheScreen();
});

it.each([
  ["Share the signed document", "memo.txt"],
  ["Share the signature file", "memo.txt.sig"],
])("%s shares %s", async (name, fileName) => {
  const app = await renderSignedDocument();
  await openDetails();

  fireEvent.press(screen.getByRole("button", { name }));

  await waitFor(() =>
    expect(app.adapters.externalApps.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName }),
    ),
  );
});
