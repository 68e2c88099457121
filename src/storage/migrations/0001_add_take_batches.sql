CREATE TABLE `take_batches` (
	`take_id` text NOT NULL,
	`batch_index` integer NOT NULL,
	`script` text NOT NULL,
	PRIMARY KEY(`take_id`, `batch_index`)
);
