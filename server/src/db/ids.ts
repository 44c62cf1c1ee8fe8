import { v7 as createUuidV7 } from 'uuid';

/** Ids sort in creation order, so an id alone is a valid cursor for a newest-first list. */
export function createId(): string {
  return createUuidV7();
}

/** Sorts after every id: the upper bound for the first page of a newest-first list. */
export const MAX_ID = '~';
