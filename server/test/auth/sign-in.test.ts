import { CLI_ACTOR } from "../../src/audit/actor.js";
import { EmployeeAccessService } from "../../src/employees/employee-access.service.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

async function createOneTimeLogin() {
  const { id, login } = await gateway.createEmployee();
  return { login, password: await gateway.get(EmployeeAccessService).resetPassword(id, CLI_ACTOR) };
}

it("ignores the case of a login and the spaces around it", async () => {
  const { id, password } = await gateway.createEmployee({ login: "семёнов" });

  const response = await gateway.requestSignIn({ login: " СЕМЁНОВ ", password });

  expect(response.body).toMatchObject({ login: "семёнов", user: { id } });
});

it("returns only the public fields of the employee", async () => {
  const response = await gateway.requestSignIn(await gateway.createEmployee());

  expect(Object.keys(response.body.user)).toEqual([
    "id",
    "name",
    "department",
    "position",
    "active",
  ]);
});

it("answers a wrong password, an unknown login and an inactive employee alike", async () => {
  const [employee, inactiveEmployee] = [
    await gateway.createEmployee(),
    await gateway.createEmployee({ active: false }),
  ];

  const { body } = await gateway.requestSignIn({ ...employee, password: "wrong password" });

  expect(body).toMatchObject({ status: 401, code: "wrong_credentials" });
  await gateway.requestSignIn({ ...employee, login: "nobody" }).expect(401, body);
  await gateway.requestSignIn(inactiveEmployee).expect(401, body);
});

it("asks for a new password after a one-time password", async () => {
  const response = await gateway.requestSignIn(await createOneTimeLogin());

  expect(response.body).toMatchObject({ status: 403, code: "password_change_required" });
});

it("replaces a one-time password with the new one", async () => {
  const { login, password } = await createOneTimeLogin();

  await gateway.requestSignIn({ login, password, newPassword: "my own password" }).expect(200);

  await gateway.requestSignIn({ login, password, newPassword: "another password" }).expect(401);
  await gateway.requestSignIn({ login, password: "my own password" }).expect(200);
});

it("refuses a password change with a wrong current password", async () => {
  const user = await gateway.createUser();

  const response = await user
    .request("post", "/auth/password")
    .send({ currentPassword: "wrong", newPassword: "a new password" });

  expect(response.body).toMatchObject({ status: 403, code: "wrong_password" });
});

it("keeps only the calling device signed in after a password change", async () => {
  const phone = await gateway.createUser();
  const tablet = await gateway.signIn(phone);

  await phone
    .request("post", "/auth/password")
    .send({ currentPassword: phone.password, newPassword: "a new password" })
    .expect(204);

  await phone.request("get", "/sync").expect(200);
  await tablet.request("get", "/sync").expect(401);
  await gateway.requestSignIn({ login: phone.login, password: "a new password" }).expect(200);
});
