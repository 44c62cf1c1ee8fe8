CREATE TABLE `apple_identities` (
	`subject` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `auth_challenges` (
	`challenge` text PRIMARY KEY NOT NULL,
	`purpose` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `passkeys` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`credential_id` text NOT NULL,
	`public_key` blob NOT NULL,
	`signature_count` integer NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`last_used_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `passkeys_credentialId_unique` ON `passkeys` (`credential_id`);--> statement-breakpoint
CREATE INDEX `passkeys_user` ON `passkeys` (`user_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE INDEX `sessions_expiry` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`code_hash` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`consumed_at` integer
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_email` ON `sign_in_codes` (`email`,`id`);--> statement-breakpoint
CREATE TABLE `catalogue_state` (
	`revision` text NOT NULL,
	`ranked_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `illustrations` (
	`file_name` text PRIMARY KEY NOT NULL,
	`silhouette` text NOT NULL,
	`palette` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shoe_skus` (
	`code` text NOT NULL,
	`shoe_id` text NOT NULL,
	PRIMARY KEY(`code`, `shoe_id`),
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shoe_skus_shoe` ON `shoe_skus` (`shoe_id`);--> statement-breakpoint
CREATE TABLE `shoes` (
	`id` text PRIMARY KEY NOT NULL,
	`sku` text NOT NULL,
	`name` text NOT NULL,
	`brand` text NOT NULL,
	`colourway` text NOT NULL,
	`nicknames` text NOT NULL,
	`release_date` text,
	`size_category` text NOT NULL,
	`silhouette` text,
	`palette` text,
	`photo_file_name` text,
	`stock_image_url` text NOT NULL,
	`estimated_value_cents` integer NOT NULL,
	`status` text DEFAULT 'approved' NOT NULL,
	`submitted_by_id` text,
	`decline_reason` text,
	`popularity_rank` integer NOT NULL,
	`name_terms` text NOT NULL,
	`detail_terms` text NOT NULL,
	`sku_terms` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`submitted_by_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `shoes_popularity` ON `shoes` (`popularity_rank`);--> statement-breakpoint
CREATE INDEX `shoes_brand` ON `shoes` (`brand`,`popularity_rank`);--> statement-breakpoint
CREATE INDEX `shoes_pending` ON `shoes` (`id`,`submitted_by_id`) WHERE status = 'pending';--> statement-breakpoint
CREATE TABLE `closet_items` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`condition` text NOT NULL,
	`has_box` integer NOT NULL,
	`willingness` integer NOT NULL,
	`photo_urls` text NOT NULL,
	`flaw_note` text,
	`import_job_id` text,
	`awaits_approval` integer DEFAULT false NOT NULL,
	`inspection_hold` text,
	`lock_trade_id` text,
	`verified_at` integer,
	`created_at` integer NOT NULL,
	`archived_at` integer,
	`is_public` integer GENERATED ALWAYS AS (archived_at IS NULL AND NOT awaits_approval AND inspection_hold IS NOT 'flagged' AND (condition = 'deadstock' OR photo_urls <> '[]')) STORED NOT NULL,
	`is_requestable` integer GENERATED ALWAYS AS (is_public AND willingness <= 2 AND inspection_hold IS NULL AND lock_trade_id IS NULL) STORED NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "closet_items_willingness" CHECK(willingness BETWEEN 1 AND 3)
);
--> statement-breakpoint
CREATE INDEX `closet_items_owner` ON `closet_items` (`owner_id`,`created_at`,`id`) WHERE archived_at IS NULL;--> statement-breakpoint
CREATE INDEX `closet_items_requestable` ON `closet_items` (`shoe_id`,`size_us`,`id`,`owner_id`) WHERE is_requestable = 1;--> statement-breakpoint
CREATE INDEX `closet_items_owner_requestable` ON `closet_items` (`owner_id`,`shoe_id`,`size_us`,`id`) WHERE is_requestable = 1;--> statement-breakpoint
CREATE INDEX `closet_items_photos` ON `closet_items` (`shoe_id`,`id`,`owner_id`,`photo_urls`) WHERE is_public = 1 AND photo_urls <> '[]';--> statement-breakpoint
CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`wishlist_shoe_id` text,
	`import_job_id` text,
	`pair_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`wishlist_shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `activities_owner` ON `activities` (`owner_id`,`id`,`wishlist_shoe_id`,`pair_count`,`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `activities_wishlist_shoe` ON `activities` (`wishlist_shoe_id`,`owner_id`) WHERE wishlist_shoe_id IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `activities_import_job` ON `activities` (`import_job_id`,`owner_id`) WHERE import_job_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `activity_items` (
	`item_id` text PRIMARY KEY NOT NULL,
	`activity_id` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `closet_items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `activity_items_activity` ON `activity_items` (`activity_id`,`item_id`);--> statement-breakpoint
CREATE TABLE `trending_shoes` (
	`shoe_id` text PRIMARY KEY NOT NULL,
	`trade_count` integer NOT NULL,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trending_shoes_rank` ON `trending_shoes` (`trade_count`,`shoe_id`);--> statement-breakpoint
CREATE TABLE `trending_trades` (
	`shoe_id` text NOT NULL,
	`trade_id` text NOT NULL,
	`at` integer NOT NULL,
	PRIMARY KEY(`shoe_id`, `trade_id`)
);
--> statement-breakpoint
CREATE INDEX `trending_trades_time` ON `trending_trades` (`at`);--> statement-breakpoint
CREATE TABLE `import_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`file_name` text,
	`rows_total` integer NOT NULL,
	`rows_ok` integer NOT NULL,
	`pair_count` integer NOT NULL,
	`needs_photos_count` integer NOT NULL,
	`created_at` integer NOT NULL,
	`errors` text NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `import_jobs_owner` ON `import_jobs` (`owner_id`,`id`);--> statement-breakpoint
CREATE TABLE `idempotency_records` (
	`user_id` text NOT NULL,
	`key` text NOT NULL,
	`request_hash` text NOT NULL,
	`response` text,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `key`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `idempotency_records_age` ON `idempotency_records` (`created_at`);--> statement-breakpoint
CREATE TABLE `outbox_tasks` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`kind` text NOT NULL,
	`subject_id` text NOT NULL,
	`group_id` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_tasks_subject` ON `outbox_tasks` (`kind`,`subject_id`);--> statement-breakpoint
CREATE INDEX `outbox_tasks_group` ON `outbox_tasks` (`group_id`);--> statement-breakpoint
CREATE INDEX `outbox_tasks_due` ON `outbox_tasks` (`next_attempt_at`);--> statement-breakpoint
CREATE TABLE `queue_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`queue` text NOT NULL,
	`kind` text NOT NULL,
	`listed_at` integer NOT NULL,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `queue_entries_trade` ON `queue_entries` (`trade_id`);--> statement-breakpoint
CREATE INDEX `queue_entries_queue` ON `queue_entries` (`queue`,`listed_at`,`id`);--> statement-breakpoint
CREATE TABLE `reviews` (
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`message` text,
	`requested_at` integer NOT NULL,
	`outcome` text,
	`decision_note` text,
	`authenticator_id` text,
	`decided_at` integer,
	PRIMARY KEY(`trade_id`, `user_id`),
	FOREIGN KEY (`authenticator_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "reviews_decision" CHECK((outcome IS NULL) = (authenticator_id IS NULL))
);
--> statement-breakpoint
CREATE TABLE `verdicts` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`item_id` text NOT NULL,
	`result` text NOT NULL,
	`reason` text,
	`note` text,
	`photo_urls` text NOT NULL,
	`authenticator_id` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`authenticator_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`,`item_id`) REFERENCES `trade_pairs`(`trade_id`,`item_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "verdicts_reason" CHECK((result = 'fail') = (reason IS NOT NULL)),
	CONSTRAINT "verdicts_evidence" CHECK(result = 'pass' OR note IS NOT NULL)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `verdicts_once` ON `verdicts` (`trade_id`,`item_id`,`result`);--> statement-breakpoint
CREATE INDEX `verdicts_item_fails` ON `verdicts` (`item_id`,`id`) WHERE result = 'fail';--> statement-breakpoint
CREATE INDEX `verdicts_sender_not_authentic` ON `verdicts` (`user_id`,`id`) WHERE reason = 'not_authentic';--> statement-breakpoint
CREATE TABLE `price_history` (
	`id` integer PRIMARY KEY NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`trade_id` text NOT NULL,
	`cash_cents` integer NOT NULL,
	`value_cents` integer NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `price_history_shoe` ON `price_history` (`shoe_id`,`at`,`id`,`size_us`,`cash_cents`,`value_cents`);--> statement-breakpoint
CREATE INDEX `price_history_size` ON `price_history` (`shoe_id`,`size_us`,`at`,`id`,`value_cents`);--> statement-breakpoint
CREATE INDEX `price_history_time` ON `price_history` (`at`,`shoe_id`,`trade_id`);--> statement-breakpoint
CREATE TABLE `shoe_size_stats` (
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`available_count` integer DEFAULT 0 NOT NULL,
	`demand` integer DEFAULT 0 NOT NULL,
	`trade_count` integer DEFAULT 0 NOT NULL,
	`median_value_cents` integer,
	PRIMARY KEY(`shoe_id`, `size_us`),
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shoe_size_stats_available` ON `shoe_size_stats` (`size_us`,`demand`,`shoe_id`) WHERE available_count > 0;--> statement-breakpoint
CREATE INDEX `shoe_size_stats_median` ON `shoe_size_stats` (`shoe_id`,`size_us`,`median_value_cents`) WHERE median_value_cents IS NOT NULL;--> statement-breakpoint
CREATE TABLE `shoe_stats` (
	`shoe_id` text PRIMARY KEY NOT NULL,
	`supply` integer DEFAULT 0 NOT NULL,
	`demand` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shoe_stats_demand` ON `shoe_stats` (`demand`,`supply`,`shoe_id`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`visibility` text DEFAULT 'private' NOT NULL,
	`reader_id` text,
	`attachment_count` integer DEFAULT 0 NOT NULL,
	`is_retained` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`expires_at` integer,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`reader_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `uploads_owner` ON `uploads` (`owner_id`,`expires_at`);--> statement-breakpoint
CREATE INDEX `uploads_expiry` ON `uploads` (`expires_at`) WHERE expires_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `notification_settings` (
	`user_id` text PRIMARY KEY NOT NULL,
	`offers` integer NOT NULL,
	`trade_updates` integer NOT NULL,
	`wishlist_matches` integer NOT NULL,
	`followers` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`category` text NOT NULL,
	`title` text NOT NULL,
	`body` text NOT NULL,
	`subject_type` text NOT NULL,
	`subject_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`read_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `notifications_user` ON `notifications` (`user_id`,`id`);--> statement-breakpoint
CREATE INDEX `notifications_unread` ON `notifications` (`user_id`) WHERE read_at IS NULL;--> statement-breakpoint
CREATE TABLE `offer_items` (
	`offer_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`item_id` text NOT NULL,
	`side` text NOT NULL,
	`snapshot` text NOT NULL,
	PRIMARY KEY(`offer_id`, `sort_index`),
	FOREIGN KEY (`offer_id`) REFERENCES `offers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`item_id`) REFERENCES `closet_items`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `offer_items_item` ON `offer_items` (`item_id`,`offer_id`);--> statement-breakpoint
CREATE TABLE `offers` (
	`id` text PRIMARY KEY NOT NULL,
	`negotiation_id` text NOT NULL,
	`parent_offer_id` text,
	`from_user_id` text NOT NULL,
	`to_user_id` text NOT NULL,
	`cash_cents` integer NOT NULL,
	`cash_payer` text NOT NULL,
	`terms_hash` text NOT NULL,
	`status` text NOT NULL,
	`expiry_reason` text,
	`trade_id` text,
	`created_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`parent_offer_id`) REFERENCES `offers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`from_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`to_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "offers_members" CHECK(from_user_id <> to_user_id),
	CONSTRAINT "offers_cash" CHECK(cash_cents >= 0 AND (cash_cents = 0) = (cash_payer = 'none')),
	CONSTRAINT "offers_expiry_reason" CHECK((status = 'expired') = (expiry_reason IS NOT NULL)),
	CONSTRAINT "offers_trade" CHECK(trade_id IS NULL OR status = 'accepted')
);
--> statement-breakpoint
CREATE INDEX `offers_negotiation` ON `offers` (`negotiation_id`,`id`);--> statement-breakpoint
CREATE INDEX `offers_received` ON `offers` (`to_user_id`,`id`,`expires_at`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `offers_sent` ON `offers` (`from_user_id`,`id`,`expires_at`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `offers_deadline` ON `offers` (`expires_at`) WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX `offers_pending_terms` ON `offers` (`terms_hash`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `offers_closed_received` ON `offers` (`to_user_id`,`updated_at`,`id`) WHERE status IN ('declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE INDEX `offers_closed_sent` ON `offers` (`from_user_id`,`updated_at`,`id`) WHERE status IN ('declined', 'cancelled', 'expired');--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`cash_cents` integer NOT NULL,
	`fee_cents` integer NOT NULL,
	`status` text NOT NULL,
	`card_brand` text,
	`card_last4` text,
	`succeeded_after_close` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`succeeded_at` integer,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_amount" CHECK(cash_cents >= 0 AND fee_cents > 0)
);
--> statement-breakpoint
CREATE INDEX `payments_trade` ON `payments` (`trade_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_one_per_side` ON `payments` (`trade_id`,`user_id`) WHERE status IN ('created', 'unknown', 'succeeded');--> statement-breakpoint
CREATE TABLE `payouts` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`status` text NOT NULL,
	`claim_url` text,
	`provider_reference_id` text NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payouts_amount" CHECK(amount_cents > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payouts_providerReferenceId_unique` ON `payouts` (`provider_reference_id`);--> statement-breakpoint
CREATE INDEX `payouts_trade` ON `payouts` (`trade_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `payouts_cash_once` ON `payouts` (`trade_id`) WHERE kind = 'cash';--> statement-breakpoint
CREATE TABLE `refunds` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`payment_id` text NOT NULL,
	`cash_cents` integer NOT NULL,
	`fee_cents` integer NOT NULL,
	`status` text NOT NULL,
	`provider_reference_id` text NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "refunds_amount" CHECK(cash_cents >= 0 AND fee_cents >= 0 AND cash_cents + fee_cents > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `refunds_providerReferenceId_unique` ON `refunds` (`provider_reference_id`);--> statement-breakpoint
CREATE INDEX `refunds_trade` ON `refunds` (`trade_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `refunds_cash_once` ON `refunds` (`payment_id`) WHERE cash_cents > 0;--> statement-breakpoint
CREATE UNIQUE INDEX `refunds_fee_once` ON `refunds` (`payment_id`) WHERE fee_cents > 0;--> statement-breakpoint
CREATE TABLE `shipments` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`address` text,
	`tracking_number` text,
	`carrier` text,
	`created_at` integer NOT NULL,
	`shipped_at` integer,
	`last_event_at` integer NOT NULL,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "shipments_received" CHECK(status <> 'received' OR kind = 'inbound'),
	CONSTRAINT "shipments_dispatched" CHECK(kind = 'inbound' OR shipped_at IS NULL OR (tracking_number IS NOT NULL AND status NOT IN ('pending', 'voided')))
);
--> statement-breakpoint
CREATE INDEX `shipments_trade` ON `shipments` (`trade_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `shipments_tracking_number` ON `shipments` (upper("tracking_number"));--> statement-breakpoint
CREATE INDEX `shipments_moving` ON `shipments` (`id`) WHERE status IN ('pending', 'in_transit') AND tracking_number IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX `shipments_one_inbound` ON `shipments` (`trade_id`,`user_id`) WHERE kind = 'inbound';--> statement-breakpoint
CREATE UNIQUE INDEX `shipments_one_active_outbound` ON `shipments` (`trade_id`,`user_id`) WHERE kind <> 'inbound' AND status NOT IN ('voided', 'replaced');--> statement-breakpoint
CREATE TABLE `blocks` (
	`blocker_id` text NOT NULL,
	`blocked_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`blocker_id`, `blocked_id`),
	FOREIGN KEY (`blocker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`blocked_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `blocks_blocked` ON `blocks` (`blocked_id`,`blocker_id`);--> statement-breakpoint
CREATE TABLE `follow_notifications` (
	`follower_id` text NOT NULL,
	`followee_id` text NOT NULL,
	PRIMARY KEY(`follower_id`, `followee_id`),
	FOREIGN KEY (`follower_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`followee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `follow_notifications_followee` ON `follow_notifications` (`followee_id`);--> statement-breakpoint
CREATE TABLE `follows` (
	`follower_id` text NOT NULL,
	`followee_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`follower_id`, `followee_id`),
	FOREIGN KEY (`follower_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`followee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "follows_distinct_members" CHECK(follower_id <> followee_id)
);
--> statement-breakpoint
CREATE INDEX `follows_followers` ON `follows` (`followee_id`,`created_at`,`follower_id`);--> statement-breakpoint
CREATE INDEX `follows_following` ON `follows` (`follower_id`,`created_at`,`followee_id`);--> statement-breakpoint
CREATE TABLE `support_conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`subject_type` text NOT NULL,
	`subject_id` text NOT NULL,
	`attributes` text NOT NULL,
	`provider_reference` text,
	`next_poll_at` integer,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `support_conversations_providerReference_unique` ON `support_conversations` (`provider_reference`);--> statement-breakpoint
CREATE UNIQUE INDEX `support_conversations_subject` ON `support_conversations` (`user_id`,`subject_id`);--> statement-breakpoint
CREATE INDEX `support_conversations_poll` ON `support_conversations` (`next_poll_at`) WHERE next_poll_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `support_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`conversation_id` text NOT NULL,
	`author` text NOT NULL,
	`text` text NOT NULL,
	`agent_name` text,
	`reply_id` text,
	`is_synced` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`conversation_id`) REFERENCES `support_conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `support_messages_conversation` ON `support_messages` (`conversation_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `support_messages_reply` ON `support_messages` (`conversation_id`,`reply_id`);--> statement-breakpoint
CREATE TABLE `item_locks` (
	`item_id` text NOT NULL,
	`trade_id` text NOT NULL,
	PRIMARY KEY(`item_id`, `trade_id`),
	FOREIGN KEY (`trade_id`,`item_id`) REFERENCES `trade_pairs`(`trade_id`,`item_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `item_locks_trade` ON `item_locks` (`trade_id`);--> statement-breakpoint
CREATE TABLE `trade_events` (
	`id` text PRIMARY KEY NOT NULL,
	`trade_id` text NOT NULL,
	`type` text NOT NULL,
	`note` text,
	`user_id` text,
	`authenticator_id` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`trade_id`) REFERENCES `trades`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`authenticator_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `trade_events_trade` ON `trade_events` (`trade_id`,`id`);--> statement-breakpoint
CREATE TABLE `trade_pairs` (
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`item_id` text NOT NULL,
	`pair_index` integer NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`snapshot` text NOT NULL,
	PRIMARY KEY(`trade_id`, `item_id`),
	FOREIGN KEY (`item_id`) REFERENCES `closet_items`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`trade_id`,`user_id`) REFERENCES `trade_sides`(`trade_id`,`user_id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `trade_sides` (
	`trade_id` text NOT NULL,
	`user_id` text NOT NULL,
	`side_index` integer NOT NULL,
	`fee_cents` integer NOT NULL,
	`address` text,
	`is_late` integer DEFAULT false NOT NULL,
	`pairs_preview` text NOT NULL,
	`status_pill` text NOT NULL,
	`headline` text DEFAULT '' NOT NULL,
	`needs_action` integer DEFAULT false NOT NULL,
	`is_settled` integer DEFAULT false NOT NULL,
	`notification_key` text,
	PRIMARY KEY(`trade_id`, `user_id`),
	FOREIGN KEY (`trade_id`) REFERENCES `trades`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "trade_sides_two" CHECK(side_index IN (0, 1))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `trade_sides_index` ON `trade_sides` (`trade_id`,`side_index`);--> statement-breakpoint
CREATE INDEX `trade_sides_user` ON `trade_sides` (`user_id`,`is_settled`,`trade_id`);--> statement-breakpoint
CREATE TABLE `trades` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`offer_id` text NOT NULL,
	`status` text NOT NULL,
	`cancel_reason` text,
	`is_size_swap` integer DEFAULT false NOT NULL,
	`cash_cents` integer NOT NULL,
	`primary_payer_id` text NOT NULL,
	`deadline_at` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`primary_payer_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "trades_cash" CHECK(cash_cents >= 0),
	CONSTRAINT "trades_cancel_reason" CHECK((status = 'cancelled') = (cancel_reason IS NOT NULL))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `trades_code_unique` ON `trades` (`code`);--> statement-breakpoint
CREATE UNIQUE INDEX `trades_offerId_unique` ON `trades` (`offer_id`);--> statement-breakpoint
CREATE INDEX `trades_deadline` ON `trades` (`deadline_at`) WHERE deadline_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `addresses` (
	`user_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`line1` text NOT NULL,
	`line2` text,
	`city` text NOT NULL,
	`state` text NOT NULL,
	`postal_code` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`username` text,
	`size_us` real,
	`favourite_brands` text DEFAULT '[]' NOT NULL,
	`avatar_url` text,
	`role` text DEFAULT 'trader' NOT NULL,
	`push_token` text,
	`completed_trades` integer DEFAULT 0 NOT NULL,
	`standing_fail_count` integer DEFAULT 0 NOT NULL,
	`follower_count` integer DEFAULT 0 NOT NULL,
	`following_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_username_unique` ON `users` (lower("username"));--> statement-breakpoint
CREATE TABLE `queued_listings` (
	`owner_id` text NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`last_recipient_id` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`owner_id`, `shoe_id`, `size_us`)
);
--> statement-breakpoint
CREATE TABLE `sent_match_alerts` (
	`owner_id` text NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	`recipient_id` text NOT NULL,
	`sent_at` integer NOT NULL,
	PRIMARY KEY(`owner_id`, `shoe_id`, `size_us`, `recipient_id`)
);
--> statement-breakpoint
CREATE INDEX `sent_match_alerts_age` ON `sent_match_alerts` (`sent_at`);--> statement-breakpoint
CREATE TABLE `wishlist_items` (
	`id` text NOT NULL,
	`owner_id` text NOT NULL,
	`shoe_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`owner_id`, `shoe_id`),
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shoe_id`) REFERENCES `shoes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `wishlist_items_owner` ON `wishlist_items` (`owner_id`,`id`,`shoe_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `wishlist_items_shoe` ON `wishlist_items` (`shoe_id`);--> statement-breakpoint
CREATE TABLE `wishlist_sizes` (
	`owner_id` text NOT NULL,
	`shoe_id` text NOT NULL,
	`size_us` real NOT NULL,
	PRIMARY KEY(`owner_id`, `shoe_id`, `size_us`),
	FOREIGN KEY (`owner_id`,`shoe_id`) REFERENCES `wishlist_items`(`owner_id`,`shoe_id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `wishlist_sizes_shoe` ON `wishlist_sizes` (`shoe_id`,`size_us`,`owner_id`);