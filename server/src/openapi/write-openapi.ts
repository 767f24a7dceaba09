import { writeFile } from "node:fs/promises";

import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { z } from "zod";

import { ServerModule } from "../server.module.js";
import { GATEWAY_VERSION } from "../version/gateway-version.js";

/** `format` already states this rule, and a generated client would check it twice. */
function removeDateTimePattern({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  if (jsonSchema.format === "date-time") delete jsonSchema.pattern;
}

const JSON_SCHEMA_OPTIONS = {
  target: "openapi-3.0",
  io: "input",
  override: removeDateTimePattern,
} as const;

/** Every schema with an id, also those that no route refers to. */
function convertNamedSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    ...JSON_SCHEMA_OPTIONS,
    uri: (id) => `#/components/schemas/${id}`,
  });
  return Object.fromEntries(
    Object.entries(schemas)
      .toSorted(([first], [second]) => first.localeCompare(second, "en"))
      .map(([name, { $id: _uri, id: _id, ...schema }]) => [name, schema]),
  );
}

function convertRouteSchema(schema: unknown): { schema: object } | undefined {
  if (!(schema instanceof z.ZodType)) return undefined;
  const id = schema.meta()?.id;
  if (id) return { schema: { $ref: `#/components/schemas/${id}` } };
  const { definitions: _definitions, ...inlineSchema } = z.toJSONSchema(
    schema,
    JSON_SCHEMA_OPTIONS,
  );
  return { schema: inlineSchema };
}

const application = await NestFactory.create(ServerModule, { preview: true, logger: ["error"] });
const baseDocument = new DocumentBuilder()
  .setTitle("Paraph gateway")
  .setVersion(GATEWAY_VERSION)
  .addBearerAuth({ type: "http", bearerFormat: "opaque" }, "session")
  .addBearerAuth({ type: "http", bearerFormat: "opaque" }, "apiKey")
  .build();
const document = SwaggerModule.createDocument(application, baseDocument, {
  autoTagControllers: false,
  standardSchemaConverter: convertRouteSchema,
});
const components = { ...document.components, schemas: convertNamedSchemas() };
const outputPath = process.argv[2] ?? "openapi.json";
await writeFile(outputPath, `${JSON.stringify({ ...document, components }, null, 2)}\n`);
