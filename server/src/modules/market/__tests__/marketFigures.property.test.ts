import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { recordTrades } from '../../../../test/priceHistory.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { closetItems } from '../../../db/schema/closet.js';
import { priceHistory } from '../../../db/schema/market.js';
import { wishlistSizes } from '../../../db/schema/wishlist.js';
import { listWishlist, removeWishlistItem } from '../../wishlist/wishlist.service.js';
import {
  mergeWishlistShoe,
  removeWishlistSize,
  saveWishlistEntry,
} from '../../wishlist/wishlistEntries.service.js';
import { getEstimatedValueCents } from '../estimates.service.js';
import { listOwners } from '../owners.service.js';
import { getShoeDetail } from '../shoeDetail.service.js';

const SIZES = [9, 10.5];

const pairChangesArbitrary = fc.oneof(
  fc.record({ willingness: fc.constantFrom(1, 2, 3) }),
  fc.record({ sizeUS: fc.constantFrom(...SIZES) }),
  fc.record({
    condition: fc.constantFrom('deadstock', 'used'),
    photoUrls: fc.subarray(['/media/photo']),
  }),
  fc.record({ lockTradeId: fc.constantFrom(null, 'trade-1') }),
  fc.record({ inspectionHold: fc.constantFrom(null, 'flagged', 'needs_correction') }),
  fc.record({ awaitsApproval: fc.boolean() }),
  fc.record({ archivedAt: fc.constantFrom(null, 1) }),
);

function updatePair({ context }, pairId, changes) {
  context.db.update(closetItems).set(changes).where(eq(closetItems.id, pairId)).run();
}

const COMMANDS = {
  addPair: ({ server, pairIds, member, shoe, sizes, changes }) =>
    pairIds.push(createPair(server, member, { shoeId: shoe.id, sizeUS: sizes[0], ...changes }).id),
  editPair: ({ server, pairId, changes }) => updatePair(server, pairId, changes),
  transferPair: ({ server, pairId, member, changes }) =>
    updatePair(server, pairId, { ...changes, ownerId: member.id }),
  changeShoe: ({ server, pairId, shoe }) => updatePair(server, pairId, { shoeId: shoe.id }),
  deletePair: ({ server, pairId }) =>
    server.context.db.delete(closetItems).where(eq(closetItems.id, pairId)).run(),
  saveEntry: ({ server, member, shoe, sizes }) =>
    saveWishlistEntry(server.context, member.id, shoe.id, sizes),
  removeSize: ({ server, member, shoe, sizes }) =>
    removeWishlistSize(server.context, member.id, shoe.id, sizes[0]),
  removeEntry: ({ server, member, shoe }) => removeWishlistItem(server.context, member.id, shoe.id),
  mergeShoes: ({ server, shoes }) => mergeWishlistShoe(server.context, shoes[0].id, shoes[1].id),
  recordHistory: ({ server, shoe, sizes, valuesCents }) =>
    recordTrades(server, shoe, sizes[0], valuesCents),
};

const stepArbitrary = fc.record({
  command: fc.constantFrom(...Object.keys(COMMANDS), 'editPair', 'saveEntry'),
  memberIndex: fc.nat(2),
  shoeIndex: fc.nat(1),
  pairIndex: fc.nat(),
  sizes: fc.shuffledSubarray(SIZES, { minLength: 1 }),
  changes: pairChangesArbitrary,
  valuesCents: fc.array(fc.integer({ min: 1, max: 90_000 }), { maxLength: 7 }),
});

const isSupplied = pair =>
  pair.archivedAt === null &&
  !pair.awaitsApproval &&
  pair.inspectionHold !== 'flagged' &&
  (pair.condition === 'deadstock' || pair.photoUrls.length > 0) &&
  pair.willingness <= 2;

const isAvailable = pair => isSupplied(pair) && !pair.lockTradeId && !pair.inspectionHold;

const isSameSize = (first, second) =>
  first.shoeId === second.shoeId && first.sizeUS === second.sizeUS;

