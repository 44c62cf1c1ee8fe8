DROP INDEX `activities_owner`;--> statement-breakpoint
ALTER TABLE `activities` ADD `is_update` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `activities_owner` ON `activities` (`owner_id`,`id`,`wishlist_shoe_id`,`is_update`,`pair_count`,`created_at`);