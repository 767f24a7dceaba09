import fc from "fast-check";

import { LayeredMap } from "@/sync/replica/layered-map";

const KEYS = ["a", "b", "c", "d"];
const changeArbitrary = fc.record({
  key: fc.constantFrom(...KEYS),
  value: fc.option(fc.nat()),
  isIterated: fc.boolean(),
});

it("keeps every version equal to a full copy with the same changes", () => {
  fc.assert(
    fc.property(fc.array(changeArbitrary, { maxLength: 60, size: "max" }), (changes) => {
      const versions = [
        { actual: new LayeredMap<number>(new Map()), expected: new Map<string, number>() },
      ];
      for (const { key, value, isIterated } of changes) {
        const { actual, expected } = versions.at(-1)!;
        const version = { actual: new LayeredMap(actual), expected: new Map(expected) };
        for (const map of [version.actual, version.expected]) {
          if (value === null) map.delete(key);
          else map.set(key, value);
        }
        if (isIterated && key === "a") version.actual.values();
        versions.push(version);
      }

      for (const { actual, expected } of versions.reverse()) {
        expect(KEYS.map((key) => actual.get(key))).toEqual(KEYS.map((key) => expected.get(key)));
        expect([...actual]).toEqual([...expected]);
      }
    }),
  );
});
