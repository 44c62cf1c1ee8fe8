import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Address } from '../../modules/account/address.schemas.js';
import { referenceTradeSide } from './trades.js';

/** `inbound` goes to the centre, `onward` to the other trader and `return` to the sender. */
export const SHIPMENT_KINDS = ['inbound', 'onward', 'return'] as const;

/**
 * - `pending`: not yet with the carrier.
 * - `received`: an inbound parcel that the centre has scanned.
 * - `voided`: withdrawn before the carrier had it.
 * - `replaced`: was undeliverable, and a newer shipment carries its pairs.
 */
export const SHIPMENT_STATUSES = [
  'pending',
  'in_transit',
  'delivered',
  'received',
  'undeliverable',
  'lost',
  'voided',
  'replaced',
] as const;

export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

export const shipments = sqliteTable(
  'shipments',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    /** The side whose pairs are in the parcel. */
    userId: text().notNull(),
    kind: text({ enum: SHIPMENT_KINDS }).notNull(),
    status: text({ enum: SHIPMENT_STATUSES }).notNull(),
    /** The trader's end of the route. A return without one is held at the centre. */
    address: text({ mode: 'json' }).$type<Address>(),
    trackingNumber: text(),
    /** Set when the label is bought. Null for a tracking number that an authenticator typed. */
    carrier: text(),
    createdAt: integer().notNull(),
    shippedAt: integer(),
    /** The last status change or carrier scan. */
    lastEventAt: integer().notNull(),
  },
  table => [
    referenceTradeSide(table),
    index('shipments_trade').on(table.tradeId, table.id),
    uniqueIndex('shipments_tracking_number').on(sql`upper(${table.trackingNumber})`),
    index('shipments_moving')
      .on(table.id)
      .where(sql`status IN ('pending', 'in_transit') AND tracking_number IS NOT NULL`),
    uniqueIndex('shipments_one_inbound')
      .on(table.tradeId, table.userId)
      .where(sql`kind = 'inbound'`),
    uniqueIndex('shipments_one_active_outbound')
      .on(table.tradeId, table.userId)
      .where(sql`kind <> 'inbound' AND status NOT IN ('voided', 'replaced')`),
    check('shipments_received', sql`status <> 'received' OR kind = 'inbound'`),
    check(
      'shipments_dispatched',
      sql`kind = 'inbound' OR shipped_at IS NULL OR (tracking_number IS NOT NULL AND status NOT IN ('pending', 'voided'))`,
    ),
  ],
);

export type ShipmentRow = typeof shipments.$inferSelect;
