import type { KeyValueStorage } from '../../core/device/services';

export type SearchScope = 'shoes' | 'collectors';

const MAX_RECENT_SEARCHES = 8;

function getStorageKey(scope: SearchScope): string {
  return `recent-searches:${scope}`;
}

export async function readRecentSearches(
  storage: KeyValueStorage,
  scope: SearchScope,
): Promise<string[]> {
  return JSON.parse((await storage.getItem(getStorageKey(scope))) ?? '[]');
}

export function writeRecentSearches(
  storage: KeyValueStorage,
  scope: SearchScope,
  queries: string[],
): Promise<void> {
  return storage.setItem(getStorageKey(scope), JSON.stringify(queries));
}

/** Puts `query` first, in place of any entry that differs from it only by case. */
export function prependSearch(queries: string[], query: string): string[] {
  const otherQueries = queries.filter(other => other.toLowerCase() !== query.toLowerCase());
  return [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES);
}
