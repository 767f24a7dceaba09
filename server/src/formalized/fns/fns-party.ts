import type { FormalizedParty, FormalizedView } from "../formalized.schemas.js";
import { findElement, findElements, joinTexts, readText, type XmlElement } from "../xml-element.js";

type Role = FormalizedParty["role"];
type Parties = Pick<FormalizedView, "seller" | "buyer" | "otherParties">;

const PARTY_KINDS: [path: string, kind: FormalizedParty["kind"]][] = [
  ["СвЮЛУч", "company"],
  ["СвЮлНеУч", "company"],
  ["СвОрг/СвЮЛ", "company"],
  ["СвИП", "soleTrader"],
  ["СвИнНеУч", "foreignCompany"],
  ["СвОрг/ИнОрг", "foreignCompany"],
  ["СвФЛУч", "person"],
  ["СвФЛУчастФХЖ", "person"],
  ["СвФЛ", "person"],
];
const FOREIGN_PERSON_STATUS = "ИГ";
const PERSON_NAME_PATHS = ["ФИО/@Фамилия", "ФИО/@Имя", "ФИО/@Отчество"];
const POSTAL_PATHS = ["@Район", "@Город", "@НаселПункт", "@Улица", "@Дом", "@Корпус", "@Кварт"];

/** Formats a component of a state address register (ГАР) address, such as "ул. Ленина". */
function formatAddressComponent(component: XmlElement): string | null {
  if (component.name === "Регион" || component.name === "НаимРегион") return null;
  const value = readText(component, "@Наим", "@Номер") ?? component.text;
  return joinTexts([readText(component, "@Тип", "@Вид"), value], " ");
}

function readAddress(party: XmlElement): string | null {
  const address = findElement(party, "Адрес")?.children[0];
  if (!address) return null;
  const parts = [
    readText(address, "@Индекс"),
    readText(address, "@НаимРегион", "НаимРегион", "@НаимСтран"),
    readText(address, "@АдрТекст"),
    ...POSTAL_PATHS.map((path) => readText(address, path)),
    ...address.children.map(formatAddressComponent),
  ];
  return joinTexts(parts, ", ");
}

function readParty(party: XmlElement, role: Role): FormalizedParty {
  const [path, kind] =
    PARTY_KINDS.find(([name]) => findElement(party, `ИдСв/${name}`)) ?? PARTY_KINDS[0];
  const identity = findElement(party, `ИдСв/${path}`);
  const personName = PERSON_NAME_PATHS.map((namePath) => readText(identity, namePath));
  return {
    role,
    kind: readText(identity, "@ИдСтат") === FOREIGN_PERSON_STATUS ? "person" : kind,
    name: readText(identity, "@НаимОрг", "@Наим") ?? joinTexts(personName, " "),
    taxId: readText(identity, "@ИННЮЛ", "@ИННФЛ", "@Идентиф"),
    kpp: readText(identity, "@КПП"),
    address: readAddress(party),
    bankAccount: readText(party, "БанкРекв/@НомерСчета"),
  };
}

/** The first seller and buyer are the main parties; a consolidated invoice has several. */
export function readParties(parent: XmlElement | undefined, paths: [Role, string][]): Parties {
  const parties = paths.flatMap(([role, path]) =>
    findElements(parent, path).map((party) => readParty(party, role)),
  );
  const seller = parties.find(({ role }) => role === "seller") ?? null;
  const buyer = parties.find(({ role }) => role === "buyer") ?? null;
  const otherParties = parties.filter((party) => party !== seller && party !== buyer);
  return { seller, buyer, otherParties };
}
