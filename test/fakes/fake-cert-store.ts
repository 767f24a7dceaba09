import { CertStoreError, MAX_PIN_ATTEMPTS } from "@/platform/cert-store";
import type {
  CertificateInfo,
  CertStore,
  CertStoreAccount,
  IssuedCertificate,
} from "@/platform/cert-store";

export const FAKE_PIN = "246810";

export const FAKE_DEVICE_CERTIFICATE: CertificateInfo = {
  thumbprint: "d".repeat(64),
  owner: "Anna Belova",
  issuer: "Device Test CA",
  validFrom: "2020-01-01T12:00:00.000Z",
  validTo: "2049-03-14T12:00:00.000Z",
  location: "device",
  isRevoked: false,
};

/** Holds one fixed device certificate. Its "signature" is the text `signed:<hash>`. */
export class FakeCertStore implements CertStore {
  private pin = FAKE_PIN;
  private attemptCount = 0;

  constructor(
    private readonly getAccount: () => CertStoreAccount,
    private certificate: CertificateInfo | null = FAKE_DEVICE_CERTIFICATE,
  ) {}

  async list() {
    const { hasProviderLicence, syncedCertificates } = this.getAccount();
    const serverCertificates = syncedCertificates
      .filter(({ location }) => location === "server")
      .map((certificate) => ({ ...certificate, isLocked: false }));
    if (!hasProviderLicence || !this.certificate) return serverCertificates;
    const isLocked = this.attemptCount >= MAX_PIN_ATTEMPTS;
    return [{ ...this.certificate, isLocked }, ...serverCertificates];
  }

  async sign(hash: string, thumbprint: string, pin: string) {
    this.checkPin(thumbprint, pin);
    return new TextEncoder().encode(`signed:${hash}`);
  }

  async enrolKey(pin: string, requestCertificate: (csr: string) => Promise<IssuedCertificate>) {
    this.certificate = (await requestCertificate("Y3Ny")).certificate;
    this.pin = pin;
    this.attemptCount = 0;
  }

  async changePin(thumbprint: string, currentPin: string, newPin: string) {
    this.checkPin(thumbprint, currentPin);
    this.pin = newPin;
  }

  async removeKey(thumbprint: string) {
    if (this.certificate?.thumbprint === thumbprint) this.certificate = null;
  }

  private checkPin(thumbprint: string, pin: string) {
    if (this.certificate?.thumbprint !== thumbprint) throw new CertStoreError("key_missing");
    if (this.attemptCount >= MAX_PIN_ATTEMPTS) throw new CertStoreError("key_locked");
    this.attemptCount = pin === this.pin ? 0 : this.attemptCount + 1;
    if (this.attemptCount === 0) return;
    const remainingAttempts = MAX_PIN_ATTEMPTS - this.attemptCount;
    throw new CertStoreError(remainingAttempts > 0 ? "wrong_pin" : "key_locked", remainingAttempts);
  }
}
