import { beforeEach, describe, expect, it } from 'vitest';
import { createTraderWithPair, sendOffer } from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { calculateBalancingCash } from '../offers.rules.js';

let server, sender, recipient;

beforeEach(() => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
});

function requestQuote(toPairs, parentOfferId) {
  const toItemIds = toPairs.map(pair => pair.id).join();
  return sender.api
    .get('/offers/quote')
    .query({ toUserId: recipient.id, fromItemIds: sender.pair.id, toItemIds, parentOfferId });
}

describe('a quote', () => {
  it('gives the cash that evens the draft', async () => {
    const shoe = createShoe(server, { estimatedValueCents: 23_000 });
    const { body } = await requestQuote([createPair(server, recipient, { shoeId: shoe.id })]);
    expect(body.balancingCash).toEqual({ cashCents: 3000, cashPayer: 'from' });
  });

  it('gives the fee for each number of pairs', async () => {
    const { body } = await requestQuote([]);
    expect(body.fees.map(fee => fee.feeCents)).toEqual([3500, 4500, 5500, 6500, 7500]);
  });

  it('leaves out Untouchable, private and other members’ pairs', async () => {
    const { body } = await requestQuote([
      createPair(server, recipient, { willingness: 3 }),
      createPair(server, recipient, { condition: 'used' }),
      createTraderWithPair(server).pair,
      recipient.pair,
    ]);
    expect(body.toItems).toMatchObject([{ itemId: recipient.pair.id }]);
  });

  it('for a counter keeps an Untouchable pair that its owner offered', async () => {
    const untouchablePair = createPair(server, recipient, { willingness: 3 });
    const parentOffer = await sendOffer(recipient, sender, [untouchablePair], [sender.pair]);
    const { body } = await requestQuote([untouchablePair], parentOffer.id);
    expect(body.toItems).toMatchObject([{ itemId: untouchablePair.id }]);
  });

  it('refuses a parent offer between other members', async () => {
    const thirdMember = createTraderWithPair(server);
    const parentOffer = await sendOffer(
      recipient,
      thirdMember,
      [recipient.pair],
      [thirdMember.pair],
    );
    await requestQuote([recipient.pair], parentOffer.id).expect(404);
  });
});

it.each([
  [31_000, 34_000, { cashCents: 3000, cashPayer: 'from' }],
  [34_060, 31_000, { cashCents: 3100, cashPayer: 'to' }],
  [31_000, 31_049, { cashCents: 0, cashPayer: 'none' }],
  [15_940, 18_750, { cashCents: 2900, cashPayer: 'from' }],
  [10_000, 900_000, { cashCents: 500_000, cashPayer: 'from' }],
])('giving %i cents for %i is balanced by %o', (giveCents, getCents, expected) => {
  expect(calculateBalancingCash(giveCents, getCents)).toEqual(expected);
});
