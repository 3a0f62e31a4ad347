import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Returns null when `key` is absent. Rejects when the stored value does not match `schema`. */
export async function loadJson<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}

export function saveJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
