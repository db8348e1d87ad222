CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"plan" text DEFAULT 'trial' NOT NULL,
	"trial_started_at" timestamp with time zone NOT NULL,
	"trial_ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stream_events" (
	"account_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"id" text NOT NULL,
	"type" text NOT NULL,
	"user_name" text NOT NULL,
	"amount" integer,
	"gift" boolean NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "stream_events_account_id_channel_id_pk" PRIMARY KEY("account_id","channel","id")
);
--> statement-breakpoint
CREATE TABLE "twitch_attempts" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"state_hash" text NOT NULL,
	"return_url" text NOT NULL,
	"ticket_hash" text,
	"sealed_code" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "twitch_attempts_state_hash_unique" UNIQUE("state_hash")
);
--> statement-breakpoint
CREATE TABLE "twitch_links" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"consent_id" uuid NOT NULL,
	"user_id" text NOT NULL,
	"login" text NOT NULL,
	"sealed_tokens" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "last_tracks" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"artist" text NOT NULL,
	"album" text NOT NULL,
	"is_playing" boolean NOT NULL,
	"reported_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranks" (
	"player_id" text PRIMARY KEY NOT NULL,
	"asked_at" timestamp with time zone NOT NULL,
	"outcome" text NOT NULL,
	"last" jsonb
);
--> statement-breakpoint
CREATE TABLE "settings_heads" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"pruned_revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings_records" (
	"account_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"id" text NOT NULL,
	"deleted" boolean NOT NULL,
	"fields" json NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "settings_records_account_id_collection_id_pk" PRIMARY KEY("account_id","collection","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stream_events" ADD CONSTRAINT "stream_events_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "twitch_attempts" ADD CONSTRAINT "twitch_attempts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "twitch_links" ADD CONSTRAINT "twitch_links_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "last_tracks" ADD CONSTRAINT "last_tracks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings_heads" ADD CONSTRAINT "settings_heads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settings_records" ADD CONSTRAINT "settings_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "ranks_asked_at" ON "ranks" USING btree ("asked_at");--> statement-breakpoint
CREATE INDEX "settings_records_account_id_revision_index" ON "settings_records" USING btree ("account_id","revision");