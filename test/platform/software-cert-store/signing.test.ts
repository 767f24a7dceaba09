import { FAKE_DEVICE_CERTIFICATE } from "../../fakes/fake-cert-store";
import { verifyWithOpenSsl } from "../../support/openssl";
import {
  CONTENT,
  createEnrolledStore,
  HASH,
  PIN,
  ROOT_PEM,
  THUMBPRINT,
} from "./cert-store-fixture";

const SERVER_CERTIFICATE = {
  ...FAKE_DEVICE_CERTIFICATE,
  thumbprint: "5".repeat(64),
  location: "server" as const,
};

describe("signing", () => {
  it("produces a detached CAdES signature that OpenSSL verifies", async () => {
    const { certStore } = await createEnrolledStore();

    const signature = await certStore.sign(HASH, THUMBPRINT, PIN);

    expect(verifyWithOpenSsl({ signature, content: CONTENT, root: ROOT_PEM })).toEqual(CONTENT);
  });

  it("produces a signature that OpenSSL refuses for other content", async () => {
    const { certStore } = await createEnrolledStore();

    const signature = await certStore.sign(HASH, THUMBPRINT, PIN);

    expect(() => verifyWithOpenSsl({ signature, content: "other", root: ROOT_PEM })).toThrow(
      /content verify error/,
    );
  });

  it("returns the signatures of a batch in the order of its hashes", async () => {
    const { certStore } = await createEnrolledStore();

    const [, signature = ""] = await certStore.signBatch(["0".repeat(64), HASH], THUMBPRINT, PIN);

    expect(verifyWithOpenSsl({ signature, content: CONTENT, root: ROOT_PEM })).toEqual(CONTENT);
  });

  it("refuses to sign without a provider licence", async () => {
    const { certStore, account } = await createEnrolledStore();
    account.hasProviderLicence = false;

    await expect(certStore.sign(HASH, THUMBPRINT, PIN)).rejects.toMatchObject({
      code: "licence_required",
    });
  });

  it("refuses to sign with a removed key", async () => {
    const { certStore } = await createEnrolledStore();
    await certStore.removeKey(THUMBPRINT);

    await expect(certStore.sign(HASH, THUMBPRINT, PIN)).rejects.toMatchObject({
      code: "key_missing",
    });
  });

  it("keeps the previous key when enrolment fails", async () => {
    const { certStore } = await createEnrolledStore();

    await expect(
      certStore.enrolKey("000000", () => Promise.reject(new Error("offline"))),
    ).rejects.toThrow("offline");

    await expect(certStore.sign(HASH, THUMBPRINT, PIN)).resolves.toBeInstanceOf(Uint8Array);
  });
});

describe("list", () => {
  it("returns only server certificates without a provider licence", async () => {
    const { certStore, account } = await createEnrolledStore();
    account.syncedCertificates = [FAKE_DEVICE_CERTIFICATE, SERVER_CERTIFICATE];
    account.hasProviderLicence = false;

    expect(await certStore.list()).toMatchObject([{ location: "server" }]);
  });

  it("omits the certificate of another device", async () => {
    const { certStore, account } = await createEnrolledStore();
    account.syncedCertificates = [{ ...SERVER_CERTIFICATE, location: "device" }];

    expect(await certStore.list()).toMatchObject([{ thumbprint: THUMBPRINT }]);
  });

  it("omits a key that another account left in the secure store", async () => {
    const { certStore, account } = await createEnrolledStore();
    account.accountId = "boris";

    expect(await certStore.list()).toEqual([]);
  });

  it("reports a revocation that arrived by sync", async () => {
    const { certStore, account } = await createEnrolledStore();
    account.syncedCertificates = [{ ...FAKE_DEVICE_CERTIFICATE, isRevoked: true }];

    expect(await certStore.list()).toMatchObject([{ isRevoked: true }]);
  });
});
