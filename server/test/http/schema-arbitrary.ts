import { readFileSync } from "node:fs";

import type { OpenAPIObject } from "@nestjs/swagger";
import fc from "fast-check";

type Schema = NonNullable<NonNullable<OpenAPIObject["components"]>["schemas"]>[string];

export const OPENAPI: OpenAPIObject = JSON.parse(
  readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"),
);

/** Most generated ids come from this list, so that requests meet existing rows and each other. */
export const SHARED_IDS = ["first", "second", "third"];

const EDGE_TEXTS = ["\u0000", "\uD800", "%_\\", "'\"", "__proto__", "constructor", " ", "Ёж 😀"];
const EDGE_TIMES = [
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
  "0001-01-01T00:00:00+23:59",
  "9999-12-31T23:59:59-23:59",
];

function mixArbitraries<Value>(usual: fc.Arbitrary<Value>, rare: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: rare, weight: 1 });
}

function createStringArbitrary({
  format,
  pattern,
  minLength,
  maxLength = 40,
}: Exclude<Schema, { $ref: string }>) {
  const times = fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true });
  if (format === "date-time")
    return mixArbitraries(
      times.map((time) => time.toISOString()),
      fc.constantFrom(...EDGE_TIMES),
    );
  if (format === "uuid") return fc.uuid();
  if (format === "base64") return fc.base64String();
  if (pattern !== undefined) {
    const expression = new RegExp(pattern);
    const matches = fc.stringMatching(expression);
    return expression.test(SHARED_IDS[0])
      ? mixArbitraries(fc.constantFrom(...SHARED_IDS), matches)
      : matches;
  }
  return mixArbitraries(
    fc.string({ unit: "grapheme", minLength: minLength || 1, maxLength }),
    fc.constantFrom(...EDGE_TEXTS, "", "я".repeat(Math.min(maxLength, 20_000))),
  );
}

/** Generates values that match `schema`, with some at the edges of what it allows. */
export function createSchemaArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  if ("$ref" in schema)
    return createSchemaArbitrary(OPENAPI.components!.schemas![schema.$ref.split("/").at(-1)!]);
  if (schema.nullable)
    return fc.option(createSchemaArbitrary({ ...schema, nullable: false }), { freq: 2 });
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) return fc.oneof(...alternatives.map(createSchemaArbitrary));

  switch (schema.type) {
    case "string":
      return createStringArbitrary(schema);
    case "boolean":
      return fc.boolean();
    case "integer":
    case "number":
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case "array":
      return fc.array(createSchemaArbitrary(schema.items!), {
        minLength: schema.minItems,
        maxLength: 2,
      });
    case "object": {
      const { properties = {}, required = [], additionalProperties } = schema;
      if (typeof additionalProperties === "object") {
        const keys = fc.constantFrom(...SHARED_IDS, ...EDGE_TEXTS);
        return fc.dictionary(keys, createSchemaArbitrary(additionalProperties), { maxKeys: 1 });
      }
      const entries = Object.entries(properties).map(([key, value]) => [
        key,
        createSchemaArbitrary(value),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: required });
    }
    default:
      throw new Error(`No arbitrary exists for schema ${JSON.stringify(schema)}`);
  }
}
