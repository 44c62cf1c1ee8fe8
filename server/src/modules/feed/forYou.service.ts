import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { listPopularShoeIds } from '../catalogue/shoeSearch.repository.js';
import { getClosetItemByRowId } from '../closet/closet.repository.js';
import { toClosetItem } from '../closet/closetItems.service.js';
import { createOfferSuggester } from '../market/suggestedOffer.service.js';
import { ListingMatcher } from '../matching/ListingMatcher.js';
import { getMemberSummary } from '../members/members.service.js';
import { BRAND_SHOE_COUNT, diversifyMatches, type MatchReason } from './feed.rules.js';
import type { ForYouItem } from './feed.schemas.js';
import { rankMatches } from './matches.service.js';
import { createRankedPage } from './rankedPage.js';

/** A match, or the id of a catalogue shoe. */
type ForYouRow = { id: string; reason: MatchReason; pair: ClosetItemRow } | { id: string };

/** Shares BRAND_SHOE_COUNT among the favourite brands. Without any, every brand qualifies. */
function listBrandShoes(context: AppContext, viewer: UserRow): { id: string }[] {
  const brands = viewer.favouriteBrands.length > 0 ? viewer.favouriteBrands : [null];
  const limit = Math.ceil(BRAND_SHOE_COUNT / brands.length);
  return brands
    .flatMap(brand =>
      listPopularShoeIds(context.db, {
        viewerId: viewer.id,
        brand,
        sizeUS: null,
        afterRank: 0,
        limit,
      }),
    )
    .sort((first, second) => first.popularityRank - second.popularityRank)
    .slice(0, BRAND_SHOE_COUNT);
}

function* rankForYouRows(
  context: AppContext,
  viewer: UserRow,
  matcher: ListingMatcher,
): Generator<ForYouRow> {
  const matchedShoeIds = new Set<string>();
  for (const { rowId, reason } of diversifyMatches(rankMatches(context, viewer, matcher))) {
    const pair = getClosetItemByRowId(context.db, rowId);
    matchedShoeIds.add(pair.shoeId);
    yield { id: pair.id, reason, pair };
  }
  yield* listBrandShoes(context, viewer).filter(shoe => !matchedShoeIds.has(shoe.id));
}

export function listForYouFeed(
  context: AppContext,
  viewer: UserRow,
  query: PageQuery,
): Page<ForYouItem> {
  const matcher = new ListingMatcher(context.db, viewer.id);
  const suggestOffer = createOfferSuggester(context, matcher);

  function toForYouItem(row: ForYouRow): ForYouItem {
    if (!('reason' in row)) {
      return { type: 'shoe', id: row.id, shoe: getShoe(context, row.id) };
    }
    const theirPair = toClosetItem(context, row.pair, viewer.id);
    const { isMutual, myPair, offer } = suggestOffer(theirPair);
    return {
      type: 'match',
      id: row.id,
      // Two members who each own and want the same shoe and size have nothing to swap.
      reason: row.reason === 'mutual' && !isMutual ? 'on_my_wishlist' : row.reason,
      member: getMemberSummary(context, theirPair.ownerId),
      theirPair,
      myPair,
      offer: myPair && offer,
    };
  }

  return createRankedPage(rankForYouRows(context, viewer, matcher), query, toForYouItem);
}
