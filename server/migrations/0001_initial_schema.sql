CREATE TABLE "market_holidays" (
	"market" text NOT NULL,
	"date" date NOT NULL,
	"early_close_time" text,
	CONSTRAINT "market_holidays_market_date_pk" PRIMARY KEY("market","date")
);
--> statement-breakpoint
CREATE TABLE "mention_counts" (
	"symbol" text PRIMARY KEY NOT NULL,
	"mentions" integer NOT NULL,
	"change_24h" integer
);
--> statement-breakpoint
CREATE TABLE "reddit_mentions" (
	"item_id" text NOT NULL,
	"symbol" text NOT NULL,
	"subreddit" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reddit_mentions_item_id_symbol_pk" PRIMARY KEY("item_id","symbol")
);
--> statement-breakpoint
CREATE TABLE "feed_cursors" (
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"covered_since" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feed_cursors_kind_name_pk" PRIMARY KEY("kind","name")
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" text PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"title" text NOT NULL,
	"url" text NOT NULL,
	"publisher" text NOT NULL,
	"symbols" text[] NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"deduplication_key" text NOT NULL,
	"is_in_main_feed" boolean NOT NULL,
	"is_sample" boolean NOT NULL,
	CONSTRAINT "news_items_deduplication_key_unique" UNIQUE("deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "requested_symbols" (
	"symbol" text PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "reddit_mentions_created_at_index" ON "reddit_mentions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "news_items_feed_index" ON "news_items" USING btree ("is_in_main_feed","published_at","source");--> statement-breakpoint
CREATE INDEX "news_items_symbols_index" ON "news_items" USING gin ("symbols");