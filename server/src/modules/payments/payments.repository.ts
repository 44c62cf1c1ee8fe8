import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { payments, type PaymentRow } from '../../db/schema/payments.js';

export function insertPayment(db: Database, payment: typeof payments.$inferInsert): PaymentRow {
  return db.insert(payments).values(payment).returning().get();
}

export function findPaymentById(db: Database, id: string): PaymentRow | undefined {
  return db.select().from(payments).where(eq(payments.id, id)).get();
}

export function updatePayment(db: Database, id: string, changes: Partial<PaymentRow>): void {
  db.update(payments).set(changes).where(eq(payments.id, id)).run();
}
