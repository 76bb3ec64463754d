CREATE TABLE `auditEntries` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`sessionId` text NOT NULL,
	`action` text NOT NULL,
	`at` text NOT NULL,
	`detail` text,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "audit_action" CHECK(action in ('create', 'pay', 'void', 'reprint', 'edit'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `auditEntries_id_unique` ON `auditEntries` (`id`);--> statement-breakpoint
CREATE INDEX `audit_session` ON `auditEntries` (`sessionId`);--> statement-breakpoint
CREATE TABLE `printers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`paperWidth` integer NOT NULL,
	`charsPerLine` integer NOT NULL,
	`qrMode` text NOT NULL,
	`feedLines` integer NOT NULL,
	`cut` integer NOT NULL,
	CONSTRAINT "printer_paper" CHECK((paperWidth = 58 and charsPerLine = 32) or (paperWidth = 80 and charsPerLine = 48)),
	CONSTRAINT "printer_qr" CHECK(qrMode in ('command', 'image')),
	CONSTRAINT "printer_feed" CHECK(feedLines between 0 and 10)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`ticketCode` text NOT NULL,
	`plate` text NOT NULL,
	`tariffId` text NOT NULL,
	`tariffSnapshot` text NOT NULL,
	`note` text,
	`entryAt` text NOT NULL,
	`exitAt` text,
	`state` text NOT NULL,
	`fee` integer,
	`lostTicket` integer NOT NULL,
	`amountReceived` integer,
	`voidReason` text,
	`voidedAt` text,
	`ticketPrinted` integer NOT NULL,
	`receiptPrinted` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`ticketDay` text GENERATED ALWAYS AS (substr(ticketCode, instr(ticketCode, '-') + 1, 6)) VIRTUAL,
	`ticketSeq` integer GENERATED ALWAYS AS (cast(substr(ticketCode, instr(ticketCode, '-') + 8) as integer)) VIRTUAL,
	FOREIGN KEY (`tariffId`) REFERENCES `tariffs`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "session_plate" CHECK(length(plate) between 1 and 12 and plate not glob '*[^A-Z0-9]*'),
	CONSTRAINT "session_state" CHECK(state in ('parked', 'paid', 'void')),
	CONSTRAINT "session_payment" CHECK(case state when 'paid' then (exitAt >= entryAt and fee >= 0 and amountReceived >= fee) is true else coalesce(exitAt, fee, amountReceived) is null and not lostTicket and not receiptPrinted end),
	CONSTRAINT "session_void" CHECK(case state when 'void' then (voidedAt >= entryAt and voidReason <> '') is true else coalesce(voidedAt, voidReason) is null end)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_ticketCode_unique` ON `sessions` (`ticketCode`);--> statement-breakpoint
CREATE INDEX `sessions_parked` ON `sessions` (`entryAt`,`ticketCode`,`plate`,`tariffId`) WHERE state = 'parked';--> statement-breakpoint
CREATE INDEX `sessions_parked_type` ON `sessions` (`tariffId`,`entryAt`) WHERE state = 'parked';--> statement-breakpoint
CREATE INDEX `sessions_parked_plate` ON `sessions` (`plate`,`entryAt`) WHERE state = 'parked';--> statement-breakpoint
CREATE INDEX `sessions_closed_plate` ON `sessions` (`plate`,`entryAt`) WHERE state <> 'parked';--> statement-breakpoint
CREATE INDEX `sessions_type` ON `sessions` (`tariffId`,`entryAt`);--> statement-breakpoint
CREATE INDEX `sessions_paid` ON `sessions` (`tariffId`,`exitAt`,`fee`,`entryAt`) WHERE state = 'paid';--> statement-breakpoint
CREATE INDEX `sessions_void` ON `sessions` (`tariffId`,`voidedAt`,`entryAt`) WHERE state = 'void';--> statement-breakpoint
CREATE INDEX `sessions_entry` ON `sessions` (`entryAt`);--> statement-breakpoint
CREATE INDEX `sessions_sequence` ON `sessions` (`ticketDay`,`ticketSeq`);--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`footerText` text NOT NULL,
	`currency` text NOT NULL,
	`ticketPrefix` text NOT NULL,
	`nextSeq` integer NOT NULL,
	`seqDay` text NOT NULL,
	`language` text NOT NULL,
	`keepAwake` integer NOT NULL,
	`lastBackupAt` text,
	CONSTRAINT "site_prefix" CHECK(length(ticketPrefix) between 2 and 4 and ticketPrefix not glob '*[^A-Z]*'),
	CONSTRAINT "site_sequence" CHECK(nextSeq >= 1)
);
--> statement-breakpoint
CREATE TABLE `tariffs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`firstPeriodMinutes` integer NOT NULL,
	`firstPeriodFee` integer NOT NULL,
	`nextPeriodMinutes` integer NOT NULL,
	`nextPeriodFee` integer NOT NULL,
	`graceMinutes` integer NOT NULL,
	`dailyCap` integer,
	`flatFee` integer NOT NULL,
	`lostTicketFee` integer NOT NULL,
	`active` integer NOT NULL,
	`sortOrder` integer NOT NULL,
	CONSTRAINT "tariff_periods" CHECK(firstPeriodMinutes >= 1 and nextPeriodMinutes >= 1 and graceMinutes >= 0),
	CONSTRAINT "tariff_amounts" CHECK(firstPeriodFee >= 0 and nextPeriodFee >= 0 and lostTicketFee >= 0),
	CONSTRAINT "tariff_cap" CHECK(dailyCap is null or dailyCap >= 1)
);
