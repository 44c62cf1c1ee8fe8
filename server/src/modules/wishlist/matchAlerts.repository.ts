import { eq, lt } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import {
  queuedListings,
  sentMatchAlerts,
  type SentMatchAlertRow,
} from '../../db/schema/wishlist.js';
import type { ShoeSize } from '../matching/sizeKeys.js';

type Listing = Pick<SentMatchAlertRow, 'ownerId' | 'shoeId' | 'sizeUS'>;
type MatchingPair = ShoeSize & { id: string };
type ListingRecipient = Omit<SentMatchAlertRow, 'sentAt'>;

const replaceListing = memoisePerDatabase(db =>
  db.$client.prepare<Listing>(`
    REPLACE INTO queued_listings (owner_id, shoe_id, size_us)
    SELECT :ownerId, shoe_id, size_us FROM shoe_size_stats
    WHERE shoe_id = :shoeId AND size_us = :sizeUS AND demand > 0`),
);

/** Returns false, and queues nothing, when no Wishlist holds the listing's shoe and size. */
export function enqueueListing(db: Database, listing: Listing): boolean {
  return replaceListing(db).run(listing).changes > 0;
}

const selectNextRecipients = memoisePerDatabase(db =>
  db.$client.prepare<[string, number], ListingRecipient>(`
    SELECT listing.owner_id AS ownerId, listing.shoe_id AS shoeId, listing.size_us AS sizeUS,
      wishlist_size.owner_id AS recipientId
    FROM queued_listings AS listing
    CROSS JOIN wishlist_sizes AS wishlist_size USING (shoe_id, size_us)
    WHERE listing.owner_id = ? AND wishlist_size.owner_id > listing.last_recipient_id
    ORDER BY listing.shoe_id, listing.size_us, wishlist_size.owner_id LIMIT ?`),
);

export function listNextRecipients(
  db: Database,
  ownerId: string,
  limit: number,
): ListingRecipient[] {
  return selectNextRecipients(db).all(ownerId, limit);
}

const updateLastRecipient = memoisePerDatabase(db =>
  db.$client.prepare<ListingRecipient>(`
    UPDATE queued_listings SET last_recipient_id = :recipientId
    WHERE owner_id = :ownerId AND shoe_id = :shoeId AND size_us = :sizeUS`),
);

export function setLastRecipient(db: Database, recipient: ListingRecipient): void {
  updateLastRecipient(db).run(recipient);
}

export function deleteQueuedListings(db: Database, ownerId: string): void {
  db.delete(queuedListings).where(eq(queuedListings.ownerId, ownerId)).run();
}

const selectQueuedMatches = memoisePerDatabase(db =>
  db.$client.prepare<{ ownerId: string; recipientId: string }, MatchingPair>(`
    SELECT pair.id, shoe_id AS shoeId, size_us AS sizeUS
    FROM wishlist_sizes AS wishlist_size
    CROSS JOIN queued_listings AS listing USING (shoe_id, size_us)
    CROSS JOIN closet_items AS pair INDEXED BY closet_items_owner_requestable USING (shoe_id, size_us)
    WHERE wishlist_size.owner_id = :recipientId AND listing.owner_id = :ownerId
      AND pair.owner_id = :ownerId AND pair.is_requestable = 1
    ORDER BY pair.id DESC`),
);

/** The owner's queued pairs that are still requestable and on the recipient's Wishlist, newest first. */
export function listQueuedMatches(
  db: Database,
  ownerId: string,
  recipientId: string,
): MatchingPair[] {
  return selectQueuedMatches(db).all({ ownerId, recipientId });
}

const insertAlert = memoisePerDatabase(db =>
  db.$client.prepare<SentMatchAlertRow>(`
    INSERT OR IGNORE INTO sent_match_alerts (owner_id, shoe_id, size_us, recipient_id, sent_at)
    VALUES (:ownerId, :shoeId, :sizeUS, :recipientId, :sentAt)`),
);

/** Returns false when the recipient has already been told about the listing. */
export function insertSentAlert(db: Database, alert: SentMatchAlertRow): boolean {
  return insertAlert(db).run(alert).changes > 0;
}

export function deleteAlertsSentBefore(db: Database, time: number): void {
  db.delete(sentMatchAlerts).where(lt(sentMatchAlerts.sentAt, time)).run();
}
