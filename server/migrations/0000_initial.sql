CREATE TABLE "api_keys" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"scope" text NOT NULL,
	"key_hash" text COLLATE "C" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"occurred_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"actor_type" text NOT NULL,
	"actor_id" text COLLATE "C",
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text COLLATE "C",
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"employee_id" text COLLATE "C" NOT NULL,
	"platform" text NOT NULL,
	"model" text NOT NULL,
	"app_version" text NOT NULL,
	"has_provider_licence" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_sync_at" timestamp (3) with time zone,
	"wiped_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"login" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"department" text NOT NULL,
	"position" text DEFAULT '' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"password_hash" text,
	"one_time_password_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "employees_login_unique" UNIQUE("login")
);
--> statement-breakpoint
CREATE TABLE "feed_counters" (
	"feed_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_entries" (
	"feed_id" text COLLATE "C" NOT NULL,
	"entity" text COLLATE "C" NOT NULL,
	"entity_id" text COLLATE "C" NOT NULL,
	"revision" bigint NOT NULL,
	"is_deletion" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "feed_entries_feed_id_entity_entity_id_pk" PRIMARY KEY("feed_id","entity","entity_id")
);
--> statement-breakpoint
CREATE TABLE "organisation" (
	"id" smallint PRIMARY KEY DEFAULT 1 NOT NULL,
	"feed_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"backend_version" text,
	"backend_reported_at" timestamp (3) with time zone,
	"is_app_lock_required" boolean DEFAULT false NOT NULL,
	"licence_text" text
);
--> statement-breakpoint
CREATE TABLE "outbox_receipts" (
	"employee_id" text COLLATE "C" NOT NULL,
	"item_id" text COLLATE "C" NOT NULL,
	"server_id" text COLLATE "C",
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outbox_receipts_employee_id_item_id_pk" PRIMARY KEY("employee_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"employee_id" text COLLATE "C" NOT NULL,
	"device_id" text COLLATE "C" NOT NULL,
	"renewed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_occurred_at_index" ON "audit_events" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "audit_events_actor_index" ON "audit_events" USING btree ("actor_id","id");--> statement-breakpoint
CREATE INDEX "devices_employee_index" ON "devices" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "feed_entries_revision_index" ON "feed_entries" USING btree ("feed_id","revision");--> statement-breakpoint
CREATE INDEX "feed_entries_tombstone_index" ON "feed_entries" USING btree ("changed_at") WHERE "feed_entries"."is_deletion";--> statement-breakpoint
CREATE INDEX "sessions_employee_index" ON "sessions" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "sessions_device_index" ON "sessions" USING btree ("device_id");