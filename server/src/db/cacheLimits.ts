// A cache that reaches its limit is emptied, which bounds the server's memory.
export const MAX_CACHED_MEMBERS = 150_000;
export const MAX_CACHED_SHOES = 30_000;
export const MAX_CACHED_SHOE_SIZES = 250_000;
