import { sendOffer, SKUS } from './offerFixtures';
import { addPair } from './pairFixtures';
import { startTrade } from './tradeFixtures';

/** Offers `pair`'s owner a new pair of `sender`'s for it, and resolves to the offer. */
export async function requestPair(sender, pair) {
  return sendOffer(sender, { id: pair.ownerId }, [await addPair(sender, SKUS.grey990)], [pair]);
}

/** Trades away a new pair of `owner`'s, fails it for `reason` and delivers it back. */
export async function addReturnedPair(apiUrl, owner, sku, reason) {
  const pair = await addPair(owner, sku);
  const sender = { ...owner, pairs: [pair] };
  const trade = await startTrade(apiUrl, { status: 'received', sender });
  await trade.failSide(sender, { reason });
  await trade.deliverParcelTo(sender);
  return pair;
}
