import AsyncStorage from "@react-native-async-storage/async-storage";

import { deviceStorage } from "@/platform/device/key-value-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it("returns values in the order of the keys, with null for an absent key", async () => {
  await deviceStorage.writeEntries([
    ["first", '"a "'],
    ["second", "2"],
  ]);

  const values = await deviceStorage.readValues(["second", "absent", "first"]);

  expect(values.map((json) => json && JSON.parse(json))).toEqual([2, null, "a "]);
});

it("keeps the trailing spaces of a long value, which may be a part of a JSON text", async () => {
  const chunk = `"${"word ".repeat(300)}`;

  await deviceStorage.writeEntries([["chunk", chunk]]);

  expect(await deviceStorage.readValues(["chunk"])).toEqual([chunk]);
});

it("pads a short value beyond the size that iOS keeps in its manifest", async () => {
  await deviceStorage.writeEntries([["cursor", "{}"]]);

  expect(await AsyncStorage.getItem("cursor")).toHaveLength(1025);
});

it("does not list a removed key", async () => {
  await deviceStorage.writeEntries([
    ["kept", "1"],
    ["removed", "2"],
  ]);

  await deviceStorage.removeKeys(["removed"]);

  expect(await deviceStorage.listKeys()).toEqual(["kept"]);
});

it("does not pass an empty batch to AsyncStorage", async () => {
  await deviceStorage.writeEntries([]);
  await deviceStorage.removeKeys([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
});
