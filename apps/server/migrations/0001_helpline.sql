CREATE TYPE "public"."store" AS ENUM('app_store', 'google_play');--> statement-breakpoint
CREATE TYPE "public"."call_status" AS ENUM('waiting', 'active', 'ended', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."call_status_reason" AS ENUM('join_failed', 'parent_left', 'consultant_left', 'disconnected', 'entitlement_expired');--> statement-breakpoint
CREATE TYPE "public"."call_topic" AS ENUM('latch_pain', 'low_supply', 'pumping', 'other');--> statement-breakpoint
CREATE TABLE "entitlements" (
	"store" "store" NOT NULL,
	"purchase_id" text NOT NULL,
	"account_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"is_active" boolean NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"will_renew" boolean NOT NULL,
	"expires_at" bigint NOT NULL,
	"verified_at" bigint NOT NULL,
	CONSTRAINT "entitlements_primary_key" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "call_participants" (
	"call_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"connection_id" uuid NOT NULL,
	"negotiation_id" uuid NOT NULL,
	CONSTRAINT "call_participants_primary_key" PRIMARY KEY("call_id","role")
);
--> statement-breakpoint
CREATE TABLE "call_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "call_requests_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"parent_id" uuid NOT NULL,
	"consultant_id" uuid,
	"topic" "call_topic" NOT NULL,
	"is_voice_only" boolean NOT NULL,
	"summary" text,
	"status" "call_status" NOT NULL,
	"status_reason" "call_status_reason",
	"created_at" bigint NOT NULL,
	"expires_at" bigint NOT NULL,
	"started_at" bigint,
	"connected_at" bigint,
	"disconnected_at" bigint,
	"ended_at" bigint,
	"rating" smallint,
	"consultant_note" text,
	CONSTRAINT "call_requests_active_has_consultant" CHECK (status <> 'active' OR consultant_id IS NOT NULL),
	CONSTRAINT "call_requests_consultant_needs_start" CHECK (consultant_id IS NULL OR started_at IS NOT NULL),
	CONSTRAINT "call_requests_started_at_matches_status" CHECK ((started_at IS NOT NULL) = (status IN ('active', 'ended'))),
	CONSTRAINT "call_requests_ended_at_matches_status" CHECK ((ended_at IS NULL) = (status IN ('waiting', 'active'))),
	CONSTRAINT "call_requests_rating_in_range" CHECK (rating BETWEEN 1 AND 5),
	CONSTRAINT "call_requests_feedback_needs_end" CHECK (status = 'ended' OR (rating IS NULL AND consultant_note IS NULL))
);
--> statement-breakpoint
CREATE TABLE "server_instances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lease_expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"instance_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"role" "role" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "socket_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"connection_id" uuid NOT NULL,
	"message_json" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_account_id_profiles_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_call_id_call_requests_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."call_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_connection_id_socket_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."socket_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_requests" ADD CONSTRAINT "call_requests_parent_id_profiles_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_requests" ADD CONSTRAINT "call_requests_consultant_id_profiles_id_fk" FOREIGN KEY ("consultant_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "socket_connections" ADD CONSTRAINT "socket_connections_instance_id_server_instances_id_fk" FOREIGN KEY ("instance_id") REFERENCES "public"."server_instances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "socket_connections" ADD CONSTRAINT "socket_connections_account_id_profiles_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "socket_messages" ADD CONSTRAINT "socket_messages_connection_id_socket_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."socket_connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "entitlements_account_id_index" ON "entitlements" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "call_participants_connection_id_index" ON "call_participants" USING btree ("connection_id");--> statement-breakpoint
CREATE UNIQUE INDEX "call_requests_open_parent_index" ON "call_requests" USING btree ("parent_id") WHERE status IN ('waiting', 'active');--> statement-breakpoint
CREATE UNIQUE INDEX "call_requests_active_consultant_index" ON "call_requests" USING btree ("consultant_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "call_requests_queue_index" ON "call_requests" USING btree ("sequence_number") WHERE status = 'waiting';--> statement-breakpoint
CREATE INDEX "call_requests_parent_history_index" ON "call_requests" USING btree ("parent_id","sequence_number");--> statement-breakpoint
CREATE INDEX "call_requests_consultant_history_index" ON "call_requests" USING btree ("consultant_id","sequence_number");--> statement-breakpoint
CREATE INDEX "socket_connections_instance_id_index" ON "socket_connections" USING btree ("instance_id");--> statement-breakpoint
CREATE INDEX "socket_connections_account_id_index" ON "socket_connections" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "socket_connections_role_index" ON "socket_connections" USING btree ("role");--> statement-breakpoint
CREATE INDEX "socket_messages_connection_id_index" ON "socket_messages" USING btree ("connection_id");