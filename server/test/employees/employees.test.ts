import { CLI_ACTOR } from "../../src/audit/actor.js";
import { EmployeesService } from "../../src/employees/employees.service.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

function buildEmployee(id: string, overrides = {}) {
  return { id, login: id, name: "Ivan Petrov", department: "Sales", ...overrides };
}

function putEmployees(...employees: object[]) {
  return gateway.requestIntegration("put", "/integration/employees").send({ employees });
}

it("sends only the employees that a repeated batch changed", async () => {
  const user = await gateway.createUser();
  await putEmployees(buildEmployee("same"), buildEmployee("renamed"));
  const { cursor } = await user.pullAll();

  await putEmployees(
    buildEmployee("same"),
    buildEmployee("renamed", { name: "Ivan Orlov" }),
  ).expect(200, { count: 2 });

  expect((await user.pullAll(cursor)).changes.employees).toEqual([
    { id: "renamed", name: "Ivan Orlov", department: "Sales", position: "", active: true },
  ]);
});

it("does not replace a password with a later initialPassword", async () => {
  await putEmployees(buildEmployee("keeper", { initialPassword: "first password" }));

  await putEmployees(buildEmployee("keeper", { initialPassword: "second password" }));

  await gateway.requestSignIn({ login: "keeper", password: "first password" }).expect(200);
});

it("keeps an employee inactive when a batch omits active", async () => {
  await putEmployees(buildEmployee("leaver", { active: false, initialPassword: "old password" }));

  await putEmployees(buildEmployee("leaver", { department: "Archive" })).expect(200);

  await gateway.requestSignIn({ login: "leaver", password: "old password" }).expect(401);
});

it("applies no row of a batch in which a login is taken", async () => {
  const user = await gateway.createUser();
  const { cursor } = await user.pullAll();

  const response = await putEmployees(
    buildEmployee("valid"),
    buildEmployee("clash", { login: user.login }),
  );

  expect(response.body).toMatchObject({
    code: "login_conflict",
    details: { field: "employees.1.login" },
  });
  expect((await user.pullAll(cursor)).changes.employees).toEqual([]);
});

it("issues one-time passwords only to the new employees of an import", async () => {
  const { login } = await gateway.createEmployee();
  const rows = [login, "newcomer"].map((rowLogin) => ({
    login: rowLogin,
    name: "Olga",
    department: "IT",
  }));

  const result = await gateway.get(EmployeesService).importEmployees(rows, CLI_ACTOR);

  expect(result).toMatchObject({
    createdCount: 1,
    updatedCount: 1,
    issuedPasswords: [{ login: "newcomer" }],
  });
  const password = result.issuedPasswords[0].oneTimePassword;
  await gateway
    .requestSignIn({ login: "newcomer", password, newPassword: "my own password" })
    .expect(200);
});
