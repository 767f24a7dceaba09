import * as SecureStore from "expo-secure-store";

import { deviceSecureStorage } from "@/platform/device/secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it("stores a value on this device only, readable after the first unlock", async () => {
  await deviceSecureStorage.writeValue("sessionToken", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("sessionToken", "token", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("rejects when the keychain is locked, instead of reporting an absent value", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error("Interaction is not allowed"));

  await expect(deviceSecureStorage.readValue("sessionToken")).rejects.toThrow("not allowed");
});
