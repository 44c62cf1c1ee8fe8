import { expect, test } from 'vitest';
import { createAuthenticator } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS } from '../../../time.js';
import { updateUser } from '../../members/members.repository.js';

const DECISION_NOTE = 'The size tag matches the retail run.';

/** The sender, who was Trusted, fails as not_authentic. */
async function startFailedTrade() {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'received' });
  updateUser(server.context.db, trade.sender.id, { completedTrades: 5 });
  await trade.failSide(trade.sender, { reason: 'not_authentic' });
  return trade;
}

const postReview = (trade, trader = trade.sender) =>
  trader.api.post(`/trades/${trade.id}/review`).send({ message: 'I have the receipt.' });

const postDecision = (trade, outcome, authenticator = createAuthenticator(trade.server)) =>
  trade.postSideAction(
    trade.sender,
    'review-decision',
    { outcome, note: DECISION_NOTE },
    authenticator,
  );

test('a request is listed for the console', async () => {
  const trade = await startFailedTrade();

  await postReview(trade).expect(200);

  expect(await trade.listQueueKinds('reviews')).toEqual(['review']);
});

test('the side that did not fail cannot request a review', async () => {
  const trade = await startFailedTrade();

  await postReview(trade, trade.accepter).expect(409);
});

test('a second request is refused', async () => {
  const trade = await startFailedTrade();
  await postReview(trade).expect(200);

  await postReview(trade).expect(409);
});

test.each([
  [14 * DAY_MS, 200],
  [14 * DAY_MS + 1, 409],
])('a request %i ms after the fail gives %i', async (elapsedMs, expectedStatus) => {
  const trade = await startFailedTrade();

  await trade.server.advanceClock(elapsedMs);

  await postReview(trade).expect(expectedStatus);
});

test('the authenticator who recorded the fail cannot decide its review', async () => {
  const trade = await startFailedTrade();
  await postReview(trade);

  const response = await postDecision(trade, 'overturned', trade.authenticator).expect(409);

  expect(response.body.code).toBe('own_verdict');
});

test('an upheld fail keeps the record, the flag and the fee', async () => {
  const trade = await startFailedTrade();
  await postReview(trade);

  await postDecision(trade, 'upheld').expect(200);

  expect(await trade.readTrade()).toMatchObject({
    review: { status: 'upheld', decisionNote: DECISION_NOTE },
    keptFeeCents: 3500,
  });
  expect((await trade.readOwnSide(trade.sender)).member.trusted).toBe(false);
  expect(trade.readPairRow(trade.sender).inspectionHold).toBe('flagged');
});

test('an overturned fail clears the record and the flag, and refunds the fee', async () => {
  const trade = await startFailedTrade();
  await postReview(trade);

  await postDecision(trade, 'overturned').expect(200);

  expect(await trade.readTrade()).toMatchObject({
    status: 'refunded',
    refund: { amountCents: 3500, status: 'succeeded' },
  });
  expect((await trade.readOwnSide(trade.sender)).member.trusted).toBe(true);
  expect(trade.readPairRow(trade.sender).inspectionHold).toBeNull();
});

test('a decision cannot be changed', async () => {
  const trade = await startFailedTrade();
  await postReview(trade);
  await postDecision(trade, 'upheld');

  await postDecision(trade, 'overturned').expect(409);
});
