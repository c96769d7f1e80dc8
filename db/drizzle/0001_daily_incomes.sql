CREATE TABLE `daily_incomes` (
	`profile_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	PRIMARY KEY(`profile_id`, `date`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP INDEX `transactions_external_id`;--> statement-breakpoint
DROP INDEX `transactions_import`;--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_external_id` ON `transactions` (`source_id`,`external_id`) WHERE external_id NOT GLOB 'file:*';--> statement-breakpoint
CREATE INDEX `transactions_import` ON `transactions` (`import_id`) WHERE import_id IS NOT NULL;--> statement-breakpoint
ALTER TABLE `transactions` DROP COLUMN `search_text`;--> statement-breakpoint
ALTER TABLE `external_totals` ADD `quoted_totals` text;--> statement-breakpoint
ALTER TABLE `external_totals` ADD `original_totals` text;--> statement-breakpoint
INSERT INTO `daily_incomes`
SELECT profile_id, date, coalesce(sum(taxable_minor), 0) FROM `transactions` GROUP BY profile_id, date;--> statement-breakpoint
CREATE TRIGGER `daily_incomes_on_update` AFTER UPDATE OF date, taxable_minor ON `transactions` BEGIN
	UPDATE daily_incomes SET amount_minor = amount_minor - coalesce(old.taxable_minor, 0)
	WHERE profile_id = old.profile_id AND date = old.date;
	INSERT INTO daily_incomes VALUES (new.profile_id, new.date, coalesce(new.taxable_minor, 0))
	ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor;
END;--> statement-breakpoint
CREATE TRIGGER `daily_incomes_on_delete` AFTER DELETE ON `transactions` WHEN old.taxable_minor <> 0 BEGIN
	UPDATE daily_incomes SET amount_minor = amount_minor - old.taxable_minor
	WHERE profile_id = old.profile_id AND date = old.date;
END;
--> statement-breakpoint
INSERT INTO `reclassifications` (profile_id) SELECT id FROM `profiles`;
