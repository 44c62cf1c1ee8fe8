CREATE TABLE `apple_refresh_tokens` (
	`user_id` text NOT NULL,
	`subject` text NOT NULL,
	`refresh_token` text NOT NULL,
	PRIMARY KEY(`user_id`, `subject`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
ALTER TABLE `support_messages` ADD `client_id` text;