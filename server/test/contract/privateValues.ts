/** An onward shipment's `user_id` is the sender of its pairs, but the parcel is the recipient's. */
const SHIPMENTS_BY_MEMBER = `shipments JOIN trade_sides side USING (trade_id)
  WHERE (shipments.kind = 'onward') = (side.user_id <> shipments.user_id)`;

/** Each query selects an owner's id and a value. */
const OWNER_ONLY_QUERIES = {
  email: 'SELECT id, email FROM users',
  pushToken: 'SELECT id, push_token FROM users',
  claimUrl: 'SELECT user_id, claim_url FROM payouts',
  supportMessage: `SELECT user_id, text FROM support_messages
    JOIN support_conversations conversation ON conversation.id = conversation_id`,
};

const OWNER_AND_STAFF_QUERIES = {
  address: 'SELECT user_id, line1 FROM addresses',
  legalName: 'SELECT user_id, name FROM addresses',
  label: `SELECT side.user_id, shipments.id FROM ${SHIPMENTS_BY_MEMBER}`,
  trackingNumber: `SELECT side.user_id, tracking_number FROM ${SHIPMENTS_BY_MEMBER}`,
  paymentId: 'SELECT user_id, id FROM payments',
  failNote: 'SELECT user_id, note FROM verdicts',
  evidenceUrl: 'SELECT user_id, value FROM verdicts, json_each(photo_urls)',
  reviewMessage: 'SELECT user_id, message FROM reviews',
  reviewNote: 'SELECT user_id, decision_note FROM reviews',
  pendingShoe: "SELECT submitted_by_id, id FROM shoes WHERE status = 'pending'",
};

/** The stored values that `viewer`, who may be undefined, must never receive. */
export function listForbiddenValues(server, viewer) {
  const queries = {
    ...OWNER_ONLY_QUERIES,
    ...(viewer?.role !== 'authenticator' && OWNER_AND_STAFF_QUERIES),
  };
  return Object.entries(queries).flatMap(([kind, query]) =>
    server.context.db.$client
      .prepare(query)
      .raw()
      .all()
      .filter(([ownerId, value]) => value !== null && ownerId !== viewer?.id)
      .map(([ownerId, value]) => ({ kind, ownerId, value })),
  );
}

export function findLeaks(server, viewer, text) {
  return listForbiddenValues(server, viewer).filter(({ value }) => text.includes(value));
}
