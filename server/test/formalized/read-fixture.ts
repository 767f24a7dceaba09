import { readFileSync } from "node:fs";
import { Readable } from "node:stream";

import { readFormalizedView } from "../../src/formalized/formalized-reader.js";
import { formalizedViewSchema } from "../../src/formalized/formalized.schemas.js";

export function readFixture(fileName: string) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), "utf8");
}

export async function parseView(content: string | Buffer) {
  const view = await readFormalizedView(Readable.from([Buffer.from(content)]));
  return formalizedViewSchema.parse(view);
}
