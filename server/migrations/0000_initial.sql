CREATE TYPE "public"."swipe_trip_status" AS ENUM('in_progress', 'completed', 'auto_closed', 'disputed');--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "rate_limits" (
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limits_name_key_hash_pk" PRIMARY KEY("name","key_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"recipient_key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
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
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swipe_trips" ADD CONSTRAINT "swipe_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_expires_at_index" ON "auth_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "companions_user_id_index" ON "companions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "swipe_trips_running_user_index" ON "swipe_trips" USING btree ("user_id") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "swipe_trips_history_index" ON "swipe_trips" USING btree ("user_id","started_at");--> statement-breakpoint
CREATE INDEX "swipe_trips_running_index" ON "swipe_trips" USING btree ("started_at") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "swipe_trips_disputed_index" ON "swipe_trips" USING btree ("disputed_at") WHERE status = 'disputed';--> statement-breakpoint
CREATE INDEX "swipe_trips_mail_due_index" ON "swipe_trips" USING btree ("mail_due_at") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "swipe_trips_started_index" ON "swipe_trips" USING btree ("started_at");