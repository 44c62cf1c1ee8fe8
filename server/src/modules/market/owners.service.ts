import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { getVisibleShoe } from '../catalogue/catalogue.service.js';
import { SIZES_BY_CATEGORY } from '../catalogue/sizes.rules.js';
import { getClosetItemByRowId } from '../closet/closet.repository.js';
import { isOfferable } from '../closet/closet.rules.js';
import { getOwnedItem, toClosetItem } from '../closet/closetItems.service.js';
import { compareNewestFirst, getRowId } from '../matching/listingKeys.js';
import { ListingMatcher } from '../matching/ListingMatcher.js';
import { encodeSizeKey, type SizeKey } from '../matching/sizeKeys.js';
import { getMemberSummary } from '../members/members.service.js';
import type { OwnerListing, OwnersQuery } from './market.schemas.js';
import { createOfferSuggester, createSwapSuggester } from './suggestedOffer.service.js';

const sortKeySchema = z.object({ isMutual: z.boolean(), rowId: z.int() });

type SortKey = z.infer<typeof sortKeySchema>;

function getSwapRow(context: AppContext, viewerId: string, itemId: string): ClosetItemRow {
  const row = getOwnedItem(context, viewerId, itemId);
  if (!isOfferable(row)) {
    throw new ApiError(
      409,
      'pair_unavailable',
      'Your pair can’t be offered right now. Open it in your Closet to see why.',
      'swapItemId',
    );
  }
  return row;
}

/** The newest `limit` listings that have the same `isMutual` as `previous`, and are older. */
function listNextListings(
  matcher: ListingMatcher,
  sizeKeys: SizeKey[],
  previous: SortKey,
  limit: number,
): SortKey[] {
  const { isMutual, rowId } = previous;
  return sizeKeys
    .flatMap(sizeKey => {
      const testMutual = matcher.createMutualPredicate(sizeKey);
      return matcher.findListings(
        sizeKey,
        limit,
        listing => getRowId(listing) < rowId && testMutual(listing) === isMutual,
      );
    })
    .sort(compareNewestFirst)
    .slice(0, limit)
    .map(listing => ({ isMutual, rowId: getRowId(listing) }));
}

/** Up to `limit + 1` listings: the remaining mutual matches, then the others. */
function rankListings(
  matcher: ListingMatcher,
  sizeKeys: SizeKey[],
  { cursor, limit }: PageQuery,
): SortKey[] {
  const previous = decodeCursor(cursor, sortKeySchema) ?? { isMutual: true, rowId: Infinity };
  const listings = listNextListings(matcher, sizeKeys, previous, limit + 1);
  const missingCount = limit + 1 - listings.length;
  if (previous.isMutual && missingCount > 0) {
    const start = { isMutual: false, rowId: Infinity };
    listings.push(...listNextListings(matcher, sizeKeys, start, missingCount));
  }
  return listings;
}

export function listOwners(
  context: AppContext,
  viewer: UserRow,
  shoeId: string,
  query: OwnersQuery,
): Page<OwnerListing> {
  const { db } = context;
  const shoe = getVisibleShoe(context, viewer, shoeId);
  const swapRow = query.swapItemId ? getSwapRow(context, viewer.id, query.swapItemId) : undefined;
  const swapKey = swapRow && encodeSizeKey(swapRow.shoeId, swapRow.sizeUS);
  const sizeKeys = [...new Set(query.sizes ?? SIZES_BY_CATEGORY[shoe.sizeCategory])]
    .map(sizeUS => encodeSizeKey(shoe.id, sizeUS))
    .filter(sizeKey => sizeKey !== swapKey);
  const matcher = new ListingMatcher(db, viewer.id, swapKey);
  const suggestOffer = swapRow
    ? createSwapSuggester(context, matcher, swapRow)
    : createOfferSuggester(context, matcher);

  return createPage(
    rankListings(matcher, sizeKeys, query),
    query.limit,
    sortKey => sortKey,
    ({ rowId }) => {
      const pair = toClosetItem(context, getClosetItemByRowId(db, rowId), viewer.id);
      const { isMutual, myPair, offer } = suggestOffer(pair);
      return { owner: getMemberSummary(context, pair.ownerId), pair, isMutual, myPair, offer };
    },
  );
}
