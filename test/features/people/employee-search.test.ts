import { buildEmployeeIndex, searchEmployees } from "@/features/people/employee-search";
import { parseSearchQuery } from "@/lib/search-matching";

import { buildEmployee } from "../../../dev/fake-gateway/row-builders";

const employees = [
  buildEmployee({ id: "zoe", name: "Zoe Hart", department: "Legal" }),
  buildEmployee({ id: "pyotr", name: "Пётр Семёнов" }),
  buildEmployee({ id: "adam", name: "Adam Cole" }),
  buildEmployee({ id: "former", name: "Ben Former", active: false }),
];
const index = buildEmployeeIndex(new Map(employees.map((employee) => [employee.id, employee])));

function findIds(query: string, options = {}) {
  const terms = parseSearchQuery(query);
  const result = searchEmployees(index, { terms, recentIds: [], excludedIds: [], ...options });
  return [...result.recent, ...result.others].map(({ id }) => id);
}

it("lists the active employees by name", () => {
  expect(findIds("")).toEqual(["adam", "zoe", "pyotr"]);
});

it("ignores case, ё and word order", () => {
  expect(findIds("СЕМЕНОВ петр")).toEqual(["pyotr"]);
});

it("searches the department", () => {
  expect(findIds("legal")).toEqual(["zoe"]);
});

it("lists recent employees first, unless they have become inactive", () => {
  expect(findIds("", { recentIds: ["pyotr", "former", "zoe"] })).toEqual(["pyotr", "zoe", "adam"]);
});

it("leaves out excluded employees", () => {
  expect(findIds("", { excludedIds: ["zoe"] })).toEqual(["adam", "pyotr"]);
});
