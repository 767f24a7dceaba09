import { administratorSessions } from "../../src/administrators/administrators.tables.js";
import { runCli } from "../support/cli.js";
import { useGateway } from "../support/gateway.js";
import { ConsoleClient, createAdministrator, openConsole } from "./console-client.js";

const gateway = useGateway({ PUBLIC_URL: "https://example.com/paraph/" });

it("signs in with the password that admin:create prints", async () => {
  const { stdout } = await runCli(["admin:create", "Root"], { environment: gateway.environment });

  const response = await new ConsoleClient(gateway).signIn({
    login: "root",
    password: stdout.trim(),
  });

  expect(response.get("Location")).toBe("/paraph/console");
});

it("limits the session cookie to HTTPS and to the console under the subpath", async () => {
  const response = await new ConsoleClient(gateway).signIn(await createAdministrator(gateway));

  expect(response.get("Set-Cookie")?.[0]).toMatch(
    /; Path=\/paraph\/console; HttpOnly; Secure; SameSite=Lax$/,
  );
});

it("keeps the subpath in every address on a page", async () => {
  const { text } = await (await openConsole(gateway)).get("/console");

  const addresses = [...text.matchAll(/(?:href|src|action)="([^#"]+)"/g)].map((match) =>
    match[1].slice(0, 15),
  );
  expect(new Set(addresses)).toEqual(new Set(["/paraph/console"]));
});

it("shows the setup link for PUBLIC_URL", async () => {
  const { text } = await (await openConsole(gateway)).get("/console");

  expect(text).toContain("paraph://connect?server=https%3A%2F%2Fexample.com%2Fparaph%2F");
});

it("refuses the right password after ten wrong ones", async () => {
  const credentials = await createAdministrator(gateway);
  const client = new ConsoleClient(gateway);
  for (let count = 0; count < 10; count += 1)
    await client.signIn({ ...credentials, password: "wrong" });

  expect((await client.signIn(credentials)).status).toBe(429);
});

it("does not accept an employee's password", async () => {
  const { login, password } = await gateway.createEmployee();

  expect((await new ConsoleClient(gateway).signIn({ login, password })).text).toContain(
    "The login or password is wrong",
  );
});

it("ends the session at sign-out", async () => {
  const client = await openConsole(gateway);
  const { cookie } = client;

  await client.post("/console/sign-out");

  await gateway.request("get", "/console").set("Cookie", cookie).expect(303);
});

it("refuses an expired session", async () => {
  const client = await openConsole(gateway);

  await gateway.database.update(administratorSessions).set({ expiresAt: new Date(0) });

  expect((await client.get("/console")).status).toBe(303);
});

it("ends other sessions when the password changes", async () => {
  const credentials = await createAdministrator(gateway);
  const [client, otherClient] = [new ConsoleClient(gateway), new ConsoleClient(gateway)];
  await client.signIn(credentials);
  await otherClient.signIn(credentials);

  await client.post("/console/account", {
    password: credentials.password,
    newPassword: "another one",
    confirmation: "another one",
  });

  expect([
    (await client.get("/console")).status,
    (await otherClient.get("/console")).status,
  ]).toEqual([200, 303]);
});
