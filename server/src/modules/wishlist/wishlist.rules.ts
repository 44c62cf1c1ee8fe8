// Together, these two limits bound the cost of matching one Wishlist against a Closet.
export const MAX_WISHLIST_ITEMS = 500;
export const MAX_WISHLIST_SIZES = 10;

/** A Wishlist row checks the owners of this many pairs in each size for a mutual match. */
export const WISHLIST_SCAN_LIMIT = 1000;
