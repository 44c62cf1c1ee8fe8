import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { OwnerPhoto } from './market.schemas.js';

const selectPhotos = memoisePerDatabase(db =>
  db.$client.prepare<[string, string, number], OwnerPhoto>(`
    SELECT photo_urls ->> 0 AS url, username
    FROM closet_items CROSS JOIN users ON users.id = owner_id
    WHERE is_public = 1 AND photo_urls <> '[]' AND shoe_id = ?
      AND owner_id NOT IN (SELECT value FROM json_each(?))
    ORDER BY closet_items.id DESC LIMIT ?`),
);

/** The covers of the shoe's newest public pairs that have photos. */
export function listOwnerPhotos(
  db: Database,
  shoeId: string,
  blockedUserIds: string[],
  limit: number,
): OwnerPhoto[] {
  return selectPhotos(db).all(shoeId, JSON.stringify(blockedUserIds), limit);
}
