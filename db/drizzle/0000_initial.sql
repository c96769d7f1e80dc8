CREATE TABLE `bank_accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`connection_id` text NOT NULL,
	`account_id` text NOT NULL,
	`iban` text NOT NULL,
	`currency` text NOT NULL,
	`source_id` text,
	`is_available` integer DEFAULT true NOT NULL,
	`sync_state` text NOT NULL,
	`last_sync_at` integer,
	FOREIGN KEY (`connection_id`) REFERENCES `bank_connections`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `bank_accounts_iban` ON `bank_accounts` (`connection_id`,`iban`,`currency`);--> statement-breakpoint
CREATE TABLE `bank_connections` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`provider` text NOT NULL,
	`owner_name` text NOT NULL,
	`personal_ibans` text NOT NULL,
	`is_disconnected` integer DEFAULT false NOT NULL,
	`status` text DEFAULT 'ok' NOT NULL,
	`error_code` text,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`retry_at` integer,
	`next_request_at` integer,
	`accounts_loaded_at` integer,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cabinet_snapshots` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL,
	`items` text NOT NULL,
	`payer_card` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cash_registers` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`details` text NOT NULL,
	`is_test_mode` integer NOT NULL,
	`rounding_step_minor` integer NOT NULL,
	`next_local_number` integer DEFAULT 1 NOT NULL,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_document_time` integer DEFAULT 0 NOT NULL,
	`offline_credentials` text,
	`offline_session` text,
	`offline_usage` text,
	`rejected_receipt` text,
	`renumbered_shift_id` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `column_mappings` (
	`profile_id` text NOT NULL,
	`header_key` text NOT NULL,
	`mapping` text NOT NULL,
	PRIMARY KEY(`profile_id`, `header_key`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `counterparty_rules` (
	`profile_id` text NOT NULL,
	`counterparty_key` text NOT NULL,
	`direction` text NOT NULL,
	`klass` text,
	`category` text,
	`fee_percent` text,
	`vat_percent` text,
	PRIMARY KEY(`profile_id`, `counterparty_key`, `direction`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `employees` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`last_name` text NOT NULL,
	`first_name` text NOT NULL,
	`patronymic` text NOT NULL,
	`tax_id` text NOT NULL,
	`sex` text NOT NULL,
	`is_citizen` integer NOT NULL,
	`hire_date` text NOT NULL,
	`dismissal_date` text,
	`salary_minor` integer NOT NULL,
	`terms` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `external_totals` (
	`profile_id` text NOT NULL,
	`year` integer NOT NULL,
	`quarter` integer NOT NULL,
	`origin` text NOT NULL,
	`single_tax_minor` integer NOT NULL,
	`military_minor` integer NOT NULL,
	PRIMARY KEY(`profile_id`, `year`, `quarter`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `filing_details` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`details` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `filings` (
	`profile_id` text NOT NULL,
	`obligation_id` text NOT NULL,
	`type` text NOT NULL,
	`period` text NOT NULL,
	`status` text NOT NULL,
	`options` text NOT NULL,
	`files` text NOT NULL,
	`totals` text,
	`is_external` integer DEFAULT false NOT NULL,
	`resend_count` integer DEFAULT 0 NOT NULL,
	`submitted_at` integer,
	`submission_id` text,
	`first_searched_at` integer,
	`last_searched_at` integer,
	`receipts` text NOT NULL,
	`registration_number` text,
	`rejection` text,
	PRIMARY KEY(`profile_id`, `obligation_id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `fiscal_outbox` (
	`profile_id` text NOT NULL,
	`local_number` integer NOT NULL,
	`shift_id` text NOT NULL,
	`receipt_id` text,
	`document` text NOT NULL,
	`xml` blob NOT NULL,
	PRIMARY KEY(`profile_id`, `local_number`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `fx_rates` (
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`rate` text NOT NULL,
	PRIMARY KEY(`currency`, `date`)
);
--> statement-breakpoint
CREATE TABLE `import_duplicates` (
	`import_id` integer NOT NULL,
	`transaction_id` integer NOT NULL,
	PRIMARY KEY(`import_id`, `transaction_id`),
	FOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `import_duplicates_transaction` ON `import_duplicates` (`transaction_id`);--> statement-breakpoint
CREATE TABLE `import_sources` (
	`import_id` integer NOT NULL,
	`source_id` text NOT NULL,
	PRIMARY KEY(`import_id`, `source_id`),
	FOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`profile_id` text NOT NULL,
	`status` text NOT NULL,
	`file_name` text NOT NULL,
	`row_count` integer NOT NULL,
	`coverage_start_date` text NOT NULL,
	`coverage_end_date` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `obligation_marks` (
	`profile_id` text NOT NULL,
	`obligation_id` text NOT NULL,
	`origin` text NOT NULL,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`prior_transaction_ids` text NOT NULL,
	PRIMARY KEY(`profile_id`, `obligation_id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `payment_links` (
	`transaction_id` integer PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`obligation_id` text,
	FOREIGN KEY (`transaction_id`) REFERENCES `transactions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `payroll_months` (
	`profile_id` text NOT NULL,
	`month_start` text NOT NULL,
	`payment_date` text,
	`are_taxes_paid` integer NOT NULL,
	PRIMARY KEY(`profile_id`, `month_start`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `products` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	`folded_name` text NOT NULL,
	`unit` text NOT NULL,
	`price_minor` integer NOT NULL,
	`vat_percent` integer,
	`is_vat_payer` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `products_name` ON `products` (`profile_id`,`folded_name`);--> statement-breakpoint
CREATE INDEX `products_recent` ON `products` (`profile_id`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`tax_id` text NOT NULL,
	`reg_date` text NOT NULL,
	`has_employees` integer NOT NULL,
	`tax_office_code` text NOT NULL,
	`tax_regimes` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`shift_id` text NOT NULL,
	`kind` text NOT NULL,
	`items` text NOT NULL,
	`payment` text NOT NULL,
	`total_minor` integer NOT NULL,
	`rounding_step_minor` integer NOT NULL,
	`provided_minor` integer,
	`refund_of` text,
	`status` text NOT NULL,
	`issued_at` integer NOT NULL,
	`fiscal_no` text,
	`replaced_fiscal_nos` text DEFAULT '[]' NOT NULL,
	`is_issued_offline` integer DEFAULT false NOT NULL,
	`previous_hash` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `receipts_shift` ON `receipts` (`shift_id`);--> statement-breakpoint
CREATE INDEX `receipts_refund_of` ON `receipts` (`refund_of`);--> statement-breakpoint
CREATE TABLE `recipient_accounts` (
	`profile_id` text NOT NULL,
	`kind` text NOT NULL,
	`origin` text NOT NULL,
	`date` text NOT NULL,
	`iban` text NOT NULL,
	`recipient_name` text NOT NULL,
	`recipient_code` text NOT NULL,
	PRIMARY KEY(`profile_id`, `kind`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reclassifications` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`profile_id` text NOT NULL,
	`counterparty_key` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `secret_keys` (
	`key` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`register` text NOT NULL,
	`is_test` integer NOT NULL,
	`status` text NOT NULL,
	`opened_at` integer NOT NULL,
	`closed_at` integer,
	`opening_fiscal_no` text NOT NULL,
	`opening_cash_minor` integer NOT NULL,
	`z_number` text,
	`z_totals` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shifts_status` ON `shifts` (`profile_id`,`status`);--> statement-breakpoint
CREATE TABLE `signature_keys` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`secret_key` text NOT NULL,
	`owner_name` text NOT NULL,
	`owner_tax_id` text NOT NULL,
	`issuer_name` text NOT NULL,
	`subject_key_id` text NOT NULL,
	`valid_from` integer NOT NULL,
	`valid_to` integer NOT NULL,
	`signing_certificate` text NOT NULL,
	`agreement_certificate` text,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `bank_coverage` (
	`source_id` text NOT NULL,
	`coverage_start_date` text NOT NULL,
	`coverage_end_date` text NOT NULL,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sources` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`provider` text NOT NULL,
	`name` text NOT NULL,
	`iban` text,
	`currency` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`profile_id` text NOT NULL,
	`source_id` text NOT NULL,
	`external_id` text NOT NULL,
	`import_id` integer,
	`date` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`counterparty` text NOT NULL,
	`counterparty_tax_id` text,
	`counterparty_iban` text,
	`account_iban` text,
	`description` text NOT NULL,
	`mcc` integer,
	`budget_code` text,
	`is_cash` integer DEFAULT false NOT NULL,
	`rate_used` text,
	`rate_date` text,
	`klass_manual` integer DEFAULT false NOT NULL,
	`category_manual` integer DEFAULT false NOT NULL,
	`manual_taxable_minor` integer,
	`klass` text NOT NULL,
	`reason` text NOT NULL,
	`needs_review` integer DEFAULT false NOT NULL,
	`is_cash_deposit` integer DEFAULT false NOT NULL,
	`category` text,
	`amount_uah_minor` integer,
	`fee_minor` integer DEFAULT 0 NOT NULL,
	`vat_minor` integer DEFAULT 0 NOT NULL,
	`taxable_minor` integer,
	`amount_issue` text,
	`matched_transaction_id` integer,
	`counterparty_key` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`source_id`) REFERENCES `sources`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`import_id`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_external_id` ON `transactions` (`source_id`,`external_id`);--> statement-breakpoint
CREATE INDEX `transactions_import` ON `transactions` (`import_id`);--> statement-breakpoint
CREATE INDEX `transactions_totals` ON `transactions` (`profile_id`,`date`,`taxable_minor`,`amount_uah_minor`,`klass`,`category`,`is_cash`,`fee_minor`);--> statement-breakpoint
CREATE INDEX `transactions_counterparty` ON `transactions` (`profile_id`,`counterparty_key`,`amount_minor`);--> statement-breakpoint
CREATE INDEX `transactions_tax_and_refund` ON `transactions` (`profile_id`,`klass`,`date`) WHERE klass = 'taxPayment' OR klass = 'refund';--> statement-breakpoint
CREATE INDEX `transactions_unreviewed` ON `transactions` (`profile_id`,`needs_review`,`date`) WHERE needs_review = 1;--> statement-breakpoint
CREATE INDEX `transactions_missing_rate` ON `transactions` (`profile_id`,`amount_uah_minor`,`date`,`taxable_minor`) WHERE amount_uah_minor IS NULL;--> statement-breakpoint
CREATE INDEX `transactions_cash_deposit` ON `transactions` (`profile_id`,`is_cash_deposit`) WHERE is_cash_deposit = 1;--> statement-breakpoint
CREATE INDEX `transactions_matched` ON `transactions` (`profile_id`,`matched_transaction_id`) WHERE matched_transaction_id IS NOT NULL;--> statement-breakpoint
CREATE TABLE `wages` (
	`profile_id` text NOT NULL,
	`employee_id` text NOT NULL,
	`month_start` text NOT NULL,
	`gross_minor` integer NOT NULL,
	`terms` text,
	PRIMARY KEY(`employee_id`, `month_start`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`employee_id`) REFERENCES `employees`(`id`) ON UPDATE no action ON DELETE cascade
);
