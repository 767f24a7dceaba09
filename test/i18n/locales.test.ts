import * as english from "@/i18n/locales/en";
import * as russian from "@/i18n/locales/ru";

/** Each key without its plural suffix, with the variables that its text uses. */
function listVariables(resource: object, prefix = ""): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    if (typeof value !== "string") return listVariables(value, `${prefix}${key}.`);
    const stem = key.replace(/_(one|few|many|other)$/, "");
    return (value.match(/{{.+?}}/g) ?? []).map((variable) => `${prefix}${stem} ${variable}`);
  });
}

it("uses the same variables in both languages", () => {
  expect(new Set(listVariables(russian))).toEqual(new Set(listVariables(english)));
});
