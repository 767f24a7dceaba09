import { formatNumberInput, parseNumberInput } from "@/features/documents/fields/number-input";

describe.each(["en", "ru"] as const)("in %s", (language) => {
  it.each([
    ["1 200,50", "1200.50"],
    ["1\u00A0200\u202F000.5", "1200000.5"],
    ["1,200.50", "1200.50"],
    ["1.200,50", "1200.50"],
    ["1,200,000", "1200000"],
    ["1’200", "1200"],
    ["0,125", "0.125"],
    ["1200,500", "1200.500"],
    [" −5 ", "-5"],
    ["+007", "7"],
    [",5", "0.5"],
    ["12.", "12"],
    ["12345678901234567890.01", "12345678901234567890.01"],
  ])("reads %j as %s", (text, value) => {
    expect(parseNumberInput(text, language)).toEqual({ status: "valid", value });
  });

  it.each(["", "-", ",", "12 34", "1,2,3", "1.200.50", "1e3", "5 ₽", "1 200,000,5"])(
    "refuses %j",
    (text) => expect(parseNumberInput(text, language)).toEqual({ status: "invalid" }),
  );

  it.each(["1200", "1.200", "-0.125"])("reads its own text for %s back unchanged", (value) => {
    const text = formatNumberInput(value, language);

    expect(parseNumberInput(text, language)).toEqual({ status: "valid", value });
  });
});

it.each([
  ["1,200", "en"],
  ["1.200", "ru"],
] as const)("gives both readings of %s in %s", (text, language) => {
  expect(parseNumberInput(text, language)).toEqual({
    status: "ambiguous",
    wholeValue: "1200",
    fractionValue: "1.200",
  });
});
