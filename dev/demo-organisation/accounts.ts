export const DEMO_ORGANISATION_NAME = "Northgate Engineering";

/** The test logins: one employee works in English and one in Russian. */
export const DEMO_ACCOUNTS = {
  en: { id: "anna-reed", login: "anna", password: "paraph-demo" },
  ru: { id: "irina-volkova", login: "irina", password: "paraph-demo" },
};
