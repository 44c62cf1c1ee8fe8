import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createId } from '../../../db/ids.js';
import { DAY_MS } from '../../../time.js';
import { recordPriceHistory } from '../../market/estimates.service.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';
import { TRENDING_WINDOW_DAYS } from '../feed.rules.js';
import { MAX_RANKED_ITEMS } from '../rankedPage.js';

let server;

beforeEach(() => {
  server = createTestServer();
});

function recordTrade(shoe, sizes = [10]) {
  const tradeId = createId();
  recordPriceHistory(
    server.context,
    sizes.map(sizeUS => ({ shoeId: shoe.id, sizeUS, tradeId, cashCents: 0, valueCents: 20_000 })),
  );
}

async function readTradeCounts(query) {
  const shoes = await readAllPages(createTrader(server), '/feed/trending', query);
  return shoes.map(shoe => [shoe.id, shoe.recentTradeCount]);
}

it('ranks by trade count, then demand, then catalogue popularity', async () => {
  const [catalogueShoe, wishlistShoe, onceTradedShoe, twiceTradedShoe] = [1, 2, 3, 4].map(() =>
    createShoe(server),
  );
  saveWishlistEntry(server.context, createTrader(server).id, wishlistShoe.id, [10]);
  [twiceTradedShoe, twiceTradedShoe, onceTradedShoe].forEach(shoe => recordTrade(shoe));
  expect(await readTradeCounts()).toEqual([
    [twiceTradedShoe.id, 2],
    [onceTradedShoe.id, 1],
    [wishlistShoe.id, 0],
    [catalogueShoe.id, 0],
  ]);
});

it('counts a size swap as one trade', async () => {
  const shoe = createShoe(server);
  recordTrade(shoe, [10, 10.5]);
  expect(await readTradeCounts()).toEqual([[shoe.id, 1]]);
});

it('stops counting a trade that leaves the window', async () => {
  const shoe = createShoe(server);
  recordTrade(shoe);
  await server.advanceClock((TRENDING_WINDOW_DAYS - 1) * DAY_MS);
  recordTrade(shoe);
  await server.advanceClock(2 * DAY_MS);
  expect(await readTradeCounts()).toEqual([[shoe.id, 1]]);
});

it('omits another member’s pending shoe', async () => {
  const submitter = createTrader(server);
  const shoe = createShoe(server, { status: 'pending', submittedById: submitter.id });
  saveWishlistEntry(server.context, submitter.id, shoe.id, [10]);
  expect(await readTradeCounts()).toEqual([]);
});

it('pages one shoe at a time up to the maximum without a repeat', async () => {
  const shoes = Array.from({ length: MAX_RANKED_ITEMS + 5 }, () => createShoe(server));
  expect(await readTradeCounts({ limit: 1 })).toEqual(
    shoes.slice(0, MAX_RANKED_ITEMS).map(shoe => [shoe.id, 0]),
  );
});
