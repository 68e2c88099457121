CREATE TABLE `favorites` (
	`preset_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_text` text NOT NULL,
	`is_factory` integer NOT NULL,
	`tags` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`trashed_at` integer,
	`tuning` text,
	`patch` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `presets_list` ON `presets` (`search_text`,`id`,`is_factory`,`trashed_at`);--> statement-breakpoint
CREATE TABLE `properties` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `take_batches` (
	`take_id` text NOT NULL,
	`batch_index` integer NOT NULL,
	`script` text NOT NULL,
	PRIMARY KEY(`take_id`, `batch_index`)
);
--> statement-breakpoint
CREATE TABLE `takes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` integer NOT NULL,
	`duration_seconds` real NOT NULL,
	`summary` text NOT NULL,
	`script` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tunings` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_built_in` integer NOT NULL,
	`scl_text` text NOT NULL,
	`kbm_text` text,
	`source_file` text
);
