import type { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. A write invalidates other features' data by root. */
export type QueryRoot =
  | 'account'
  | 'catalogue'
  | 'closet'
  | 'wishlist'
  | 'imports'
  | 'market'
  | 'media'
  | 'offers'
  | 'trades'
  | 'inspections'
  | 'feed'
  | 'members'
  | 'notifications'
  | 'support';

/** A root, or a longer key prefix under one. */
export type QueryScope = QueryRoot | readonly [QueryRoot, ...unknown[]];

export function invalidateScopes(queryClient: QueryClient, scopes: readonly QueryScope[]): void {
  for (const scope of scopes) {
    queryClient.invalidateQueries({ queryKey: typeof scope === 'string' ? [scope] : scope });
  }
}
