CREATE TABLE "administrator_sessions" (
	"token_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"login" text COLLATE "C" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "administrators" (
	"login" text COLLATE "C" PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "assignments" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"task_id" text COLLATE "C" NOT NULL,
	"performer_id" text COLLATE "C" NOT NULL,
	"step_index" integer NOT NULL,
	"sequence_number" integer NOT NULL,
	"state" text NOT NULL,
	"result" text,
	"result_comment" text,
	"forwarded_to_id" text COLLATE "C",
	"is_read" boolean NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone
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
CREATE TABLE "sign_in_counters" (
	"key_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificate_authorities" (
	"thumbprint" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner" text NOT NULL,
	"issuer" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone NOT NULL,
	"certificate_base64" text NOT NULL,
	"chain_base64" text[] NOT NULL,
	"encrypted_key_base64" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"thumbprint" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner" text NOT NULL,
	"issuer" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone NOT NULL,
	"certificate_base64" text NOT NULL,
	"chain_base64" text[] NOT NULL,
	"encrypted_key_base64" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"employee_id" text COLLATE "C" NOT NULL,
	"location" text NOT NULL,
	"device_id" text COLLATE "C",
	"revoked_at" timestamp (3) with time zone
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
CREATE TABLE "directory_records" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"directory_name" text NOT NULL,
	"title" text NOT NULL,
	"fields" json NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_types" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"number_prefix" text NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_subscriptions" (
	"document_id" text COLLATE "C" NOT NULL,
	"employee_id" text COLLATE "C" NOT NULL,
	"favourite" boolean DEFAULT false NOT NULL,
	"last_opened_at" timestamp (3) with time zone,
	"is_editor" boolean DEFAULT false NOT NULL,
	CONSTRAINT "document_subscriptions_document_id_employee_id_pk" PRIMARY KEY("document_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "document_versions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"document_id" text COLLATE "C" NOT NULL,
	"number" integer NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"hash_sha256" text COLLATE "C" NOT NULL,
	"size_bytes" integer NOT NULL,
	"view_hash_sha256" text COLLATE "C",
	"view_size_bytes" integer,
	"author_id" text COLLATE "C" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "document_versions_documentId_number_unique" UNIQUE("document_id","number")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"type_id" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"reg_number" text,
	"author_id" text COLLATE "C" NOT NULL,
	"is_formalized" boolean NOT NULL,
	"is_organisation_wide" boolean NOT NULL,
	"status" text NOT NULL,
	"deleted" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"search_text" text NOT NULL,
	"search_number" text NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "registration_counters" (
	"series" text PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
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
	CONSTRAINT "feed_entries_entity_id_entity_feed_id_pk" PRIMARY KEY("entity_id","entity","feed_id")
);
--> statement-breakpoint
CREATE TABLE "file_uploads" (
	"uploader_id" text NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"hash_sha256" text COLLATE "C" NOT NULL,
	"size_bytes" integer NOT NULL,
	"view_hash_sha256" text COLLATE "C",
	"view_size_bytes" integer,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "file_uploads_uploader_id_id_pk" PRIMARY KEY("uploader_id","id")
);
--> statement-breakpoint
CREATE TABLE "pending_files" (
	"hash_sha256" text COLLATE "C" PRIMARY KEY NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"file_name" text NOT NULL,
	"directory_name" text,
	"preview" json NOT NULL,
	"employee_rows" json,
	"record_rows" json,
	"pending_passwords" json,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"applied_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"employee_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"event" text NOT NULL,
	"ref_kind" text NOT NULL,
	"ref_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"body" text,
	"actor_id" text COLLATE "C",
	"is_read" boolean NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notifications_employee_id_id_pk" PRIMARY KEY("employee_id","id")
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
CREATE TABLE "signatures" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"document_id" text COLLATE "C" NOT NULL,
	"version_id" text COLLATE "C" NOT NULL,
	"signer_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"cert_thumbprint" text COLLATE "C" NOT NULL,
	"cert_owner" text NOT NULL,
	"cert_issuer" text NOT NULL,
	"cert_valid_to" timestamp (3) with time zone NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"valid" boolean,
	"file_hash_sha256" text NOT NULL,
	"file_size_bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_results" (
	"insertion_number" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "task_results_insertion_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"revision" bigint,
	"result" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_attachments" (
	"task_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"ref_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "task_attachments_task_id_kind_ref_id_pk" PRIMARY KEY("task_id","kind","ref_id")
);
--> statement-breakpoint
CREATE TABLE "task_participants" (
	"task_id" text COLLATE "C" NOT NULL,
	"employee_id" text COLLATE "C" NOT NULL,
	CONSTRAINT "task_participants_task_id_employee_id_pk" PRIMARY KEY("task_id","employee_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"parent_task_id" text COLLATE "C",
	"root_task_id" text COLLATE "C" NOT NULL,
	"ancestor_ids" text[] NOT NULL,
	"subject" text NOT NULL,
	"body" text NOT NULL,
	"kind" text NOT NULL,
	"routing" text NOT NULL,
	"author_id" text COLLATE "C" NOT NULL,
	"author_name" text NOT NULL,
	"performer_ids" text[] NOT NULL,
	"deadline" timestamp (3) with time zone,
	"attachment_refs" jsonb NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "administrator_sessions" ADD CONSTRAINT "administrator_sessions_login_administrators_login_fk" FOREIGN KEY ("login") REFERENCES "public"."administrators"("login") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_performer_id_employees_id_fk" FOREIGN KEY ("performer_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_subscriptions" ADD CONSTRAINT "document_subscriptions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_versions" ADD CONSTRAINT "document_versions_author_id_employees_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_type_id_document_types_id_fk" FOREIGN KEY ("type_id") REFERENCES "public"."document_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_author_id_employees_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_version_id_document_versions_id_fk" FOREIGN KEY ("version_id") REFERENCES "public"."document_versions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_signer_id_employees_id_fk" FOREIGN KEY ("signer_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_cert_thumbprint_certificates_thumbprint_fk" FOREIGN KEY ("cert_thumbprint") REFERENCES "public"."certificates"("thumbprint") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_participants" ADD CONSTRAINT "task_participants_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_author_id_employees_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_task_id_sequence_number_index" ON "assignments" USING btree ("task_id","sequence_number");--> statement-breakpoint
CREATE INDEX "assignments_performer_id_index" ON "assignments" USING btree ("performer_id") WHERE "assignments"."state" <> 'completed';--> statement-breakpoint
CREATE INDEX "audit_events_occurred_at_index" ON "audit_events" USING btree ("occurred_at");--> statement-breakpoint
CREATE INDEX "audit_events_actor_index" ON "audit_events" USING btree ("actor_id","id");--> statement-breakpoint
CREATE INDEX "certificates_employee_id_index" ON "certificates" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "certificates_device_id_index" ON "certificates" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "devices_employee_index" ON "devices" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "directory_records_directory_name_title_id_index" ON "directory_records" USING btree ("directory_name","title","id");--> statement-breakpoint
CREATE INDEX "document_subscriptions_employee_id_document_id_index" ON "document_subscriptions" USING btree ("employee_id","document_id");--> statement-breakpoint
CREATE INDEX "document_versions_hash_sha256_index" ON "document_versions" USING btree ("hash_sha256");--> statement-breakpoint
CREATE INDEX "document_versions_view_hash_sha256_index" ON "document_versions" USING btree ("view_hash_sha256") WHERE view_hash_sha256 is not null;--> statement-breakpoint
CREATE INDEX "documents_author_id_index" ON "documents" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "documents_search_number_index" ON "documents" USING btree ("search_number");--> statement-breakpoint
CREATE INDEX "documents_shared_recency_index" ON "documents" USING btree ("updated_at") WHERE is_organisation_wide and not deleted;--> statement-breakpoint
CREATE INDEX "documents_shared_substring_index" ON "documents" USING gin ((string_to_array(translate(search_text, 'abekmhopctyx', 'авекмнорстух') || ' ' || search_number, null) || string_to_array(regexp_replace(translate(search_text, 'abekmhopctyx', 'авекмнорстух') || ' ' || search_number, '(..)', '\1 ', 'g'), ' ') || string_to_array(regexp_replace(substr(translate(search_text, 'abekmhopctyx', 'авекмнорстух') || ' ' || search_number, 2), '(..)', '\1 ', 'g'), ' '))) WHERE is_organisation_wide;--> statement-breakpoint
CREATE INDEX "employees_name_id_index" ON "employees" USING btree (translate("name", 'Ёё', 'Ее'),"id");--> statement-breakpoint
CREATE INDEX "feed_entries_revision_index" ON "feed_entries" USING btree ("feed_id","revision");--> statement-breakpoint
CREATE INDEX "feed_entries_tombstone_index" ON "feed_entries" USING btree ("changed_at") WHERE "feed_entries"."is_deletion";--> statement-breakpoint
CREATE INDEX "file_uploads_uploaded_at_index" ON "file_uploads" USING btree ("uploaded_at");--> statement-breakpoint
CREATE INDEX "sessions_employee_index" ON "sessions" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "sessions_device_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "signatures_document_id_index" ON "signatures" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "signatures_file_hash_sha256_index" ON "signatures" USING btree ("file_hash_sha256");--> statement-breakpoint
CREATE UNIQUE INDEX "task_results_revision_index" ON "task_results" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "task_results_insertion_number_index" ON "task_results" USING btree ("insertion_number") WHERE "task_results"."revision" is null;--> statement-breakpoint
CREATE INDEX "task_attachments_ref_id_index" ON "task_attachments" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "task_participants_employee_id_index" ON "task_participants" USING btree ("employee_id");--> statement-breakpoint
CREATE INDEX "tasks_parent_task_id_index" ON "tasks" USING btree ("parent_task_id");--> statement-breakpoint
CREATE INDEX "tasks_root_task_id_index" ON "tasks" USING btree ("root_task_id");--> statement-breakpoint
CREATE INDEX "tasks_performer_ids_index" ON "tasks" USING gin ("performer_ids") WHERE "tasks"."state" = 'inProgress';