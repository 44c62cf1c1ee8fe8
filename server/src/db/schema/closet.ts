import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { shoes } from './catalogue.js';
import { users } from './users.js';

export const CONDITIONS = ['deadstock', 'used'] as const;
export const INSPECTION_HOLDS = ['flagged', 'needs_correction'] as const;

export type Condition = (typeof CONDITIONS)[number];

/** 1 is Open, 2 is Maybe, 3 is Untouchable. */
export type Willingness = 1 | 2 | 3;

export const closetItems = sqliteTable(
  'closet_items',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    shoeId: text()
      .notNull()
      .references(() => shoes.id),
    sizeUS: real('size_us').notNull(),
    condition: text({ enum: CONDITIONS }).notNull(),
    hasBox: integer({ mode: 'boolean' }).notNull(),
    willingness: integer().$type<Willingness>().notNull(),
    photoUrls: text({ mode: 'json' }).$type<string[]>().notNull(),
    flawNote: text(),
    importJobId: text(),
    /** Mirrors `shoes.status = 'pending'` so that the generated columns can use it. */
    awaitsApproval: integer({ mode: 'boolean' }).notNull().default(false),
    /** Set by a failed inspection. A pair with a hold cannot be offered. */
    inspectionHold: text({ enum: INSPECTION_HOLDS }),
    /** Mirrors the pair's row in `item_locks`; maintained by triggers. */
    lockTradeId: text(),
    /** When the pair reached its owner through a completed trade. */
    verifiedAt: integer(),
    /** When the pair entered its current owner's Closet. */
    createdAt: integer().notNull(),
    /** Deleted and lost pairs are archived, because offers and trades refer to them. */
    archivedAt: integer(),
    /** The pair's Following entry. A trigger clears it when the pair is hidden or changes owner. */
    activityId: text(),
    /** Visible to other members. */
    isPublic: integer({ mode: 'boolean' })
      .notNull()
      .generatedAlwaysAs(
        sql`archived_at IS NULL AND NOT awaits_approval AND inspection_hold IS NOT 'flagged' AND (condition = 'deadstock' OR photo_urls <> '[]')`,
        { mode: 'stored' },
      ),
    /** Another member can ask for the pair in an offer. */
    isRequestable: integer({ mode: 'boolean' })
      .notNull()
      .generatedAlwaysAs(
        sql`is_public AND willingness <= 2 AND inspection_hold IS NULL AND lock_trade_id IS NULL`,
        {
          mode: 'stored',
        },
      ),
  },
  table => [
    // Holds every column, so that a Closet is read from adjacent pages, not from one page per pair.
    index('closet_items_owner')
      .on(
        table.ownerId,
        table.createdAt,
        table.id,
        table.activityId,
        table.shoeId,
        table.sizeUS,
        table.condition,
        table.hasBox,
        table.willingness,
        table.photoUrls,
        table.flawNote,
        table.importJobId,
        table.awaitsApproval,
        table.inspectionHold,
        table.lockTradeId,
        table.verifiedAt,
        table.archivedAt,
        table.isPublic,
        table.isRequestable,
      )
      .where(sql`archived_at IS NULL`),
    index('closet_items_requestable')
      .on(table.shoeId, table.sizeUS, table.id, table.ownerId)
      .where(sql`is_requestable = 1`),
    index('closet_items_owner_requestable')
      .on(table.ownerId, table.shoeId, table.sizeUS, table.id)
      .where(sql`is_requestable = 1`),
    index('closet_items_photos')
      .on(table.shoeId, table.id, table.ownerId, table.photoUrls)
      .where(sql`is_public = 1 AND photo_urls <> '[]'`),
    index('closet_items_pending')
      .on(table.shoeId)
      .where(sql`awaits_approval = 1`),
    check('closet_items_willingness', sql`willingness BETWEEN 1 AND 3`),
  ],
);

export type ClosetItemRow = typeof closetItems.$inferSelect;
