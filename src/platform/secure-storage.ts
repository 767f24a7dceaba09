/** The keychain cannot list its keys, so sign-out relies on this list being complete. */
export const SECURE_KEYS = ["sessionToken", "deviceKeys"] as const;

export type SecureKey = (typeof SECURE_KEYS)[number];

export interface SecureStorage {
  /** Rejects when the store is unreadable, as on an iPhone before its first unlock. */
  readValue(key: SecureKey): Promise<string | null>;
  writeValue(key: SecureKey, value: string): Promise<void>;
  removeValue(key: SecureKey): Promise<void>;
}
