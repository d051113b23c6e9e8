CREATE TYPE "public"."cap_tier" AS ENUM('nano', 'micro', 'small', 'none');--> statement-breakpoint
CREATE TYPE "public"."liquidity_grade" AS ENUM('low', 'medium', 'high');--> statement-breakpoint
CREATE TABLE "call_usage" (
	"date" date NOT NULL,
	"budget" text NOT NULL,
	"call_count" integer NOT NULL,
	CONSTRAINT "call_usage_date_budget_pk" PRIMARY KEY("date","budget")
);
--> statement-breakpoint
CREATE TABLE "market_holidays" (
	"market" text NOT NULL,
	"date" date NOT NULL,
	"early_close_time" text,
	CONSTRAINT "market_holidays_market_date_pk" PRIMARY KEY("market","date")
);
--> statement-breakpoint
CREATE TABLE "filter_rows" (
	"volume" bigint NOT NULL,
	"cap_tier" "cap_tier" NOT NULL,
	"is_mover_eligible" boolean NOT NULL,
	"is_new_high" boolean NOT NULL,
	"is_new_low" boolean NOT NULL,
	"has_recent_reverse_split" boolean NOT NULL,
	"last_trade_date" date,
	"liquidity_grade" "liquidity_grade",
	"price_usd" double precision,
	"dollar_volume" double precision,
	"change_pct" double precision,
	"relative_volume" double precision,
	"day_range_pct" double precision,
	"rsi14" double precision,
	"gap_pct" double precision,
	"pct_below_high52" double precision,
	"market_cap" double precision,
	"sma50_sign" smallint,
	"country" text NOT NULL,
	"exchange" text NOT NULL,
	"sector" text,
	"industry" text,
	"symbol" text PRIMARY KEY NOT NULL,
	"symbol_key" text NOT NULL,
	"ticker_key" text NOT NULL,
	"name_words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exchange_sessions" (
	"exchange" text PRIMARY KEY NOT NULL,
	"latest_session_date" date NOT NULL,
	"bar_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fx_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"units_per_usd" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "initial_load" (
	"is_complete" boolean PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"symbol" text PRIMARY KEY NOT NULL,
	"ticker" text NOT NULL,
	"market" text NOT NULL,
	"exchange" text NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"sector" text,
	"industry" text,
	"market_cap" double precision,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_quotes" (
	"symbol" text PRIMARY KEY NOT NULL,
	"session_date" date NOT NULL,
	"quoted_at" timestamp with time zone NOT NULL,
	"price" double precision NOT NULL,
	"open" double precision,
	"high" double precision,
	"low" double precision,
	"volume" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_histories" (
	"symbol" text PRIMARY KEY NOT NULL,
	"bars" "bytea" NOT NULL,
	"is_backfilled" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "splits" (
	"symbol" text NOT NULL,
	"date" date NOT NULL,
	"new_shares" double precision NOT NULL,
	"old_shares" double precision NOT NULL,
	CONSTRAINT "splits_symbol_date_pk" PRIMARY KEY("symbol","date")
);
--> statement-breakpoint
CREATE TABLE "symbol_renames" (
	"old_symbol" text PRIMARY KEY NOT NULL,
	"new_symbol" text NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_states" (
	"name" text PRIMARY KEY NOT NULL,
	"last_run_at" timestamp with time zone NOT NULL,
	"last_success_at" timestamp with time zone,
	"failure_count" integer NOT NULL,
	"last_error" text,
	"retry_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "history_failures" (
	"symbol" text PRIMARY KEY NOT NULL,
	"failed_at" timestamp with time zone NOT NULL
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
	"title_key" text NOT NULL,
	"is_in_main_feed" boolean NOT NULL,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"symbol" text PRIMARY KEY NOT NULL,
	"ticker" text NOT NULL,
	"name" text NOT NULL,
	"exchange" text NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"sector" text,
	"industry" text,
	"price" double precision NOT NULL,
	"price_usd" double precision,
	"open" double precision,
	"day_high" double precision,
	"day_low" double precision,
	"previous_close" double precision,
	"change_pct" double precision,
	"gap_pct" double precision,
	"day_range_pct" double precision,
	"volume" bigint NOT NULL,
	"avg_volume20" double precision,
	"relative_volume" double precision,
	"dollar_volume" double precision,
	"market_cap" double precision,
	"high52" double precision,
	"low52" double precision,
	"pct_below_high52" double precision,
	"is_new_high" boolean NOT NULL,
	"is_new_low" boolean NOT NULL,
	"rsi14" double precision,
	"sma50" double precision,
	"macd" double precision,
	"macd_signal" double precision,
	"splits" jsonb NOT NULL,
	"has_unverified_gap" boolean NOT NULL,
	"liquidity_grade" text,
	"risk_flags" text[] NOT NULL,
	"session_date" date NOT NULL,
	"last_trade_date" date,
	"is_stale" boolean NOT NULL,
	"quoted_at" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"is_sample" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requested_symbols" (
	"symbol" text PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "risk_assessments" (
	"symbol" text PRIMARY KEY NOT NULL,
	"median_dollar_volume" double precision,
	"flags" jsonb NOT NULL,
	"has_price_spike" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signal_statistics" (
	"country" text NOT NULL,
	"readings_key" text NOT NULL,
	"sample_count" integer NOT NULL,
	"gain_rate" double precision NOT NULL,
	"baseline_gain_rate" double precision NOT NULL,
	"median_return_pct" double precision NOT NULL,
	CONSTRAINT "signal_statistics_country_readings_key_pk" PRIMARY KEY("country","readings_key")
);
--> statement-breakpoint
ALTER TABLE "filter_rows" ADD CONSTRAINT "filter_rows_symbol_quotes_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."quotes"("symbol") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_quotes" ADD CONSTRAINT "live_quotes_symbol_listings_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."listings"("symbol") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "price_histories" ADD CONSTRAINT "price_histories_symbol_listings_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."listings"("symbol") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "risk_assessments" ADD CONSTRAINT "risk_assessments_symbol_listings_symbol_fk" FOREIGN KEY ("symbol") REFERENCES "public"."listings"("symbol") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "filter_rows_cap_tier_index" ON "filter_rows" USING btree ("cap_tier","price_usd","volume","last_trade_date","liquidity_grade","sma50_sign","has_recent_reverse_split");--> statement-breakpoint
CREATE INDEX "filter_rows_exchange_index" ON "filter_rows" USING btree ("exchange","cap_tier","price_usd","volume","last_trade_date","liquidity_grade","sma50_sign","has_recent_reverse_split");--> statement-breakpoint
CREATE INDEX "filter_rows_sector_index" ON "filter_rows" USING btree ("sector","cap_tier","price_usd","volume","last_trade_date","liquidity_grade","sma50_sign","has_recent_reverse_split","exchange");--> statement-breakpoint
CREATE INDEX "filter_rows_industry_index" ON "filter_rows" USING btree ("industry","cap_tier","price_usd","volume","last_trade_date","liquidity_grade","sma50_sign","has_recent_reverse_split","exchange","sector");--> statement-breakpoint
CREATE INDEX "filter_rows_change_index" ON "filter_rows" USING btree ("change_pct" DESC NULLS LAST,"symbol","cap_tier","price_usd","volume","last_trade_date","liquidity_grade","sma50_sign","has_recent_reverse_split","exchange","sector");--> statement-breakpoint
CREATE INDEX "filter_rows_relative_volume_index" ON "filter_rows" USING btree ("relative_volume" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_dollar_volume_index" ON "filter_rows" USING btree ("dollar_volume" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_price_index" ON "filter_rows" USING btree ("price_usd" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_market_cap_index" ON "filter_rows" USING btree ("market_cap" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_volume_index" ON "filter_rows" USING btree ("volume" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_day_range_index" ON "filter_rows" USING btree ("day_range_pct" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_rsi_index" ON "filter_rows" USING btree ("rsi14" DESC NULLS LAST);--> statement-breakpoint
CREATE INDEX "filter_rows_new_extreme_index" ON "filter_rows" USING btree ("change_pct" DESC NULLS LAST) WHERE is_new_high or is_new_low;--> statement-breakpoint
CREATE INDEX "filter_rows_movers_index" ON "filter_rows" USING btree ("country","dollar_volume","price_usd","change_pct","day_range_pct","volume","last_trade_date") WHERE is_mover_eligible;--> statement-breakpoint
CREATE INDEX "filter_rows_classification_index" ON "filter_rows" USING btree ("sector","industry");--> statement-breakpoint
CREATE INDEX "filter_rows_symbol_key_index" ON "filter_rows" USING btree ("symbol_key" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "filter_rows_name_words_index" ON "filter_rows" USING gin ("name_words") WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "listings_market_index" ON "listings" USING btree ("market");--> statement-breakpoint
CREATE INDEX "reddit_mentions_created_at_index" ON "reddit_mentions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "news_items_feed_index" ON "news_items" USING btree ("is_in_main_feed","published_at","source");--> statement-breakpoint
CREATE INDEX "news_items_title_key_index" ON "news_items" USING btree ("title_key");--> statement-breakpoint
CREATE INDEX "news_items_symbols_index" ON "news_items" USING gin ("symbols");