CREATE TYPE "public"."role" AS ENUM('parent', 'consultant');--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" "role" DEFAULT 'parent' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "caregivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"email" text NOT NULL,
	"caregiver_id" uuid,
	"invited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "caregivers_owner_id_email_unique" UNIQUE("owner_id","email")
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"use_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"baby_id" uuid,
	"occurred_at" bigint NOT NULL,
	"payload" json NOT NULL,
	"created_by" uuid,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by_client_id" uuid NOT NULL,
	"deleted_at" bigint,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "records_primary_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "restore_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"restore_generation" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "restore_state_has_one_row" CHECK (is_singleton)
);
--> statement-breakpoint
CREATE TABLE "sync_counters" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_profiles_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregivers" ADD CONSTRAINT "caregivers_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caregivers" ADD CONSTRAINT "caregivers_caregiver_id_profiles_id_fk" FOREIGN KEY ("caregiver_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_counters" ADD CONSTRAINT "sync_counters_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "caregivers_email_index" ON "caregivers" USING btree ("email");--> statement-breakpoint
CREATE INDEX "caregivers_caregiver_id_index" ON "caregivers" USING btree ("caregiver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "records_sync_version_index" ON "records" USING btree ("owner_id","sync_version");--> statement-breakpoint
CREATE INDEX "records_caregiver_author_index" ON "records" USING btree ("created_by") WHERE created_by <> owner_id;