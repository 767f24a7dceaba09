import {
  findExpiringCertificate,
  getCertificateStatus,
} from "@/features/signing/certificate-status";

import { FAKE_DEVICE_CERTIFICATE } from "../../fakes/fake-cert-store";

const NOW = new Date("2027-03-01T12:00:00.000Z");
const certificate = { ...FAKE_DEVICE_CERTIFICATE, isLocked: false };
const expiring = { ...certificate, validTo: "2027-03-20T12:00:00.000Z" };

it.each([
  ["valid", { validTo: "2027-04-01T12:00:00.000Z" }],
  ["expiring", { validTo: "2027-03-31T12:00:00.000Z" }],
  ["expiring", { validTo: "2027-03-01T12:00:00.000Z" }],
  ["expired", { validTo: "2027-03-01T11:59:59.999Z" }],
  ["notYetValid", { validFrom: "2027-03-02T12:00:00.000Z" }],
  ["revoked", { isRevoked: true }],
  ["locked", { isLocked: true }],
])("returns %s for %j", (expectedStatus, overrides) => {
  expect(getCertificateStatus({ ...certificate, ...overrides }, NOW)).toBe(expectedStatus);
});

it("does not warn of a certificate that has a successor", () => {
  expect(findExpiringCertificate([expiring, certificate], NOW)).toBeUndefined();
});

it("warns of a device certificate although a server certificate is valid", () => {
  expect(findExpiringCertificate([expiring, { ...certificate, location: "server" }], NOW)).toBe(
    expiring,
  );
});
