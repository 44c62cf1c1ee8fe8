import { eq, or } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { payouts, refunds, type PayoutRow, type RefundRow } from '../../db/schema/payments.js';

export function insertRefund(db: Database, refund: typeof refunds.$inferInsert): RefundRow {
  return db.insert(refunds).values(refund).returning().get();
}

/** `id` is the refund's own id or its current provider reference. */
export function findRefund(db: Database, id: string): RefundRow | undefined {
  return db
    .select()
    .from(refunds)
    .where(or(eq(refunds.id, id), eq(refunds.providerReferenceId, id)))
    .get();
}

export function updateRefund(db: Database, id: string, changes: Partial<RefundRow>): void {
  db.update(refunds).set(changes).where(eq(refunds.id, id)).run();
}

export function insertPayout(db: Database, payout: typeof payouts.$inferInsert): PayoutRow {
  return db.insert(payouts).values(payout).returning().get();
}

/** `id` is the payout's own id or its current provider reference. */
export function findPayout(db: Database, id: string): PayoutRow | undefined {
  return db
    .select()
    .from(payouts)
    .where(or(eq(payouts.id, id), eq(payouts.providerReferenceId, id)))
    .get();
}

export function updatePayout(db: Database, id: string, changes: Partial<PayoutRow>): void {
  db.update(payouts).set(changes).where(eq(payouts.id, id)).run();
}

export function deletePayout(db: Database, id: string): void {
  db.delete(payouts).where(eq(payouts.id, id)).run();
}
