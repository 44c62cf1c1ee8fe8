-- WITHOUT ROWID stores the rows in key order, so one shoe's sizes share a page.
-- The rows go through a copy, because renaming a table fails while triggers name a missing one.
CREATE TABLE shoe_size_stats_copy AS SELECT * FROM shoe_size_stats;
--> statement-breakpoint
DROP TABLE shoe_size_stats;
--> statement-breakpoint
CREATE TABLE shoe_size_stats (
  shoe_id text NOT NULL REFERENCES shoes (id) ON DELETE CASCADE,
  size_us real NOT NULL,
  available_count integer DEFAULT 0 NOT NULL,
  demand integer DEFAULT 0 NOT NULL,
  trade_count integer DEFAULT 0 NOT NULL,
  median_value_cents integer,
  PRIMARY KEY (shoe_id, size_us)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO shoe_size_stats SELECT * FROM shoe_size_stats_copy ORDER BY shoe_id, size_us;
--> statement-breakpoint
DROP TABLE shoe_size_stats_copy;
--> statement-breakpoint
CREATE INDEX shoe_size_stats_available ON shoe_size_stats (size_us, demand, shoe_id)
WHERE available_count > 0;
--> statement-breakpoint
CREATE INDEX shoe_size_stats_median ON shoe_size_stats (shoe_id, size_us, median_value_cents)
WHERE median_value_cents IS NOT NULL;
