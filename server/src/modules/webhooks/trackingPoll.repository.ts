import { and, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { shipments, type ShipmentStatus } from '../../db/schema/shipments.js';

interface TrackedShipment {
  id: string;
  status: ShipmentStatus;
  trackingNumber: string;
}

/** The shipments that await a carrier event, in id order. */
export function listTrackedShipments(
  db: Database,
  afterId: string,
  limit: number,
): TrackedShipment[] {
  return db
    .select({
      id: shipments.id,
      status: shipments.status,
      trackingNumber: sql<string>`tracking_number`,
    })
    .from(shipments)
    .where(
      and(
        sql`status IN ('pending', 'in_transit') AND tracking_number IS NOT NULL`,
        gt(shipments.id, afterId),
      ),
    )
    .orderBy(shipments.id)
    .limit(limit)
    .all();
}
