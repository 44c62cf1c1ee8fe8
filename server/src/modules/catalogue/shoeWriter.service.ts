import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { ShoeRow } from '../../db/schema/catalogue.js';
import { getNextPopularityRank, listShoeCodes, upsertShoe } from './catalogue.repository.js';
import { derivePalette, deriveSilhouette } from './illustration.rules.js';
import { buildSearchTerms } from './searchTerms.rules.js';
import { deriveSizeCategory } from './shoeName.rules.js';
import { parseSkuCodes, splitSkus } from './sku.rules.js';
import { registerIllustration } from './stockImages.service.js';

/** `sku` may list several style codes. Members see the first. */
export type ShoeInput = Pick<ShoeRow, 'sku' | 'brand' | 'name' | 'estimatedValueCents'> &
  Partial<ShoeRow>;

/**
 * Inserts a shoe, or replaces the one with `input.id`, and derives its stock image and search terms.
 * A shoe keeps every style code that it has ever had.
 */
export function saveShoe(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  input: ShoeInput,
): ShoeRow {
  const { brand, name, colourway = '' } = input;
  const shoe = {
    id: input.id ?? createId(),
    sku: splitSkus(input.sku)[0] ?? input.sku,
    brand,
    name,
    colourway,
    nicknames: input.nicknames ?? '',
    releaseDate: input.releaseDate ?? null,
    sizeCategory: input.sizeCategory ?? deriveSizeCategory(name),
    silhouette: input.silhouette ?? null,
    palette: input.palette ?? null,
    photoFileName: input.photoFileName ?? null,
    estimatedValueCents: input.estimatedValueCents,
    status: input.status ?? 'approved',
    submittedById: input.submittedById ?? null,
    declineReason: input.declineReason ?? null,
    popularityRank: input.popularityRank ?? getNextPopularityRank(db),
    createdAt: input.createdAt ?? clock.getTime(),
  };
  const imageFileName =
    shoe.photoFileName ??
    registerIllustration(
      db,
      shoe.silhouette ?? deriveSilhouette(brand, name),
      shoe.palette ?? derivePalette(name, colourway),
    );
  const codes = [...new Set([...parseSkuCodes(input.sku), ...listShoeCodes(db, shoe.id)])];
  const row = {
    ...shoe,
    ...buildSearchTerms(shoe, codes),
    stockImageUrl: `/stock-images/${imageFileName}`,
  };
  upsertShoe(db, row, codes);
  return row;
}
