import { createAuthenticator, createTrader, createUniqueName } from './apiFixtures';
import { acceptOffer, sendOffer, SKUS } from './offerFixtures';
import { addPair } from './pairFixtures';

const PARTITION_COUNT = 8;

/** Jest workers share one server, so each takes its shoes from a separate part of the catalogue. */
function isInWorkerPartition(_shoe, index) {
  return index % PARTITION_COUNT === Number(process.env.JEST_WORKER_ID ?? 0) % PARTITION_COUNT;
}

/** A shoe with no market activity yet, so that a test can assert exact figures. */
export async function findUnusedShoe(member) {
  let cursor = '';
  do {
    const page = await member.api.get(`/shoes?limit=100&cursor=${cursor}`);
    for (const shoe of page.items.filter(isInWorkerPartition).reverse()) {
      const { sizes } = await member.api.get(`/shoes/${shoe.id}`);
      if (shoe.sizeCategory === 'men' && sizes.length === 0) {
        return shoe;
      }
    }
    cursor = page.nextCursor;
  } while (cursor);
  throw new Error('Every men’s shoe in the catalogue has a pair, a Wishlist entry or a trade');
}

async function payAndInspect(trade, member, pair, authenticator) {
  const sidePath = `/inspections/${trade.id}/sides/${member.id}`;
  const { paymentId } = await member.api.post(`/trades/${trade.id}/checkout`);
  await member.api.post(`/dev/payments/${paymentId}/card`, { cardNumber: '4242424242424242' });
  await member.api.post(`/trades/${trade.id}/pay`, { paymentId });
  await authenticator.api.post(`${sidePath}/receive`);
  await authenticator.api.post(`${sidePath}/verdict`, {
    items: [{ itemId: pair.id, result: 'pass' }],
  });
}

async function deliverParcel(trade, member, authenticator) {
  const trackingNumber = createUniqueName('parcel').replace('_', '').toUpperCase();
  await authenticator.api.post(`/inspections/${trade.id}/sides/${member.id}/dispatch`, {
    trackingNumber,
  });
  await member.api.post(`/trades/${trade.id}/confirm-receipt`);
}

/** Completes a trade between two new members: one pair of `sku` for another shoe plus `cashCents`. */
export async function addPastTrade(apiUrl, sku, { sizeUS = 10.5, cashCents = 0 } = {}) {
  const [sender, payer] = [await createTrader(apiUrl), await createTrader(apiUrl)];
  const authenticator = await createAuthenticator(apiUrl);
  const senderPair = await addPair(sender, sku, { sizeUS });
  const payerPair = await addPair(payer, SKUS.lostAndFound);
  const cash = { cashCents, cashPayer: cashCents > 0 ? 'to' : 'none' };
  const trade = await acceptOffer(
    payer,
    await sendOffer(sender, payer, [senderPair], [payerPair], cash),
  );
  await payAndInspect(trade, payer, payerPair, authenticator);
  await payAndInspect(trade, sender, senderPair, authenticator);
  await deliverParcel(trade, payer, authenticator);
  await deliverParcel(trade, sender, authenticator);
}
