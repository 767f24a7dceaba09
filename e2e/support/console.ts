import type { Page } from "@playwright/test";

import {
  COLLEAGUE_ACCOUNTS,
  DEMO_ACCOUNTS,
  DEMO_ADMINISTRATOR,
} from "../../dev/demo-organisation/accounts";

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const STAFF_FILE =
  "Логин;ФИО;Подразделение;Должность;Кабинет\r\nv.gromov;Виктор Громов;Склад;Кладовщик;12\r\nl.hart;Lucy Hart;Legal;Counsel;7\r\n";

/** Presses the main button of the page's form, in any language. */
async function submitForm(page: Page, values: Record<string, string> = {}) {
  for (const [name, value] of Object.entries(values))
    await page.locator(`[name="${name}"]`).fill(value);
  await Promise.all([
    page.waitForEvent("load"),
    page.locator("main button:is(.filled, .destructive)").click(),
  ]);
}

export async function uploadFile(page: Page, content: string, values?: Record<string, string>) {
  await page
    .locator("[type=file]")
    .setInputFiles({ name: "staff.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
  await submitForm(page, values);
}

export async function signInToConsole(
  page: Page,
  gatewayUrl: string,
  credentials = DEMO_ADMINISTRATOR,
) {
  await page.goto(`${gatewayUrl}/console`);
  await submitForm(page, credentials);
}

/** Opens every console page and state of the demo organisation, and calls `inspectPage` on each. */
export async function visitConsolePages(
  page: Page,
  gatewayUrl: string,
  inspectPage: (name: string) => Promise<void>,
) {
  const openPath = (path: string) => page.goto(`${gatewayUrl}/console/${path}`);
  async function visitPath(name: string, path = name) {
    await openPath(path);
    await inspectPage(name);
  }
  async function followLink(name: string, selector: string) {
    await visitPath(
      name,
      (await page.locator(`main ${selector}`).first().getAttribute("href"))?.replace(
        "/console/",
        "",
      ),
    );
  }
  const suffix = crypto.randomUUID().slice(0, 4);
  const { login, password, id } = DEMO_ACCOUNTS.en;
  const device = {
    id: `phone-${suffix}`,
    platform: "ios",
    model: "iPhone 15",
    appVersion: "1.0.0",
  };
  await page.request.post(`${gatewayUrl}/auth/login`, {
    data: { login, password, newPassword: null, device },
  });

  await visitPath("sign-in");
  await submitForm(page, DEMO_ADMINISTRATOR);
  await inspectPage("overview");
  for (const path of [
    "licence",
    "account",
    "employees",
    "devices",
    "audit",
    "not-found",
    "employees/import",
    "directories/import",
    "certificates/import",
    "certificates/authorities/import",
    "certificates/authorities/new",
  ]) {
    await visitPath(path.replaceAll("/", "-"), path);
  }
  await submitForm(page, { name: "Vektor Group CA" });
  await visitPath("certificates-issue", `certificates/issue?login=${COLLEAGUE_ACCOUNTS.en.login}`);
  await submitForm(page);
  await inspectPage("certificates");
  await followLink("certificates-revoke", "[href$=revoke]");

  await visitPath("employees-no-matches", "employees?query=zzz");
  for (const action of ["profile", "reset-password", "release-seat", "reassign", "deactivate"]) {
    await visitPath(`employees-${action}`, `employees/${id}/${action}`);
  }
  await openPath("employees/new");
  await submitForm(page, { login, name: "Maria Lebedeva", department: "Finance" });
  await inspectPage("employees-new-error");
  await submitForm(page, { login: `m.lebedeva-${suffix}` });
  await inspectPage("employees-password");
  await openPath("employees/import");
  await uploadFile(page, `${STAFF_FILE}l.hart;Lucy Hart;Legal\r\np.orlov;;Склад\r\n`);
  await inspectPage("employees-import-errors");
  await uploadFile(page, STAFF_FILE.replace("v.gromov", `v.gromov-${suffix}`));
  await inspectPage("employees-import-preview");
  await submitForm(page);
  await inspectPage("employees-import-result");

  for (const action of ["", "/revoke", "/wipe"]) {
    await visitPath(`devices-device${action.replace("/", "-")}`, `devices/${device.id}${action}`);
  }
  await visitPath("directories");
  await followLink("directories-records", "a.cell-title");
  await followLink("directories-record", "a.cell-title");
  await followLink("directories-delete", "[href$=delete]");
  await visitPath("document-types");
  await followLink("document-types-edit", "a.cell-title");
  await visitPath("api-keys-new", "api-keys/new");
  await submitForm(page, { name: "ERP" });
  await inspectPage("api-keys-secret");
  await visitPath("api-keys");
  await followLink("api-keys-revoke", "[href$=revoke]");
}
