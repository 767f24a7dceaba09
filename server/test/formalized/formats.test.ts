import { parseView, readFixture } from "./read-fixture.js";

describe("FNS invoices and transfer documents", () => {
  it.each(["invoice-1115125.xml", "transfer-5.01.xml", "transfer-5.02.xml", "transfer-5.03.xml"])(
    "reads the header, lines and totals of %s",
    async (fileName) => {
      expect(await parseView(readFixture(fileName))).toMatchObject({
        number: "418",
        date: "2026-12-29",
        currencyAlphaCode: "RUB",
        seller: { kind: "company", name: "ООО «Северстрой»", taxId: "7801000010" },
        lines: [{ name: "Балка 20Б1", quantity: "12", unit: "т", grossAmount: "979200.00" }],
        taxTotal: "163200.00",
        payableTotal: "979200.00",
      });
    },
  );

  it.each([
    ["invoice-1115125.xml", "foreignCompany", "Tulpar LLP"],
    ["transfer-5.01.xml", "person", "Лапина Вера Олеговна"],
    ["transfer-5.02.xml", "soleTrader", "Лапина Вера Олеговна"],
    ["transfer-5.03.xml", "foreignCompany", "Tulpar LLP"],
  ])("reads the buyer of %s as a %s", async (fileName, kind, name) => {
    expect((await parseView(readFixture(fileName))).buyer).toMatchObject({ kind, name });
  });

  it("lists further buyers and the consignee", async () => {
    const { otherParties } = await parseView(readFixture("transfer-5.03.xml"));

    expect(otherParties).toMatchObject([{ role: "buyer", kind: "person" }, { role: "consignee" }]);
  });

  it("formats a state register address", async () => {
    const { buyer } = await parseView(readFixture("transfer-5.02.xml"));

    expect(buyer?.address).toBe("170100, Тверская область, г. Тверь, ул. Складская, д. 7");
  });

  it.each([
    ["invoice-1115125.xml", { number: "2", date: "2026-12-30" }],
    ["transfer-5.01.xml", null],
  ])("reads the revision of %s", async (fileName, revision) => {
    expect((await parseView(readFixture(fileName))).revision).toEqual(revision);
  });

  it("keeps a stated total that differs from the lines and exceeds float precision", async () => {
    const xml = readFixture("transfer-5.03.xml").replace(
      'СтТовУчНалВсего="979200.00"',
      'СтТовУчНалВсего="99999999999999999.99"',
    );

    expect((await parseView(xml)).payableTotal).toBe("99999999999999999.99");
  });
});

describe("other FNS forms", () => {
  it("reads a correction's values before and after", async () => {
    expect(await parseView(readFixture("correction.xml"))).toMatchObject({
      lines: [{ quantity: "11", taxAmount: "149600.00", before: { grossAmount: "979200.00" } }],
      increase: null,
      decrease: { grossTotal: "81600.00" },
      payableTotal: "-81600.00",
      references: [{ kind: "correctedInvoice", number: "418" }, { kind: "basis" }],
    });
  });

  it("adds the section totals of an act exactly", async () => {
    expect(await parseView(readFixture("act.xml"))).toMatchObject({
      seller: { kind: "person" },
      buyer: { name: "ООО «Северстрой»" },
      lines: [{ name: "Обмер склада" }, { name: "Чертёж стеллажей" }],
      payableTotal: "3000.30",
    });
  });

  it("reads a buyer's title as a field tree", async () => {
    const { kind, fields } = await parseView(readFixture("buyer-title.xml"));

    expect(kind).toBe("fieldTree");
    expect(fields).toContainEqual({ depth: 3, name: "СодОпер", value: "Принято без разногласий" });
  });

  it("reads an unknown version as a field tree that includes the lines", async () => {
    const view = await parseView(readFixture("transfer-5.03.xml").replace('"5.03"', '"5.09"'));

    expect(view).toMatchObject({ kind: "fieldTree", payableTotal: null });
    expect(view.fields).toContainEqual({ depth: 3, name: "НаимТов", value: "Балка 20Б1" });
  });
});

describe("UBL", () => {
  it.each([
    ["ubl-invoice.xml", "invoice"],
    ["ubl-credit-note.xml", "creditNote"],
  ])("reads %s", async (fileName, kind) => {
    expect(await parseView(readFixture(fileName))).toMatchObject({
      kind,
      date: "2027-01-08",
      seller: { name: "Kivi & Puu Oy" },
      lines: [{ name: "Site survey", quantity: "8", unit: "h", taxRate: "25%" }],
      taxTotal: "200.00",
      prepaidTotal: "300.00",
      payableTotal: "700.00",
    });
  });
});
