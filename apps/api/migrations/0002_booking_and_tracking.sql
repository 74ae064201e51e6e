CREATE TYPE "public"."document_kind" AS ENUM('invoice', 'delivery_note');--> statement-breakpoint
CREATE TYPE "public"."handover_kind" AS ENUM('collection', 'delivery');--> statement-breakpoint
CREATE TYPE "public"."proof_status" AS ENUM('under_review', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."currency" AS ENUM('GBP', 'EUR');--> statement-breakpoint
CREATE TYPE "public"."item_type" AS ENUM('drum', 'trunk', 'box', 'suitcase', 'appliance', 'furniture', 'personal_effects');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('open', 'answered', 'booked', 'declined');--> statement-breakpoint
CREATE TYPE "public"."entry_kind" AS ENUM('handover', 'stage', 'notice', 'estimate');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('info', 'delay', 'customs', 'failed_attempt');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('pending_confirmation', 'booking_confirmed', 'collected', 'on_the_water', 'arrived_zimbabwe', 'out_for_delivery', 'delivered', 'rejected', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."entry_topic" AS ENUM('info', 'delay', 'customs', 'failed_attempt', 'dispatch', 'collection_date', 'recipient', 'container');--> statement-breakpoint
CREATE TABLE "containers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" text NOT NULL,
	"vessel" text,
	"expected_arrival" date,
	"window_from" date,
	"window_to" date,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"shipment_id" uuid NOT NULL,
	"kind" "document_kind" NOT NULL,
	"file_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "documents_shipment_id_kind_pk" PRIMARY KEY("shipment_id","kind"),
	CONSTRAINT "documents_file_key_unique" UNIQUE("file_key")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handover_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"kind" "handover_kind" NOT NULL,
	"success" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"code" text NOT NULL,
	"bare_code" text NOT NULL,
	"recorded_by" uuid NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"voided_at" timestamp (3) with time zone,
	"voided_by" uuid,
	"void_note" text,
	CONSTRAINT "seals_code_unique" UNIQUE("bare_code"),
	CONSTRAINT "seals_void_has_an_author" CHECK (("seals"."voided_at" is null) = ("seals"."voided_by" is null))
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shipment_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "links_token_unique" UNIQUE("token"),
	CONSTRAINT "links_one_for_a_recipient" UNIQUE("shipment_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "office_settings" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"settings" jsonb NOT NULL,
	CONSTRAINT "office_settings_single" CHECK ("office_settings"."single")
);
--> statement-breakpoint
CREATE TABLE "payment_proofs" (
	"shipment_id" uuid PRIMARY KEY NOT NULL,
	"file_key" uuid NOT NULL,
	"status" "proof_status" NOT NULL,
	"reason" text,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"reviewed_by" uuid
);
--> statement-breakpoint
CREATE TABLE "price_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_type" "item_type" NOT NULL,
	"currency" "currency" NOT NULL,
	"unit_price" numeric(15, 2) NOT NULL,
	"seal_price" numeric(15, 2) NOT NULL,
	CONSTRAINT "price_rules_one_each" UNIQUE("item_type","currency"),
	CONSTRAINT "price_rules_not_negative" CHECK ("price_rules"."unit_price" >= 0 and "price_rules"."seal_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"description" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"postcode" text NOT NULL,
	"destination_city" text NOT NULL,
	"status" "quote_status" NOT NULL,
	"price" numeric(15, 2),
	"currency" "currency" NOT NULL,
	"valid_until" date,
	"decline_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quotes_answer_is_whole" CHECK ("quotes"."status" in ('open', 'declined') or ("quotes"."price" is not null and "quotes"."valid_until" is not null))
);
--> statement-breakpoint
CREATE TABLE "recipients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"city" text NOT NULL,
	"address_line" text,
	"depot_pickup" boolean NOT NULL,
	"depot_name" text
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"region" text NOT NULL,
	"country" "country" NOT NULL,
	"postcode_prefixes" text[] NOT NULL,
	"towns" text[] NOT NULL,
	"collection_dates" text[] NOT NULL,
	"active" boolean NOT NULL,
	"map_area" jsonb
);
--> statement-breakpoint
CREATE TABLE "shipment_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipment_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"item_type" "item_type" NOT NULL,
	"quantity" integer NOT NULL,
	"description" text,
	"unit_price" numeric(15, 2) NOT NULL,
	"seal_price" numeric(15, 2) NOT NULL,
	CONSTRAINT "shipment_items_quantity_positive" CHECK ("shipment_items"."quantity" > 0)
);
--> statement-breakpoint
CREATE TABLE "shipment_recipients" (
	"shipment_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"city" text NOT NULL,
	"address_line" text,
	"depot_pickup" boolean NOT NULL,
	"depot_name" text,
	"delivery_code" text,
	"out_for_delivery_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	CONSTRAINT "shipment_recipients_shipment_id_recipient_id_pk" PRIMARY KEY("shipment_id","recipient_id"),
	CONSTRAINT "shipment_recipients_codes_differ" UNIQUE("shipment_id","delivery_code"),
	CONSTRAINT "shipment_recipients_code_is_six_digits" CHECK ("shipment_recipients"."delivery_code" ~ '^[0-9]{6}$'),
	CONSTRAINT "shipment_recipients_go_out_first" CHECK ("shipment_recipients"."delivered_at" is null or coalesce("shipment_recipients"."delivered_at" >= "shipment_recipients"."out_for_delivery_at", false))
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"route_id" uuid,
	"collection_date" date,
	"collection_address" text NOT NULL,
	"collection_postcode" text NOT NULL,
	"total" numeric(15, 2) NOT NULL,
	"currency" "currency" NOT NULL,
	"quote_id" uuid,
	"seal_requested" boolean NOT NULL,
	"collection_code" text,
	"qr_token" text,
	"container_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"destinations" text[] NOT NULL,
	"goods" jsonb NOT NULL,
	"recipient_count" integer NOT NULL,
	"depot_only" boolean NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "shipments_number_unique" UNIQUE("number"),
	CONSTRAINT "shipments_one_for_a_quote" UNIQUE("quote_id"),
	CONSTRAINT "shipments_qr_token_unique" UNIQUE("qr_token"),
	CONSTRAINT "shipments_total_not_negative" CHECK ("shipments"."total" >= 0),
	CONSTRAINT "shipments_code_is_six_digits" CHECK ("shipments"."collection_code" ~ '^[0-9]{6}$'),
	CONSTRAINT "shipments_have_a_recipient" CHECK ("shipments"."recipient_count" > 0)
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"container_id" uuid,
	"shipment_id" uuid,
	"kind" "notice_kind" NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	"withdrawn_by" uuid,
	CONSTRAINT "notices_have_one_subject" CHECK (num_nonnulls("notices"."container_id", "notices"."shipment_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"shipment_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "shipment_status" NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stage_at" timestamp (3) with time zone NOT NULL,
	"window_from" date,
	"window_to" date,
	"own_window_from" date,
	"own_window_to" date,
	"promised_by" date,
	"collected_on" date,
	"arrived_on" date,
	"delivered_count" integer DEFAULT 0 NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"overdue_on" date,
	CONSTRAINT "progress_window_in_order" CHECK ("progress"."window_from" <= "progress"."window_to")
);
--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"shipment_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" "entry_kind" NOT NULL,
	"status" "shipment_status",
	"topic" "entry_topic",
	"text" text,
	"recipient_ids" uuid[],
	"previous_from" date,
	"previous_to" date,
	"window_from" date,
	"window_to" date,
	"from_container" boolean DEFAULT false NOT NULL,
	"notice_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid NOT NULL,
	CONSTRAINT "timeline_entries_shipment_id_version_kind_pk" PRIMARY KEY("shipment_id","version","kind"),
	CONSTRAINT "timeline_stage_has_status" CHECK (("timeline_entries"."kind" = 'stage') = ("timeline_entries"."status" is not null))
);
--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_attempts" ADD CONSTRAINT "handover_attempts_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_attempts" ADD CONSTRAINT "handover_attempts_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_voided_by_users_id_fk" FOREIGN KEY ("voided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_recipient_fk" FOREIGN KEY ("shipment_id","recipient_id") REFERENCES "public"."shipment_recipients"("shipment_id","recipient_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_proofs" ADD CONSTRAINT "payment_proofs_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_proofs" ADD CONSTRAINT "payment_proofs_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_proofs" ADD CONSTRAINT "payment_proofs_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_items" ADD CONSTRAINT "shipment_items_recipient_fk" FOREIGN KEY ("shipment_id","recipient_id") REFERENCES "public"."shipment_recipients"("shipment_id","recipient_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_recipients" ADD CONSTRAINT "shipment_recipients_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_route_id_routes_id_fk" FOREIGN KEY ("route_id") REFERENCES "public"."routes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_container_id_containers_id_fk" FOREIGN KEY ("container_id") REFERENCES "public"."containers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_container_id_containers_id_fk" FOREIGN KEY ("container_id") REFERENCES "public"."containers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_withdrawn_by_users_id_fk" FOREIGN KEY ("withdrawn_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_entries" ADD CONSTRAINT "timeline_entries_shipment_id_progress_shipment_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."progress"("shipment_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "containers_number_index" ON "containers" USING btree ("number");--> statement-breakpoint
CREATE INDEX "files_owner_id_created_at_index" ON "files" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "handover_attempts_shipment_id_index" ON "handover_attempts" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "seals_shipment_id_index" ON "seals" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "payment_proofs_status_shipment_id_index" ON "payment_proofs" USING btree ("status","shipment_id");--> statement-breakpoint
CREATE INDEX "payment_proofs_file_key_index" ON "payment_proofs" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "quotes_owner_id_id_index" ON "quotes" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "quotes_status_id_index" ON "quotes" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "recipients_owner_id_id_index" ON "recipients" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "shipment_items_shipment_id_index" ON "shipment_items" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "shipment_recipients_recipient_id_index" ON "shipment_recipients" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "shipments_owner_id_id_index" ON "shipments" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "shipments_container_id_id_index" ON "shipments" USING btree ("container_id","id");--> statement-breakpoint
CREATE INDEX "shipments_route_id_collection_date_index" ON "shipments" USING btree ("route_id","collection_date");--> statement-breakpoint
CREATE INDEX "shipments_search" ON "shipments" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "notices_container_id_index" ON "notices" USING btree ("container_id");--> statement-breakpoint
CREATE INDEX "notices_shipment_id_index" ON "notices" USING btree ("shipment_id");--> statement-breakpoint
CREATE INDEX "progress_status_shipment_id_index" ON "progress" USING btree ("status","shipment_id");--> statement-breakpoint
CREATE INDEX "progress_attention" ON "progress" USING btree (least("overdue_on", "window_to" + 1),"shipment_id") WHERE "progress"."status" between 'booking_confirmed' and 'out_for_delivery';--> statement-breakpoint
CREATE INDEX "progress_locked_until_index" ON "progress" USING btree ("locked_until") WHERE "progress"."locked_until" is not null;--> statement-breakpoint
CREATE INDEX "timeline_entries_notice_id_index" ON "timeline_entries" USING btree ("notice_id") WHERE "timeline_entries"."notice_id" is not null;