import { eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { shipments, type ShipmentRow } from '../../db/schema/shipments.js';

export function insertShipment(db: Database, shipment: typeof shipments.$inferInsert): ShipmentRow {
  return db.insert(shipments).values(shipment).returning().get();
}

const selectShipment = memoisePerDatabase(db =>
  db
    .select()
    .from(shipments)
    .where(eq(shipments.id, sql.placeholder('id')))
    .prepare(),
);

export function findShipment(db: Database, id: string): ShipmentRow | undefined {
  return selectShipment(db).get({ id });
}

/** Ignores case. */
export function findShipmentByTrackingNumber(
  db: Database,
  trackingNumber: string,
): ShipmentRow | undefined {
  return db
    .select()
    .from(shipments)
    .where(sql`upper(${shipments.trackingNumber}) = upper(${trackingNumber})`)
    .get();
}

export function updateShipment(db: Database, id: string, changes: Partial<ShipmentRow>): void {
  db.update(shipments).set(changes).where(eq(shipments.id, id)).run();
}
