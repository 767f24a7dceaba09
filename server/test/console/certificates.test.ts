import { exportPkcs12, issueWithOpenSsl } from "../certificates/openssl.js";
import { TestGateway, useGateway } from "../support/gateway.js";
import { type ConsoleClient, openConsole } from "./console-client.js";

const gateway = useGateway({ SIGNING_KEY_ENCRYPTION_KEY: Buffer.alloc(32).toString("base64") });
let client: ConsoleClient;

const root = issueWithOpenSsl({ name: "Outside", extension: "basicConstraints=CA:true" });
const leaf = issueWithOpenSsl({
  name: "Anna",
  extension: "keyUsage=digitalSignature",
  issuer: root,
});
const leafPkcs12 = exportPkcs12(leaf, "-passout pass:secret");

beforeAll(async () => {
  client = await openConsole(gateway);
});

function uploadAuthority(file: string | Buffer, content: string, password = "") {
  return client.upload("/console/certificates/authorities/import", file, { content, password });
}

it("imports an employee's PKCS #12 file under an uploaded root", async () => {
  const user = await gateway.createUser();

  await uploadAuthority(root.cert, "withoutKey");
  await client.upload("/console/certificates/import", leafPkcs12, {
    login: user.login,
    content: "withKey",
    password: "secret",
  });

  expect((await user.pullAll()).changes.certificates).toMatchObject([
    { issuer: "Outside", location: "server" },
  ]);
});

it("shows a wrong password beside the password field", async () => {
  const { text } = await uploadAuthority(leafPkcs12, "withKey", "other");

  expect(text).toMatch(/id="password-note"[^>]*>The password is wrong/);
});

it.each([
  ["a PEM file sent as PKCS #12", root.cert, "withKey", "This is not a PFX or P12 file"],
  ["a PKCS #12 file sent as PEM", leafPkcs12, "withoutKey", "This is not a PEM or CER certificate"],
  ["a bundle", root.cert + leaf.cert, "withoutKey", "The file holds several certificates"],
  ["a person's certificate", leaf.cert, "withoutKey", "This certificate cannot issue others"],
])("names the cause when an authority's file is %s", async (_case, file, content, expected) => {
  expect((await uploadAuthority(file, content)).text).toContain(expected);
});

it("reports on Overview that another encryption key cannot read the CA's key", async () => {
  await client.post("/console/certificates/authorities/new", { name: "Northwind CA" });
  const otherGateway = new TestGateway({
    ...gateway.environment,
    SIGNING_KEY_ENCRYPTION_KEY: Buffer.alloc(32, 1).toString("base64"),
  });
  await otherGateway.start();
  onTestFinished(() => otherGateway.stop());

  const { text } = await otherGateway.request("get", "/console").set("Cookie", client.cookie);

  expect(text).toContain("Keys are unreadable");
});