function selectRows({ context }, table, shoes) {
  return shoes.flatMap(shoe =>
    context.db.select().from(table).where(eq(table.shoeId, shoe.id)).all(),
  );
}

function recomputeEstimate(shoe, historyRows) {
  const values = historyRows
    .toSorted((first, second) => first.id - second.id)
    .slice(-10)
    .map(row => row.valueCents)
    .sort((first, second) => first - second);
  const middleSum =
    values[Math.floor((values.length - 1) / 2)] + values[Math.floor(values.length / 2)];
  return values.length < 3 ? shoe.estimatedValueCents : Math.round(middleSum / 2);
}

function assertShoeFigures({ server, members }, shoe) {
  const pairs = selectRows(server, closetItems, [shoe]);
  const entries = selectRows(server, wishlistSizes, [shoe]);
  const historyRows = selectRows(server, priceHistory, [shoe]);
  for (const sizeUS of SIZES) {
    const hasSize = row => row.sizeUS === sizeUS;
    const estimatedValueCents = recomputeEstimate(shoe, historyRows.filter(hasSize));
    expect(getEstimatedValueCents(server.context, shoe.id, sizeUS)).toBe(estimatedValueCents);
    expect(getShoeDetail(server.context, members[0], shoe.id, sizeUS)).toMatchObject({
      supply: pairs.filter(isSupplied).length,
      demand: new Set(entries.map(entry => entry.ownerId)).size,
      tradeCount: historyRows.length,
      selectedSize: {
        estimatedValueCents,
        availableCount: pairs.filter(hasSize).filter(isAvailable).length,
        demand: entries.filter(hasSize).length,
        tradeCount: historyRows.filter(hasSize).length,
      },
    });
  }
}

function assertMatchFigures({ server, shoes }, member) {
  const pairs = selectRows(server, closetItems, shoes).filter(isAvailable);
  const entries = selectRows(server, wishlistSizes, shoes);
  const isMutual = pair =>
    pairs
      .filter(myPair => myPair.ownerId === member.id && !isSameSize(myPair, pair))
      .some(myPair =>
        entries.some(entry => entry.ownerId === pair.ownerId && isSameSize(entry, myPair)),
      );

  for (const item of listWishlist(server.context, member, { query: '', limit: 100 }).items) {
    const { shoeId, sizes } = item;
    const expectedPairs = pairs
      .filter(
        pair => pair.ownerId !== member.id && pair.shoeId === shoeId && sizes.includes(pair.sizeUS),
      )
      .sort(
        (first, second) => isMutual(second) - isMutual(first) || (first.id < second.id ? 1 : -1),
      );
    expect(item).toMatchObject({
      availableCount: expectedPairs.length,
      mutualOwnerCount: new Set(expectedPairs.filter(isMutual).map(pair => pair.ownerId)).size,
    });
    expect(listOwners(server.context, member, shoeId, { sizes, limit: 100 }).items).toMatchObject(
      expectedPairs.map(pair => ({ pair: { id: pair.id }, isMutual: isMutual(pair) })),
    );
  }
}

function createFixture(server) {
  const members = Array.from({ length: 3 }, () => createTrader(server));
  const shoes = [createShoe(server), createShoe(server)];
  const pairIds = members.flatMap(member =>
    shoes.map(shoe => createPair(server, member, { shoeId: shoe.id }).id),
  );
  return { server, members, shoes, pairIds };
}

it('keeps every market figure equal to a recomputation from the rows', () => {
  const server = createTestServer();
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }), steps => {
      const fixture = createFixture(server);
      const { members, shoes, pairIds } = fixture;
      for (const step of steps) {
        const member = members[step.memberIndex];
        const pairId = pairIds[step.pairIndex % pairIds.length];
        COMMANDS[step.command]({
          ...fixture,
          ...step,
          member,
          pairId,
          shoe: shoes[step.shoeIndex],
        });
        shoes.forEach(shoe => assertShoeFigures(fixture, shoe));
        assertMatchFigures(fixture, member);
      }
    }),
    { seed: 20270104, numRuns: 25 },
  );
});
