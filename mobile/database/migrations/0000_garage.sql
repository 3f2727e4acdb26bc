CREATE TABLE `cars` (
	`id` text PRIMARY KEY NOT NULL,
	`gameCarName` text NOT NULL,
	`listId` text,
	`ordinal` integer,
	`make` text,
	`model` text,
	`year` integer,
	`game` text NOT NULL,
	`drivetrain` text NOT NULL,
	`powerKw` real NOT NULL,
	`weightKg` real NOT NULL,
	`frontWeightPct` real NOT NULL,
	`piClass` text,
	`piValue` integer,
	`currentSetupId` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `challenges` (
	`carId` text NOT NULL,
	`date` text NOT NULL,
	`buildKey` text NOT NULL,
	`terms` text NOT NULL,
	`bestMs` integer,
	`bestGearing` text,
	`savedGearing` text,
	`savedSetupId` text,
	`provenRunId` text,
	PRIMARY KEY(`carId`, `date`),
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`savedSetupId`) REFERENCES `setups`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`provenRunId`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `challengesBySetup` ON `challenges` (`savedSetupId`);--> statement-breakpoint
CREATE INDEX `challengesByRun` ON `challenges` (`provenRunId`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`carId` text,
	`entries` text NOT NULL,
	`choice` text,
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `shots` (
	`id` text PRIMARY KEY NOT NULL,
	`draftId` text NOT NULL,
	`origin` text NOT NULL,
	`hint` text NOT NULL,
	`sourceUri` text,
	`localUri` text NOT NULL,
	`readout` text,
	`takenAt` integer NOT NULL,
	`readAt` integer,
	FOREIGN KEY (`draftId`) REFERENCES `drafts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dynoCurves` (
	`carId` text NOT NULL,
	`buildKey` text NOT NULL,
	`engineFacts` text,
	`dyno` text,
	PRIMARY KEY(`carId`, `buildKey`),
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`trialStart` integer NOT NULL,
	`unlocked` integer NOT NULL,
	`restoredAt` integer
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`carId` text NOT NULL,
	`pageType` text NOT NULL,
	`localUri` text NOT NULL,
	`readAt` integer,
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photosByCar` ON `photos` (`carId`);--> statement-breakpoint
CREATE TABLE `plans` (
	`carId` text PRIMARY KEY NOT NULL,
	`step` text NOT NULL,
	`style` text NOT NULL,
	`stripM` real,
	`wanted` text,
	`setupId` text NOT NULL,
	`base` text NOT NULL,
	`changes` text NOT NULL,
	`notes` text NOT NULL,
	`setPages` text NOT NULL,
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`setupId`) REFERENCES `setups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `plansBySetup` ON `plans` (`setupId`);--> statement-breakpoint
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`carId` text NOT NULL,
	`setupId` text NOT NULL,
	`status` text NOT NULL,
	`demo` integer NOT NULL,
	`drivenCar` text NOT NULL,
	`startedAt` integer NOT NULL,
	`type` text,
	`durationMs` integer,
	`resultTimeMs` integer,
	`course` text,
	`maxDriftDeg` real,
	`verdict` text,
	`summary` text,
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`setupId`) REFERENCES `setups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `runsByCar` ON `runs` (`carId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `runsBySetup` ON `runs` (`setupId`);--> statement-breakpoint
CREATE TABLE `sampleChunks` (
	`runId` text NOT NULL,
	`position` integer NOT NULL,
	`samples` text NOT NULL,
	PRIMARY KEY(`runId`, `position`),
	FOREIGN KEY (`runId`) REFERENCES `runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `partRecs` (
	`id` integer PRIMARY KEY NOT NULL,
	`setupId` text NOT NULL,
	`part` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL,
	`name` text NOT NULL,
	`benefit` text NOT NULL,
	`pages` text NOT NULL,
	FOREIGN KEY (`setupId`) REFERENCES `setups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `partRecsBySetup` ON `partRecs` (`setupId`);--> statement-breakpoint
CREATE TABLE `setups` (
	`id` text PRIMARY KEY NOT NULL,
	`carId` text NOT NULL,
	`version` integer NOT NULL,
	`source` text NOT NULL,
	`style` text NOT NULL,
	`stripM` real,
	`buildKey` text NOT NULL,
	`values` text NOT NULL,
	`knobs` text NOT NULL,
	`units` text NOT NULL,
	`ranges` text NOT NULL,
	`state` text NOT NULL,
	`setAt` integer,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`carId`) REFERENCES `cars`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `setupsByCar` ON `setups` (`carId`,`version`);