import { getRandomValues } from "expo-crypto";

import { deviceRandomSource } from "@/platform/device/random-source";

jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn() }));

it("takes random bytes from the native generator", () => {
  jest.mocked(getRandomValues).mockImplementation((array) => {
    array.fill(7);
    return array;
  });

  expect([...deviceRandomSource.getRandomBytes(3)]).toEqual([7, 7, 7]);
});
