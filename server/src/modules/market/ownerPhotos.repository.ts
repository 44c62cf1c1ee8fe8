import { memoisePerDatabase, type Database } from '../../db/database.js';

const selectPhotos = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, string, number], string>(
      `
    SELECT photo_urls ->> 0 FROM closet_items
    WHERE is_public = 1 AND photo_urls <> '[]' AND shoe_id = ?
      AND owner_id NOT IN (SELECT value FROM json_each(?))
    ORDER BY id DESC LIMIT ?`,
    )
    .pluck(),
);

/** The covers of the shoe's newest public pairs that have photos. */
export function listOwnerPhotoUrls(
  db: Database,
  shoeId: string,
  blockedUserIds: string[],
  limit: number,
): string[] {
  return selectPhotos(db).all(shoeId, JSON.stringify(blockedUserIds), limit);
}
