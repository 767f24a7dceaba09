import type { FormalizedParty } from "../formalized.schemas.js";
import { findElements, joinTexts, readText, type XmlElement } from "../xml-element.js";

const ADDRESS_PATHS = [
  "StreetName",
  "BuildingNumber",
  "AdditionalStreetName",
  "AddressLine/Line",
  "PostalZone",
  "CityName",
  "CountrySubentity",
  "Country/IdentificationCode",
];

export function readUblParty(
  party: XmlElement | undefined,
  role: FormalizedParty["role"],
  bankAccount: string | null = null,
): FormalizedParty | null {
  if (!party) return null;
  const companyName = readText(party, "PartyLegalEntity/RegistrationName", "PartyName/Name");
  const personName = joinTexts(
    [readText(party, "Person/FirstName"), readText(party, "Person/FamilyName")],
    " ",
  );
  const vatScheme = findElements(party, "PartyTaxScheme").find(
    (scheme) => readText(scheme, "TaxScheme/ID") === "VAT",
  );
  const addressParts = ADDRESS_PATHS.map((path) => readText(party, `PostalAddress/${path}`));
  return {
    role,
    kind: companyName === null && personName !== null ? "person" : "company",
    name: companyName ?? personName,
    taxId: readText(vatScheme, "CompanyID") ?? readText(party, "PartyTaxScheme/CompanyID"),
    kpp: null,
    address: joinTexts(addressParts, ", "),
    bankAccount,
  };
}
