CREATE TYPE "public"."order_status" AS ENUM('pending', 'paid', 'failed', 'refunded', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."swipe_trip_status" AS ENUM('in_progress', 'completed', 'auto_closed', 'disputed');--> statement-breakpoint
CREATE TABLE "agent_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"agent_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "agents_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"agent_id" uuid NOT NULL,
	"action" text NOT NULL,
	"order_id" uuid,
	"swipe_trip_id" uuid,
	"amount_cents" integer,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"agent_id" uuid,
	"text" text NOT NULL,
	"order_id" uuid,
	"swipe_trip_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"waiting_since" timestamp (3) with time zone,
	"last_message_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "method_setups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"provider_setup_id" text NOT NULL,
	"page_token" uuid NOT NULL,
	"return_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"check_due_at" timestamp (3) with time zone,
	CONSTRAINT "method_setups_page_token_unique" UNIQUE("page_token")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1),
	"reference" text GENERATED ALWAYS AS ('PRN-' || number::text) STORED NOT NULL,
	"user_id" uuid,
	"kind" text NOT NULL,
	"status" "order_status" DEFAULT 'pending' NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"journey_id" text,
	"swipe_trip_id" uuid,
	"journey" jsonb NOT NULL,
	"travellers" jsonb NOT NULL,
	"valid_from" timestamp (3) with time zone,
	"valid_until" timestamp (3) with time zone,
	"total_cents" integer NOT NULL,
	"fee_cents" integer DEFAULT 0 NOT NULL,
	"captured_cents" integer DEFAULT 0 NOT NULL,
	"captured_currency" text,
	"refunded_cents" integer DEFAULT 0 NOT NULL,
	"payment_method" text NOT NULL,
	"saved_method_id" uuid,
	"save_method" boolean DEFAULT false NOT NULL,
	"card_last4" text,
	"payment_intent_id" text,
	"capture_id" text,
	"redirect_url" text,
	"return_url" text,
	"page_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"failure_reason" text,
	"review_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	"payment_check_due_at" timestamp (3) with time zone,
	"receipt_due_at" timestamp (3) with time zone,
	"arrival_check_due_at" timestamp (3) with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_capture_id_unique" UNIQUE("capture_id"),
	CONSTRAINT "orders_page_token_unique" UNIQUE("page_token"),
	CONSTRAINT "orders_fee_is_zero" CHECK (fee_cents = 0),
	CONSTRAINT "orders_total_is_positive" CHECK (total_cents > 0),
	CONSTRAINT "orders_refund_within_capture" CHECK (refunded_cents between 0 and captured_cents),
	CONSTRAINT "orders_paid_in_full" CHECK (status <> 'paid' or captured_cents = total_cents)
);
--> statement-breakpoint
CREATE TABLE "payment_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "payment_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"order_id" uuid NOT NULL,
	"type" text NOT NULL,
	"amount_cents" integer,
	"detail" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_methods_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"payment_method" text NOT NULL,
	"provider_token" text NOT NULL,
	"brand" text,
	"last4" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_due_at" timestamp (3) with time zone,
	CONSTRAINT "payment_methods_provider_token_unique" UNIQUE("provider_token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limits_name_key_hash_pk" PRIMARY KEY("name","key_hash")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"amount_cents" integer NOT NULL,
	"reason" text,
	"provider_refund_id" text,
	"request_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"attempt_due_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_provider_refund_id_unique" UNIQUE("provider_refund_id"),
	CONSTRAINT "refunds_amount_is_positive" CHECK (amount_cents > 0)
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"recipient_key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshot_chunks" (
	"snapshot_id" integer NOT NULL,
	"byte_offset" bigint NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "snapshot_chunks_snapshot_id_byte_offset_pk" PRIMARY KEY("snapshot_id","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "snapshots_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"byte_length" bigint NOT NULL,
	"summary" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "snapshots_kind_unique" UNIQUE("kind")
);
--> statement-breakpoint
CREATE TABLE "support_holidays" (
	"date" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swipe_areas" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "swipe_areas_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"operator_id" text NOT NULL,
	"geometry" jsonb NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "swipe_trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"status" "swipe_trip_status" DEFAULT 'in_progress' NOT NULL,
	"area_name" text NOT NULL,
	"operator_id" text NOT NULL,
	"operator_name" text NOT NULL,
	"fare_class" text NOT NULL,
	"maximum_fare_cents" integer NOT NULL,
	"start_stop" jsonb,
	"end_stop" jsonb,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"distance_meters" integer,
	"fare_cents" integer,
	"order_id" uuid,
	"is_unverified" boolean DEFAULT false NOT NULL,
	"claim" jsonb,
	"disputed_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	"mail_due_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "table_versions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "table_versions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"traveller_name" text NOT NULL,
	"fare_class" text NOT NULL,
	"price_cents" integer NOT NULL,
	"operator_ids" text[] NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"qr_payload" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timetable_refreshes" (
	"date" date PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"birth_date" date,
	"language" text DEFAULT 'en' NOT NULL,
	"payment_customer_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "agent_sessions" ADD CONSTRAINT "agent_sessions_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_conversations_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."conversations"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "method_setups" ADD CONSTRAINT "method_setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_events" ADD CONSTRAINT "payment_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "snapshot_chunks" ADD CONSTRAINT "snapshot_chunks_snapshot_id_snapshots_id_fk" FOREIGN KEY ("snapshot_id") REFERENCES "public"."snapshots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipe_trips" ADD CONSTRAINT "swipe_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_order_id_index" ON "audit_entries" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "audit_entries_swipe_trip_id_index" ON "audit_entries" USING btree ("swipe_trip_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_expires_at_index" ON "auth_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_client_id_index" ON "chat_messages" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "conversations_waiting_since_index" ON "conversations" USING btree ("waiting_since");--> statement-breakpoint
CREATE INDEX "conversations_last_message_at_index" ON "conversations" USING btree ("last_message_at");--> statement-breakpoint
CREATE INDEX "companions_user_id_index" ON "companions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "method_setups_user_id_index" ON "method_setups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "method_setups_check_due_index" ON "method_setups" USING btree ("check_due_at") WHERE "method_setups"."check_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "orders_idempotency_index" ON "orders" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_one_charge_per_swipe_trip" ON "orders" USING btree ("swipe_trip_id") WHERE swipe_trip_id is not null and status in ('pending', 'paid', 'refunded');--> statement-breakpoint
CREATE INDEX "orders_user_id_index" ON "orders" USING btree ("user_id","number");--> statement-breakpoint
CREATE INDEX "orders_user_validity_index" ON "orders" USING btree ("user_id","valid_until");--> statement-breakpoint
CREATE INDEX "orders_user_failure_index" ON "orders" USING btree ("user_id","failed_at") WHERE "orders"."failed_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_swipe_trip_id_index" ON "orders" USING btree ("swipe_trip_id") WHERE "orders"."swipe_trip_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_review_index" ON "orders" USING btree ("review_reason") WHERE "orders"."review_reason" is not null;--> statement-breakpoint
CREATE INDEX "orders_payment_check_due_index" ON "orders" USING btree ("payment_check_due_at") WHERE "orders"."payment_check_due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_receipt_due_index" ON "orders" USING btree ("receipt_due_at") WHERE "orders"."receipt_due_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_arrival_check_due_index" ON "orders" USING btree ("arrival_check_due_at") WHERE "orders"."arrival_check_due_at" is not null;--> statement-breakpoint
CREATE INDEX "payment_events_order_id_index" ON "payment_events" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "payment_methods_user_id_index" ON "payment_methods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payment_methods_deletion_due_index" ON "payment_methods" USING btree ("deletion_due_at") WHERE "payment_methods"."deletion_due_at" is not null;--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_attempt_due_index" ON "refunds" USING btree ("attempt_due_at") WHERE "refunds"."attempt_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "swipe_trips_running_user_index" ON "swipe_trips" USING btree ("user_id") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "swipe_trips_history_index" ON "swipe_trips" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "swipe_trips_running_index" ON "swipe_trips" USING btree ("started_at") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "swipe_trips_disputed_index" ON "swipe_trips" USING btree ("disputed_at") WHERE status = 'disputed';--> statement-breakpoint
CREATE INDEX "swipe_trips_mail_due_index" ON "swipe_trips" USING btree ("mail_due_at") WHERE "swipe_trips"."mail_due_at" is not null;--> statement-breakpoint
CREATE INDEX "swipe_trips_started_index" ON "swipe_trips" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "swipe_trips_unerased_index" ON "swipe_trips" USING btree ("started_at") WHERE start_stop is not null;--> statement-breakpoint
CREATE INDEX "table_versions_kind_id_index" ON "table_versions" USING btree ("kind","id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_order_position_index" ON "tickets" USING btree ("order_id","position");--> statement-breakpoint
CREATE INDEX "tickets_revoked_index" ON "tickets" USING btree ("valid_until") WHERE status = 'refunded';