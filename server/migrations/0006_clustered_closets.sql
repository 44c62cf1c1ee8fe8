-- A pair's Following entry moves from activity_items to a column, which the owner index covers.
DROP INDEX `closet_items_owner`;
--> statement-breakpoint
DROP TRIGGER closet_items_activity_update;
--> statement-breakpoint
ALTER TABLE `closet_items` ADD `activity_id` text;
--> statement-breakpoint
UPDATE closet_items
SET activity_id = (SELECT activity_id FROM activity_items WHERE item_id = closet_items.id);
--> statement-breakpoint
DROP TABLE `activity_items`;
--> statement-breakpoint
CREATE INDEX `closet_items_owner` ON `closet_items` (`owner_id`,`created_at`,`id`,`activity_id`,`shoe_id`,`size_us`,`condition`,`has_box`,`willingness`,`photo_urls`,`flaw_note`,`import_job_id`,`awaits_approval`,`inspection_hold`,`lock_trade_id`,`verified_at`,`archived_at`,`is_public`,`is_requestable`) WHERE archived_at IS NULL;
--> statement-breakpoint
-- A Following entry holds only pairs that are still public and still their owner's.
CREATE TRIGGER closet_items_activity_update AFTER UPDATE ON closet_items
WHEN OLD.is_public AND (NOT NEW.is_public OR NEW.owner_id <> OLD.owner_id)
BEGIN
  UPDATE closet_items SET activity_id = NULL WHERE id = OLD.id;
END;
--> statement-breakpoint
CREATE TRIGGER closet_items_activity_count AFTER UPDATE OF activity_id ON closet_items
BEGIN
  UPDATE activities SET pair_count = pair_count + 1, created_at = max(created_at, NEW.created_at)
  WHERE id = NEW.activity_id;
  UPDATE activities SET pair_count = pair_count - 1 WHERE id = OLD.activity_id;
  DELETE FROM activities WHERE id = OLD.activity_id AND pair_count = 0;
END;
