import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { formatTimestamp } from '../../time.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import { assertSizeExists, getVisibleShoe } from '../catalogue/catalogue.service.js';
import { convertProfileSize } from '../catalogue/sizes.rules.js';
import { countOwners } from '../matching/listingKeys.js';
import { ListingMatcher } from '../matching/ListingMatcher.js';
import { encodeSizeKey } from '../matching/sizeKeys.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import { listWishlistSizes } from '../wishlist/wishlist.repository.js';
import type { ShoeDetail, SizeMarket } from './market.schemas.js';
import { listOwnerPhotoUrls } from './ownerPhotos.repository.js';
import { listPastTrades } from './pastTrades.service.js';
import { listLatestValues } from './priceHistory.repository.js';
import { getShoeStats, listSizeStats, type SizeStats } from './shoeStats.repository.js';

const VALUE_POINT_COUNT = 20;
const RECENT_TRADE_COUNT = 4;
const OWNER_PHOTO_COUNT = 5;

/** Selected when the shoe is not made in the viewer's size. */
const FALLBACK_SIZES = { men: 10, women: 8, youth: 6 };

const EMPTY_SIZE_STATS = { availableCount: 0, demand: 0, tradeCount: 0, medianValueCents: null };

function toSizeMarket(shoe: Shoe, stats: SizeStats): SizeMarket {
  return {
    sizeUS: stats.sizeUS,
    estimatedValueCents: stats.medianValueCents ?? shoe.estimatedValueCents,
    estimateSource: stats.medianValueCents === null ? 'catalogue' : 'trades',
    tradeCount: stats.tradeCount,
    availableCount: stats.availableCount,
    demand: stats.demand,
  };
}

export function getShoeDetail(
  context: AppContext,
  viewer: UserRow,
  shoeId: string,
  requestedSizeUS?: number,
): ShoeDetail {
  const { db } = context;
  const shoe = getVisibleShoe(context, viewer, shoeId);
  const mySizeUS = convertProfileSize(viewer.sizeUS, shoe);
  const sizeUS = requestedSizeUS ?? mySizeUS ?? FALLBACK_SIZES[shoe.sizeCategory];
  assertSizeExists(shoe, sizeUS);
  const sizes = listSizeStats(db, shoeId).map(stats => toSizeMarket(shoe, stats));
  const listings = new ListingMatcher(db, viewer.id).findListings(encodeSizeKey(shoe.id, sizeUS));

  return {
    ...shoe,
    ...getShoeStats(db, shoeId),
    tradeCount: sizes.reduce((sum, size) => sum + size.tradeCount, 0),
    mySizeUS,
    myWishlistSizes: listWishlistSizes(db, viewer.id, shoe.id),
    selectedSize:
      sizes.find(size => size.sizeUS === sizeUS) ??
      toSizeMarket(shoe, { sizeUS, ...EMPTY_SIZE_STATS }),
    ownerCount: countOwners(listings),
    valuePoints: listLatestValues(db, shoeId, sizeUS, VALUE_POINT_COUNT)
      .reverse()
      .map(({ at, valueCents }) => ({ at: formatTimestamp(at), valueCents })),
    sizes,
    recentTrades: listPastTrades(context, shoe, { limit: RECENT_TRADE_COUNT }).items,
    ownerPhotoUrls: listOwnerPhotoUrls(
      db,
      shoeId,
      listBlockedUserIds(db, viewer.id),
      OWNER_PHOTO_COUNT,
    ),
  };
}
