CREATE TYPE "public"."document_kind" AS ENUM('licence', 'vehicle_doc', 'truck_photo', 'report_photo');--> statement-breakpoint
CREATE TYPE "public"."invitation_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('open', 'hired', 'closed');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'debit', 'credit', 'pix');--> statement-breakpoint
CREATE TYPE "public"."actor_role" AS ENUM('driver', 'professional', 'reviewer', 'system');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('searching', 'hired', 'en_route', 'arrived', 'in_service', 'completed', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."wheel_position" AS ENUM('front_left', 'front_right', 'rear_left', 'rear_right', 'front', 'rear');--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" "document_kind" NOT NULL,
	"storage_path" text NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	"sort_index" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"request_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"search_number" integer NOT NULL,
	"status" "invitation_status" NOT NULL,
	"base_fee_cents" integer NOT NULL,
	"per_km_cents" integer NOT NULL,
	"heavy_surcharge_cents" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"distance_km" double precision NOT NULL,
	"notified_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_request_id_professional_id_pk" PRIMARY KEY("request_id","professional_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"status" "offer_status" NOT NULL,
	"price_cents" integer NOT NULL,
	"eta_min" integer NOT NULL,
	"distance_km" double precision NOT NULL,
	"accepts_card" boolean NOT NULL,
	"accepts_pix" boolean NOT NULL,
	"is_instant" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_one_per_professional_and_request" UNIQUE("request_id","professional_id")
);
--> statement-breakpoint
CREATE TABLE "payment_records" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"professional_id" uuid NOT NULL,
	"method" "payment_method" NOT NULL,
	"amount_cents" integer NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"author_id" uuid,
	"stars" integer NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_one_per_request" UNIQUE("request_id"),
	CONSTRAINT "ratings_stars_range" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "request_transitions" (
	"request_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" "request_status" NOT NULL,
	"actor_role" "actor_role" NOT NULL,
	"actor_id" uuid,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "request_transitions_request_id_version_pk" PRIMARY KEY("request_id","version")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"service" "service" NOT NULL,
	"route_km" double precision,
	"rolls" boolean,
	"wheel_position" "wheel_position",
	"input_hash" text,
	"vehicle_id" uuid,
	"vehicle" jsonb,
	"pickup" jsonb,
	"dropoff" jsonb,
	"notes" text,
	"status" "request_status" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"search_number" integer DEFAULT 1 NOT NULL,
	"search_radius_km" integer NOT NULL,
	"search_expires_at" timestamp (3) with time zone NOT NULL,
	"professional_id" uuid,
	"price_cents" integer,
	"cancelled_by" "role",
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "requests_idempotency_key_unique" UNIQUE("driver_id","idempotency_key"),
	CONSTRAINT "requests_professional_matches_status" CHECK ("requests"."status" = 'cancelled' or ("requests"."professional_id" is null) = ("requests"."status" in ('searching', 'expired'))),
	CONSTRAINT "requests_hire_has_price" CHECK (("requests"."professional_id" is null) = ("requests"."price_cents" is null))
);
--> statement-breakpoint
CREATE TABLE "tow_routes" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"route" jsonb NOT NULL,
	"approximate_geometry" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "location_pings" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "location_pings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"professional_id" uuid NOT NULL,
	"position" "geography" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"is_retained" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"professional_id" uuid PRIMARY KEY NOT NULL,
	"is_online" boolean NOT NULL,
	"position" "geography",
	"last_seen_at" timestamp (3) with time zone,
	"measured_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_records" ADD CONSTRAINT "payment_records_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_records" ADD CONSTRAINT "payment_records_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_transitions" ADD CONSTRAINT "request_transitions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_transitions" ADD CONSTRAINT "request_transitions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tow_routes" ADD CONSTRAINT "tow_routes_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "documents_owner_index" ON "documents" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "documents_unattached_index" ON "documents" USING btree ("created_at") WHERE not is_attached;--> statement-breakpoint
CREATE INDEX "invitations_professional_index" ON "invitations" USING btree ("professional_id","notified_at");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_hired_per_request" ON "offers" USING btree ("request_id") WHERE "offers"."status" = 'hired';--> statement-breakpoint
CREATE INDEX "offers_professional_index" ON "offers" USING btree ("professional_id","status");--> statement-breakpoint
CREATE INDEX "payment_records_earnings_index" ON "payment_records" USING btree ("professional_id","recorded_at");--> statement-breakpoint
CREATE INDEX "ratings_professional_index" ON "ratings" USING btree ("professional_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_author_index" ON "ratings" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "request_transitions_actor_index" ON "request_transitions" USING btree ("actor_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_active_per_driver" ON "requests" USING btree ("driver_id") WHERE "requests"."status" in ('searching', 'hired', 'en_route', 'arrived', 'in_service');--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_active_per_professional" ON "requests" USING btree ("professional_id") WHERE "requests"."status" in ('hired', 'en_route', 'arrived', 'in_service');--> statement-breakpoint
CREATE INDEX "requests_driver_history_index" ON "requests" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_professional_history_index" ON "requests" USING btree ("professional_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "requests_search_deadline_index" ON "requests" USING btree ("search_expires_at") WHERE "requests"."status" in ('searching');--> statement-breakpoint
CREATE INDEX "location_pings_request_index" ON "location_pings" USING btree ("request_id","at","id");--> statement-breakpoint
CREATE INDEX "location_pings_professional_index" ON "location_pings" USING btree ("professional_id");--> statement-breakpoint
CREATE INDEX "location_pings_purge_index" ON "location_pings" USING btree ("at") WHERE not "location_pings"."is_retained";--> statement-breakpoint
CREATE INDEX "presences_matching_index" ON "presences" USING gist ("position","last_seen_at") WHERE "presences"."is_online";--> statement-breakpoint
CREATE INDEX "professional_profiles_queue_index" ON "professional_profiles" USING btree ("submitted_at","user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "professional_profiles_tax_id_index" ON "professional_profiles" USING btree ("tax_id");--> statement-breakpoint
CREATE INDEX "professional_profiles_truck_plate_index" ON "professional_profiles" USING btree ("truck_plate");--> statement-breakpoint
CREATE INDEX "professional_profiles_base_city_index" ON "professional_profiles" USING btree ("base_city_ibge_code");