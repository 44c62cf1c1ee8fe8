import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { catalogueState } from '../../db/schema/catalogue.js';

export function getLastRankingTime(db: Database): number {
  return db.select().from(catalogueState).get()?.rankedAt ?? 0;
}

/** Orders shoes by supply plus demand. Ties keep their previous order. Call inside a transaction. */
export function updatePopularityRanks(db: Database, rankedAt: number): void {
  // The new ranks are negative at first, because the unique index is checked after each row.
  const { changes } = db.run(sql`
    UPDATE shoes SET popularity_rank = -ranking.new_rank
    FROM (
      SELECT id, row_number() OVER (ORDER BY coalesce(supply + demand, 0) DESC, popularity_rank) AS new_rank
      FROM shoes LEFT JOIN shoe_stats ON shoe_id = id
    ) AS ranking
    WHERE ranking.id = shoes.id AND ranking.new_rank <> shoes.popularity_rank
  `);
  if (changes > 0) {
    db.run(sql`UPDATE shoes SET popularity_rank = -popularity_rank WHERE popularity_rank < 0`);
    db.run(sql`INSERT INTO shoe_search (shoe_search) VALUES ('delete-all')`);
    db.run(sql`
      INSERT INTO shoe_search (rowid, name_terms, detail_terms, sku_terms)
      SELECT popularity_rank, name_terms, detail_terms, sku_terms FROM shoes ORDER BY popularity_rank
    `);
    db.run(sql`INSERT INTO shoe_search (shoe_search) VALUES ('optimize')`);
  }
  db.update(catalogueState).set({ rankedAt }).run();
}
