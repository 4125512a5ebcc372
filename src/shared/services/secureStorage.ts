/** The platform keychain or keystore. */
export interface SecureStorage {
  /** Resolves null only when the item does not exist. Rejects while the keychain is locked. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
