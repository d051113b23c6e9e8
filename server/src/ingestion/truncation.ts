const MIN_COMPLETE_SHARE = 0.5;

/** Returns true when a provider's response has too few rows to replace the stored ones. */
export function isTruncated(fetchedCount: number, storedCount: number): boolean {
  return fetchedCount < MIN_COMPLETE_SHARE * storedCount;
}
