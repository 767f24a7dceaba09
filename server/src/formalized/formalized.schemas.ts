import { z } from "zod";

export const FORMALIZED_VIEW_FORMAT_VERSION = 1;

const text = z.string().nullable();
const date = z.iso.date().nullable();
const decimal = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/)
  .nullable();

const partySchema = z
  .object({
    role: z.enum(["seller", "buyer", "consignor", "consignee", "carrier", "factor", "payee"]),
    kind: z.enum(["company", "soleTrader", "foreignCompany", "person"]),
    name: text,
    taxId: text.describe("INN, VAT number or foreign identifier"),
    kpp: text,
    address: text,
    bankAccount: text,
  })
  .meta({ id: "FormalizedParty" });

const lineValuesSchema = z
  .object({
    quantity: decimal,
    unit: text,
    unitPrice: decimal,
    netAmount: decimal,
    taxRate: text.describe('As stated, such as "20%" or "без НДС"'),
    taxAmount: decimal,
    grossAmount: decimal,
  })
  .meta({ id: "FormalizedLineValues" });

const lineSchema = z
  .object({
    number: text,
    name: text,
    description: text,
    ...lineValuesSchema.shape,
    priceBaseQuantity: decimal.describe("The quantity that unitPrice is for; null means 1"),
    before: lineValuesSchema.nullable().describe("In a correction, the values that are replaced"),
  })
  .meta({ id: "FormalizedLine" });

const totalsSchema = z
  .object({ netTotal: decimal, taxTotal: decimal, grossTotal: decimal })
  .meta({ id: "FormalizedTotals" });

const referenceSchema = z
  .object({
    kind: z.enum(["correctedInvoice", "basis", "order", "contract"]),
    name: text,
    number: text,
    date,
  })
  .meta({ id: "FormalizedReference" });

const fieldSchema = z
  .object({ depth: z.int().nonnegative(), name: z.string(), value: text })
  .meta({ id: "FormalizedField" });

export const formalizedViewSchema = z
  .object({
    formatVersion: z.literal(FORMALIZED_VIEW_FORMAT_VERSION),
    kind: z.enum(["invoice", "transferDocument", "correction", "act", "creditNote", "fieldTree"]),
    format: z.string().describe('Such as "КНД 1115131 v5.03" or "UBL Invoice"'),
    title: text.describe("The name that the document gives itself"),
    number: text,
    date,
    dueDate: date,
    revision: z.object({ number: text, date }).nullable(),
    currency: text.describe("ISO 4217 code as stated: numeric in FNS files, alphabetic in UBL"),
    currencyAlphaCode: text.describe("Alphabetic ISO 4217 code, if known"),
    seller: partySchema.nullable(),
    buyer: partySchema.nullable(),
    otherParties: z.array(partySchema),
    lines: z.array(lineSchema),
    ...totalsSchema.shape,
    allowanceTotal: decimal,
    chargeTotal: decimal,
    prepaidTotal: decimal,
    roundingAmount: decimal,
    payableTotal: decimal.describe("As stated; in a correction, the increase minus the decrease"),
    increase: totalsSchema.nullable(),
    decrease: totalsSchema.nullable(),
    references: z.array(referenceSchema),
    notes: z.array(z.string()),
    fields: z.array(fieldSchema).describe("The XML tree without the lines, in document order"),
  })
  .meta({ id: "FormalizedView" });

export type FormalizedView = z.infer<typeof formalizedViewSchema>;
export type FormalizedParty = z.infer<typeof partySchema>;
export type FormalizedLine = z.infer<typeof lineSchema>;
export type FormalizedLineValues = z.infer<typeof lineValuesSchema>;
export type FormalizedTotals = z.infer<typeof totalsSchema>;
export type FormalizedReference = z.infer<typeof referenceSchema>;
export type FormalizedField = z.infer<typeof fieldSchema>;

/** What a format's reader extracts; omitted properties are null or empty in the view. */
export type FormalizedContent = Pick<FormalizedView, "kind"> & Partial<FormalizedView>;
