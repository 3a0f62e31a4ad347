import { device } from './device';

// This replaces only the native module, so the package's own key and value validation still runs.
export default {
  getValueWithKeyAsync: async (key: string) => device.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => device.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => device.keychain.delete(key),
};
