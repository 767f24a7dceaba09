export const DEMO_ORGANISATION_NAME = "Vektor Group";

type DemoAccount = { id: string; login: string; password: string };

function buildAccount(login: string): DemoAccount {
  return { id: login, login, password: "paraph-demo" };
}

/** The test logins: one employee works in English and one in Russian. */
export const DEMO_ACCOUNTS = { en: buildAccount("a.belova"), ru: buildAccount("i.semenov") };

/** The test login for the console. */
export const DEMO_ADMINISTRATOR = { login: "admin", password: "paraph-demo" };

/** Each shares routes with the account of the same language, to try them from both sides. */
export const COLLEAGUE_ACCOUNTS = {
  en: buildAccount("m.kuznetsova"),
  ru: buildAccount("t.orekhova"),
};
