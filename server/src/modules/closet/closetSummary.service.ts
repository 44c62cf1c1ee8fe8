import type { AppContext } from '../../context.js';
import { SIZE_CATEGORIES } from '../../db/schema/catalogue.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { encodeMemberKey } from '../matching/listingKeys.js';
import { listInterestedMembers, listPairKeys } from '../matching/matching.repository.js';
import { filterByFlag, getSizeKey, PAIR_FLAGS, type PairKey } from '../matching/pairKeys.js';
import { decodeSizeKey } from '../matching/sizeKeys.js';
import { MAX_WANTED_BY_COUNT } from './closet.rules.js';
import type { ClosetSummary } from './closet.schemas.js';

function countInterestedCollectors(
  { db }: AppContext,
  ownerId: string,
  pairKeys: readonly PairKey[],
): number {
  const ownerKey = encodeMemberKey(ownerId);
  const collectorKeys = new Set<number>();
  for (const pairKey of filterByFlag(pairKeys, PAIR_FLAGS.public)) {
    for (const memberKey of listInterestedMembers(db, getSizeKey(pairKey))) {
      if (collectorKeys.size === MAX_WANTED_BY_COUNT) {
        return MAX_WANTED_BY_COUNT;
      }
      if (memberKey !== ownerKey) {
        collectorKeys.add(memberKey);
      }
    }
  }
  return collectorKeys.size;
}

function summariseShoes(
  context: AppContext,
  pairKeys: readonly PairKey[],
): Pick<ClosetSummary, 'estimatedValueCents' | 'brands' | 'sizes'> {
  const brands = new Set<string>();
  const sizesByCategory = new Map(SIZE_CATEGORIES.map(category => [category, new Set<number>()]));
  let estimatedValueCents = 0;
  for (const pairKey of pairKeys) {
    const { shoeId, sizeUS } = decodeSizeKey(getSizeKey(pairKey));
    const shoe = getShoe(context, shoeId);
    brands.add(shoe.brand);
    sizesByCategory.get(shoe.sizeCategory)?.add(sizeUS);
    estimatedValueCents += getEstimatedValueCents(context, shoeId, sizeUS);
  }
  return {
    estimatedValueCents,
    brands: [...brands].sort((first, second) => first.localeCompare(second, 'en')),
    sizes: [...sizesByCategory].flatMap(([sizeCategory, sizes]) =>
      [...sizes].sort((first, second) => first - second).map(sizeUS => ({ sizeUS, sizeCategory })),
    ),
  };
}

export function getClosetSummary(context: AppContext, ownerId: string): ClosetSummary {
  const pairKeys = listPairKeys(context.db, ownerId);
  return {
    pairCount: pairKeys.length,
    openToTradeCount: filterByFlag(pairKeys, PAIR_FLAGS.requestable).length,
    wantedByCount: countInterestedCollectors(context, ownerId, pairKeys),
    needsPhotosCount: filterByFlag(pairKeys, PAIR_FLAGS.needsPhotos).length,
    needsCorrectionCount: filterByFlag(pairKeys, PAIR_FLAGS.needsCorrection).length,
    ...summariseShoes(context, pairKeys),
  };
}
