import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // Hermes has no global `crypto`, so uuid needs the random bytes as an argument.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
