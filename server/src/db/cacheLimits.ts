// These bound the memory of the query caches. Past a limit, more reads go to the database.
export const MAX_CACHED_MEMBERS = 150_000;
export const MAX_CACHED_SHOES = 30_000;
/** For each list cache. A pair or Wishlist size takes one number, and so does each list. */
export const MAX_CACHED_NUMBERS = 2_000_000;
