/** Returns the UTC calendar date of `date` as `YYYY-MM-DD`. */
export function formatUtcDate(date: Date): string {
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}
