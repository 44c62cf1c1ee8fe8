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

export function invalidateRoots(queryClient: QueryClient, roots: readonly QueryRoot[]): void {
  roots.forEach(root => queryClient.invalidateQueries({ queryKey: [root] }));
}
