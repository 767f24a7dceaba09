import { signInCounters } from "../../src/auth/auth.tables.js";
import { TestGateway, useGateway } from "../support/gateway.js";

const gateway = useGateway({ TRUST_PROXY: "1" });

async function startInstance(settings = {}) {
  const instance = new TestGateway({ ...gateway.environment, ...settings });
  await instance.start();
  onTestFinished(() => instance.stop());
  return instance;
}

function failSignIns(instance: TestGateway, login: string, count: number) {
  const failSignIn = () =>
    instance.requestSignIn({ login, password: "wrong" }).set("X-Forwarded-For", "192.0.2.1");
  return Promise.all(Array.from({ length: count }, failSignIn));
}

it("checks only ten of many parallel guesses, across instances", async () => {
  const { login } = await gateway.createEmployee();
  const otherInstance = await startInstance();

  const responses = await Promise.all([
    failSignIns(gateway, login, 8),
    failSignIns(otherInstance, login, 8),
  ]);

  expect(responses.flat().filter(({ status }) => status === 401)).toHaveLength(10);
});

it("tells a throttled client when to retry", async () => {
  const employee = await gateway.createEmployee();
  await failSignIns(gateway, employee.login, 10);

  const response = await gateway.requestSignIn(employee).set("X-Forwarded-For", "192.0.2.1");

  expect(response.body.code).toBe("too_many_requests");
  expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
});

it("lets the employee sign in from another address behind the proxy", async () => {
  const employee = await gateway.createEmployee();
  await failSignIns(gateway, employee.login, 11);

  await gateway.requestSignIn(employee).set("X-Forwarded-For", "192.0.2.2").expect(200);
});

it("ignores X-Forwarded-For when no proxy is trusted", async () => {
  const employee = await gateway.createEmployee();
  const directInstance = await startInstance({ TRUST_PROXY: "" });
  await failSignIns(directInstance, employee.login, 10);

  await directInstance.requestSignIn(employee).set("X-Forwarded-For", "192.0.2.2").expect(429);
});

it("allows sign-in again after the window", async () => {
  const employee = await gateway.createEmployee();
  await failSignIns(gateway, employee.login, 11);
  await gateway.database.update(signInCounters).set({ expiresAt: new Date(0) });

  await gateway.requestSignIn(employee).set("X-Forwarded-For", "192.0.2.1").expect(200);
});
