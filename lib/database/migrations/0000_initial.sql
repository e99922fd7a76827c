CREATE TABLE `allergies` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`order_index` integer NOT NULL,
	`substance` text NOT NULL,
	`details` text,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "allergies_substance" CHECK(length("allergies"."substance") > 0)
);
--> statement-breakpoint
CREATE INDEX `allergies_client` ON `allergies` (`client_id`,`order_index`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`full_name` text NOT NULL,
	`phone` text,
	`email` text,
	`birth_date` text,
	`skin_type` text,
	`skin_condition` text,
	`contraindications` text,
	`notes` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_key` text NOT NULL,
	`phone_digits` text,
	`sort_key_en` text NOT NULL,
	`sort_key_pl` text NOT NULL,
	`sort_key_uk` text NOT NULL,
	CONSTRAINT "clients_name" CHECK(length("clients"."full_name") between 1 and 120),
	CONSTRAINT "clients_skin_type" CHECK("clients"."skin_type" in ('normal', 'dry', 'oily', 'combination', 'sensitive')),
	CONSTRAINT "clients_birth_date" CHECK("clients"."birth_date" is date("clients"."birth_date"))
);
--> statement-breakpoint
CREATE INDEX `clients_sort_en` ON `clients` (`sort_key_en`,`id`,`search_key`,`phone_digits`);--> statement-breakpoint
CREATE INDEX `clients_sort_pl` ON `clients` (`sort_key_pl`,`id`,`search_key`,`phone_digits`);--> statement-breakpoint
CREATE INDEX `clients_sort_uk` ON `clients` (`sort_key_uk`,`id`,`search_key`,`phone_digits`);--> statement-breakpoint
CREATE TABLE `face_maps` (
	`id` text PRIMARY KEY NOT NULL,
	`visit_id` text NOT NULL,
	`phase` text NOT NULL,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "face_maps_phase" CHECK("face_maps"."phase" in ('before', 'after'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `face_maps_visit_phase` ON `face_maps` (`visit_id`,`phase`);--> statement-breakpoint
CREATE TABLE `face_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`face_map_id` text NOT NULL,
	`order_index` integer NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`zone` text NOT NULL,
	`color` text NOT NULL,
	`note` text,
	`product` text,
	`amount_thousandths` integer,
	`amount_unit` text,
	`lot_number` text,
	`lot_key` text,
	FOREIGN KEY (`face_map_id`) REFERENCES `face_maps`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "face_marks_x" CHECK("face_marks"."x" between 0 and 1),
	CONSTRAINT "face_marks_y" CHECK("face_marks"."y" between 0 and 1),
	CONSTRAINT "face_marks_amount" CHECK("face_marks"."amount_thousandths" > 0),
	CONSTRAINT "face_marks_unit" CHECK("face_marks"."amount_unit" in ('units', 'ml')),
	CONSTRAINT "face_marks_amount_has_unit" CHECK(("face_marks"."amount_thousandths" is null) = ("face_marks"."amount_unit" is null))
);
--> statement-breakpoint
CREATE INDEX `face_marks_map` ON `face_marks` (`face_map_id`,`order_index`);--> statement-breakpoint
CREATE INDEX `face_marks_lot` ON `face_marks` (`lot_key`,`face_map_id`);--> statement-breakpoint
CREATE INDEX `face_marks_product` ON `face_marks` (`product`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`visit_id` text,
	`phase` text NOT NULL,
	`file_path` text NOT NULL,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`visit_id`) REFERENCES `visits`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "photos_phase" CHECK("photos"."phase" in ('before', 'after', 'other'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_file_path_unique` ON `photos` (`file_path`);--> statement-breakpoint
CREATE INDEX `photos_client` ON `photos` (`client_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_visit` ON `photos` (`visit_id`);--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`duration_min` integer NOT NULL,
	`price_minor` integer NOT NULL,
	`repeat_days` integer,
	`archived` integer NOT NULL,
	`seeded` integer NOT NULL,
	CONSTRAINT "procedures_duration" CHECK("procedures"."duration_min" between 5 and 600),
	CONSTRAINT "procedures_price" CHECK("procedures"."price_minor" between 0 and 999999999),
	CONSTRAINT "procedures_repeat" CHECK("procedures"."repeat_days" > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `procedures_active_name` ON `procedures` (`name_key`) WHERE "procedures"."archived" = 0;--> statement-breakpoint
CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`latest_seen_at` text NOT NULL,
	`last_backup_at` text,
	`last_backup_bytes` integer,
	`first_change_since_backup_at` text,
	`backup_prompt_dismissed_at` text,
	`pending_photo_client_id` text,
	`pending_photo_visit_id` text,
	`pending_photo_phase` text,
	CONSTRAINT "device_state_single_row" CHECK("device_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `entitlement_cache` (
	`id` integer PRIMARY KEY NOT NULL,
	`active` integer NOT NULL,
	`plan` text,
	`expires_at` text,
	`last_checked_at` text,
	CONSTRAINT "entitlement_single_row" CHECK("entitlement_cache"."id" = 1),
	CONSTRAINT "entitlement_plan" CHECK("entitlement_cache"."plan" in ('monthly', 'yearly'))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`theme` text NOT NULL,
	`currency` text NOT NULL,
	`default_reminder_min` integer NOT NULL,
	`trial_started_at` text NOT NULL,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_language" CHECK("settings"."language" in ('en', 'uk', 'pl', 'de')),
	CONSTRAINT "settings_theme" CHECK("settings"."theme" in ('light', 'dark', 'rose')),
	CONSTRAINT "settings_reminder" CHECK("settings"."default_reminder_min" in (0, 60, 180, 1440))
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`client_id` text NOT NULL,
	`procedure_id` text NOT NULL,
	`procedure_name_snapshot` text NOT NULL,
	`start_at` text NOT NULL,
	`duration_min` integer NOT NULL,
	`price_minor` integer NOT NULL,
	`note_before` text,
	`note_after` text,
	`status` text NOT NULL,
	`completed_at` text,
	`reminder_offset_min` integer,
	`notification_id` text,
	FOREIGN KEY (`client_id`) REFERENCES `clients`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`procedure_id`) REFERENCES `procedures`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "visits_start_at" CHECK("visits"."start_at" is strftime('%Y-%m-%dT%H:%M', "visits"."start_at")),
	CONSTRAINT "visits_duration" CHECK("visits"."duration_min" between 5 and 600),
	CONSTRAINT "visits_price" CHECK("visits"."price_minor" between 0 and 999999999),
	CONSTRAINT "visits_status" CHECK("visits"."status" in ('planned', 'completed', 'cancelled')),
	CONSTRAINT "visits_completed_at" CHECK(("visits"."status" = 'completed') = ("visits"."completed_at" is not null)),
	CONSTRAINT "visits_reminder" CHECK("visits"."reminder_offset_min" > 0)
);
--> statement-breakpoint
CREATE INDEX `visits_start` ON `visits` (`start_at`);--> statement-breakpoint
CREATE INDEX `visits_status_start` ON `visits` (`status`,`start_at`);--> statement-breakpoint
CREATE INDEX `visits_client_start` ON `visits` (`client_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `visits_client_status_start` ON `visits` (`client_id`,`status`,`start_at`);--> statement-breakpoint
CREATE INDEX `visits_procedure_start` ON `visits` (`procedure_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `visits_reminder_start` ON `visits` (`reminder_offset_min`,`status`,`start_at`);--> statement-breakpoint
CREATE INDEX `visits_notification` ON `visits` (`notification_id`) WHERE "visits"."notification_id" is not null;