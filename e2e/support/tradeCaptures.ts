import { createAuthenticator } from '../../test/apiFixtures';
import { createTraderWithPairs, SKUS } from '../../test/offerFixtures';
import { addPair } from '../../test/pairFixtures';
import { LONGEST_SHOE_NAME, submitUnlistedShoe } from '../../test/shoeFixtures';
import { API_URL } from './addresses';
import { captureScreen } from './captureScreen';

const FULL_PAGE_HEIGHT = 1800;

/** Captures at another viewport height. The default shows all of a scrolling screen. */
export async function captureAtHeight(page, name, height = FULL_PAGE_HEIGHT) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height });
  await captureScreen(page, name);
  await page.setViewportSize(viewport);
}

/** A trader with a username of the maximum length and five pairs, led by the longest shoe name. */
export async function createTraderAtLimits() {
  const skus = [SKUS.darkMocha, SKUS.bredReimagined, SKUS.samba, SKUS.panda];
  const trader = await createTraderWithPairs(API_URL, skus, 'wmns_warehous');
  const shoe = await submitUnlistedShoe(trader, { brand: 'Jordan', name: LONGEST_SHOE_NAME });
  const authenticator = await createAuthenticator(API_URL);
  await authenticator.api.post(`/shoes/${shoe.id}/approve`, { estimatedValueCents: 950_000 });
  return { ...trader, pairs: [await addPair(trader, shoe.sku), ...trader.pairs] };
}
