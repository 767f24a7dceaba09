import { FormalizedError } from "./formalized-error.js";

const FORMALIZED_LIMITS = {
  lineCount: 20_000,
  depth: 64,
  elementCount: 1_000_000,
  attributeCount: 1_000_000,
  tagAttributeCount: 256,
  fieldCount: 200_000,
};

export function assertWithinLimit(name: keyof typeof FORMALIZED_LIMITS, value: number): void {
  const limit = FORMALIZED_LIMITS[name];
  if (value > limit) {
    throw new FormalizedError("limit_exceeded", `XML ${name} exceeds the limit of ${limit}`);
  }
}
