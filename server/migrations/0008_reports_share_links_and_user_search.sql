CREATE TYPE "public"."report_category" AS ENUM('overcharge', 'no_show', 'damage', 'unsafe_conduct', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_outcome" AS ENUM('resolved', 'dismissed', 'job_closed', 'user_suspended');--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"price_cents" integer NOT NULL,
	"category" "report_category" NOT NULL,
	"description" text,
	"photo_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"outcome" "report_outcome",
	"resolution_note" text,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "reports_outcome_has_time" CHECK (("reports"."outcome" is null) = ("reports"."resolved_at" is null))
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "share_links_one_per_request" UNIQUE("request_id"),
	CONSTRAINT "share_links_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD COLUMN "search_text" text GENERATED ALWAYS AS (regexp_replace(lower(normalize(legal_name || ' ' || tax_id, NFKD)), '[^a-z0-9 ]', '', 'g')) STORED;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "search_text" text GENERATED ALWAYS AS (regexp_replace(lower(normalize(coalesce(name, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(cpf, ''), NFKD)), '[^a-z0-9 ]', '', 'g')) STORED;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("created_at","id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "reports_resolved_index" ON "reports" USING btree ("created_at","id") WHERE outcome is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_request_index" ON "reports" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "professional_profiles_search_index" ON "professional_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_creation_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_cpf_index" ON "users" USING btree ("cpf");