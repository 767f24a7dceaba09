import type { SecureKey, SecureStorage } from "@/platform/secure-storage";

export class MemorySecureStorage implements SecureStorage {
  readonly values = new Map<SecureKey, string>();
  private isLocked = false;

  /** A locked store rejects every call, as the keychain does before the first unlock. */
  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
  }

  async readValue(key: SecureKey): Promise<string | null> {
    this.assertUnlocked();
    return this.values.get(key) ?? null;
  }

  async writeValue(key: SecureKey, value: string): Promise<void> {
    this.assertUnlocked();
    this.values.set(key, value);
  }

  async removeValue(key: SecureKey): Promise<void> {
    this.assertUnlocked();
    this.values.delete(key);
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error("The secure storage is locked");
  }
}
