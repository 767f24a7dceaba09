import { createEmployee } from "../../test/support/test-gateway";
import { assignProviderLicence, enrolDevice } from "../support/enrol-device";
import { defineScene } from "./support/define-scene";

const path = "/settings/certificates";

defineScene("certificates", { isMain: true, path }, async (context) => {
  await enrolDevice(context, context.account.password);
});

defineScene("certificates-no-licence", { path }, async ({ page, t }) => {
  await page.getByText(t("signing.licenceNote")).waitFor();
});

defineScene("certificates-empty", { isSignedOut: true }, async ({ page, t, gateway, signIn }) => {
  await signIn(await createEmployee(gateway), path);
  await page.getByText(t("signing.noCertificates")).waitFor();
});

defineScene("enrolment-errors", { path }, async (context) => {
  const { page, t } = context;
  await assignProviderLicence(context);
  await page.getByRole("button", { name: t("signing.enrol.action") }).click();
  await page.getByLabel(t("signing.newPin")).fill("135790");
  await page.getByRole("button", { name: t("signing.enrol.submit") }).click();
  await page.getByText(t("signing.pinMismatch")).waitFor();
});

defineScene("remove-certificate", { path }, async (context) => {
  const { page, t, account } = context;
  await enrolDevice(context, account.password);
  await page.getByRole("button", { name: t("signing.remove.action") }).click();
  await page.getByText(t("signing.remove.title")).waitFor();
});
