import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { SigningCertificate } from "@/platform/cert-store";

const EXPIRY_WARNING_DAYS = 30;

type CertificateStatus = "valid" | "expiring" | "expired" | "notYetValid" | "revoked" | "locked";

export function getCertificateStatus(
  certificate: SigningCertificate,
  now: Date,
): CertificateStatus {
  const validTo = new Date(certificate.validTo);
  if (certificate.isRevoked) return "revoked";
  if (validTo < now) return "expired";
  if (certificate.isLocked) return "locked";
  if (now < new Date(certificate.validFrom)) return "notYetValid";
  return differenceInCalendarDays(validTo, now) <= EXPIRY_WARNING_DAYS ? "expiring" : "valid";
}

export function isCertificateUsable(certificate: SigningCertificate, now: Date): boolean {
  const status = getCertificateStatus(certificate, now);
  return status === "valid" || status === "expiring";
}

/** Usable ones first; among those, the device's, then the one that is valid the longest. */
export function sortCertificates(
  certificates: readonly SigningCertificate[],
  now: Date,
): SigningCertificate[] {
  const getRank = (certificate: SigningCertificate): number =>
    (isCertificateUsable(certificate, now) ? 0 : 2) + (certificate.location === "device" ? 0 : 1);
  return [...certificates].sort(
    (left, right) =>
      getRank(left) - getRank(right) || Date.parse(right.validTo) - Date.parse(left.validTo),
  );
}

/** The first certificate that ends soon and has no successor in the same location. */
export function findExpiringCertificate(
  certificates: readonly SigningCertificate[],
  now: Date,
): SigningCertificate | undefined {
  const hasSuccessor = ({ location }: SigningCertificate): boolean =>
    certificates.some(
      (other) => other.location === location && getCertificateStatus(other, now) === "valid",
    );
  return certificates.find(
    (certificate) =>
      getCertificateStatus(certificate, now) === "expiring" && !hasSuccessor(certificate),
  );
}
