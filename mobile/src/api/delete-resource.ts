import { apiClient } from './client';
import { isMissingResourceError } from './errors';

/** Also succeeds when `url` is already deleted, as it is after a lost response. */
export async function deleteResource(url: string): Promise<void> {
  try {
    await apiClient.delete(url);
  } catch (error) {
    if (!isMissingResourceError(error)) throw error;
  }
}
