CREATE TYPE "public"."document_kind" AS ENUM('licence', 'vehicle_doc', 'truck_photo', 'report_photo');--> statement-breakpoint
CREATE TYPE "public"."place_kind" AS ENUM('city', 'district', 'street', 'highway', 'fuel_station', 'repair_shop');--> statement-breakpoint
CREATE TYPE "public"."road_level" AS ENUM('major', 'minor');--> statement-breakpoint
CREATE TYPE "public"."invitation_status" AS ENUM('pending', 'accepted', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('open', 'hired', 'closed');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'debit', 'credit', 'pix');--> statement-breakpoint
CREATE TYPE "public"."application_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."service" AS ENUM('tow', 'tire', 'jump', 'fuel', 'locksmith');--> statement-breakpoint
CREATE TYPE "public"."truck_type" AS ENUM('flatbed', 'wheel_lift', 'heavy_wrecker', 'trailer', 'service_vehicle');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('android', 'ios');--> statement-breakpoint
CREATE TYPE "public"."report_category" AS ENUM('overcharge', 'no_show', 'damage', 'unsafe_conduct', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_outcome" AS ENUM('resolved', 'dismissed', 'job_closed', 'user_suspended');--> statement-breakpoint
CREATE TYPE "public"."actor_role" AS ENUM('driver', 'professional', 'reviewer', 'system');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('searching', 'hired', 'en_route', 'arrived', 'in_service', 'completed', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."wheel_position" AS ENUM('front_left', 'front_right', 'rear_left', 'rear_right', 'front', 'rear');--> statement-breakpoint
CREATE TYPE "public"."review_action_kind" AS ENUM('application_approved', 'application_rejected', 'user_suspended', 'user_reinstated', 'job_closed', 'report_resolved', 'coverage_enabled', 'coverage_disabled');--> statement-breakpoint
CREATE TYPE "public"."review_subject_type" AS ENUM('user', 'report', 'city', 'state');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('pt-BR', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('driver', 'professional', 'reviewer');--> statement-breakpoint
CREATE TYPE "public"."vehicle_class" AS ENUM('car', 'motorcycle', 'van', 'pickup', 'suv', 'utility', 'truck', 'bus', 'machine');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coverage_areas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ibge_code" text NOT NULL,
	"state" text NOT NULL,
	"city" text NOT NULL,
	"normalized_city" text NOT NULL,
	"is_active" boolean NOT NULL,
	"seat" "geography" NOT NULL,
	"polygon" geometry NOT NULL,
	CONSTRAINT "coverage_areas_ibge_code_unique" UNIQUE("ibge_code")
);
--> statement-breakpoint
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
CREATE TABLE "addresses" (
	"street_id" integer NOT NULL,
	"house_number" integer,
	"postcode" text,
	"location" "geography" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "km_markers" (
	"reference" text NOT NULL,
	"km" real NOT NULL,
	"location" "geography" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" integer PRIMARY KEY NOT NULL,
	"kind" "place_kind" NOT NULL,
	"is_imported" boolean NOT NULL,
	"name" text NOT NULL,
	"district" text,
	"ibge_code" text NOT NULL,
	"location" "geography" NOT NULL,
	"name_terms" text[] NOT NULL,
	"search_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "highways" (
	"line" geometry NOT NULL
);
--> statement-breakpoint
CREATE TABLE "land_areas" (
	"polygon" geometry NOT NULL
);
--> statement-breakpoint
CREATE TABLE "osm_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "osm_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"file_names" text[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "roads" (
	"name" text,
	"reference" text,
	"level" "road_level" NOT NULL,
	"speed_kmh" real NOT NULL,
	"is_one_way" boolean NOT NULL,
	"source_node_id" bigint NOT NULL,
	"target_node_id" bigint NOT NULL,
	"line" geometry NOT NULL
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
CREATE TABLE "price_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"professional_id" uuid NOT NULL,
	"service" "service" NOT NULL,
	"base_fee_cents" integer NOT NULL,
	"per_km_cents" integer NOT NULL,
	"heavy_surcharge_cents" integer NOT NULL,
	CONSTRAINT "price_rules_one_per_service" UNIQUE("professional_id","service")
);
--> statement-breakpoint
CREATE TABLE "professional_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text NOT NULL,
	"tax_id" text NOT NULL,
	"truck_type" "truck_type" NOT NULL,
	"truck_plate" text NOT NULL,
	"base_city_ibge_code" text NOT NULL,
	"services" "service"[] NOT NULL,
	"classes" "vehicle_class"[] NOT NULL,
	"status" "application_status" NOT NULL,
	"reject_reason" text,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"accepts_card" boolean DEFAULT false NOT NULL,
	"pix_key" text,
	"is_instant_quote_enabled" boolean DEFAULT false NOT NULL,
	"instant_quote_max_pickup_km" integer DEFAULT 15 NOT NULL,
	"instant_quote_max_tow_km" integer DEFAULT 50 NOT NULL,
	"rating_average" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"search_text" text GENERATED ALWAYS AS (regexp_replace(lower(normalize(legal_name || ' ' || tax_id, NFKD)), '[^a-z0-9 ]', '', 'g')) STORED
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	CONSTRAINT "push_tokens_one_per_session" UNIQUE("session_id")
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
CREATE TABLE "review_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "review_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reviewer_id" uuid NOT NULL,
	"kind" "review_action_kind" NOT NULL,
	"subject_type" "review_subject_type" NOT NULL,
	"subject_id" text NOT NULL,
	"request_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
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
CREATE TABLE "suspended_phones" (
	"phone_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text,
	"role" "role",
	"name" text,
	"cpf" text,
	"locale" "locale" DEFAULT 'pt-BR' NOT NULL,
	"suspension_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"search_text" text GENERATED ALWAYS AS (regexp_replace(lower(normalize(coalesce(name, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(cpf, ''), NFKD)), '[^a-z0-9 ]', '', 'g')) STORED,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"class" "vehicle_class" NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"plate" text,
	"colour" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_records" ADD CONSTRAINT "payment_records_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_records" ADD CONSTRAINT "payment_records_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_rules" ADD CONSTRAINT "price_rules_professional_id_professional_profiles_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professional_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD CONSTRAINT "professional_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD CONSTRAINT "professional_profiles_base_city_ibge_code_coverage_areas_ibge_code_fk" FOREIGN KEY ("base_city_ibge_code") REFERENCES "public"."coverage_areas"("ibge_code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_transitions" ADD CONSTRAINT "request_transitions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_transitions" ADD CONSTRAINT "request_transitions_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tow_routes" ADD CONSTRAINT "tow_routes_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_actions" ADD CONSTRAINT "review_actions_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_actions" ADD CONSTRAINT "review_actions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_pings" ADD CONSTRAINT "location_pings_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_professional_id_users_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "coverage_areas_polygon_index" ON "coverage_areas" USING gist ("polygon");--> statement-breakpoint
CREATE INDEX "coverage_areas_name_index" ON "coverage_areas" USING btree ("normalized_city","ibge_code");--> statement-breakpoint
CREATE INDEX "documents_owner_index" ON "documents" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "documents_unattached_index" ON "documents" USING btree ("created_at") WHERE not is_attached;--> statement-breakpoint
CREATE INDEX "addresses_street_index" ON "addresses" USING btree ("street_id","house_number");--> statement-breakpoint
CREATE INDEX "addresses_postcode_index" ON "addresses" USING btree ("postcode");--> statement-breakpoint
CREATE INDEX "addresses_location_index" ON "addresses" USING gist ("location");--> statement-breakpoint
CREATE INDEX "km_markers_reference_index" ON "km_markers" USING btree ("reference","km");--> statement-breakpoint
CREATE INDEX "km_markers_location_index" ON "km_markers" USING gist ("location");--> statement-breakpoint
CREATE INDEX "places_search_index" ON "places" USING gin ("search_vector") WHERE kind not in ('city', 'district');--> statement-breakpoint
CREATE INDEX "places_area_search_index" ON "places" USING gin ("search_vector") WITH (fastupdate=false) WHERE kind in ('city', 'district');--> statement-breakpoint
CREATE INDEX "places_district_location_index" ON "places" USING gist ("location") WHERE kind = 'district';--> statement-breakpoint
CREATE INDEX "search_terms_prefix_index" ON "search_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "roads_line_index" ON "roads" USING gist ("line");--> statement-breakpoint
CREATE INDEX "roads_major_line_index" ON "roads" USING gist ("line") WHERE level = 'major';--> statement-breakpoint
CREATE INDEX "invitations_professional_index" ON "invitations" USING btree ("professional_id","notified_at");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_hired_per_request" ON "offers" USING btree ("request_id") WHERE "offers"."status" = 'hired';--> statement-breakpoint
CREATE INDEX "offers_professional_index" ON "offers" USING btree ("professional_id","status");--> statement-breakpoint
CREATE INDEX "payment_records_earnings_index" ON "payment_records" USING btree ("professional_id","recorded_at");--> statement-breakpoint
CREATE INDEX "professional_profiles_search_index" ON "professional_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "professional_profiles_queue_index" ON "professional_profiles" USING btree ("submitted_at","user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "professional_profiles_tax_id_index" ON "professional_profiles" USING btree ("tax_id");--> statement-breakpoint
CREATE INDEX "professional_profiles_truck_plate_index" ON "professional_profiles" USING btree ("truck_plate");--> statement-breakpoint
CREATE INDEX "professional_profiles_base_city_index" ON "professional_profiles" USING btree ("base_city_ibge_code");--> statement-breakpoint
CREATE INDEX "ratings_professional_index" ON "ratings" USING btree ("professional_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_author_index" ON "ratings" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "reports_open_index" ON "reports" USING btree ("created_at","id") WHERE outcome is null;--> statement-breakpoint
CREATE INDEX "reports_resolved_index" ON "reports" USING btree ("created_at","id") WHERE outcome is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_request_index" ON "reports" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "request_transitions_actor_index" ON "request_transitions" USING btree ("actor_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_active_per_driver" ON "requests" USING btree ("driver_id") WHERE "requests"."status" in ('searching', 'hired', 'en_route', 'arrived', 'in_service');--> statement-breakpoint
CREATE UNIQUE INDEX "requests_one_active_per_professional" ON "requests" USING btree ("professional_id") WHERE "requests"."status" in ('hired', 'en_route', 'arrived', 'in_service');--> statement-breakpoint
CREATE INDEX "requests_driver_history_index" ON "requests" USING btree ("driver_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_professional_history_index" ON "requests" USING btree ("professional_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "requests_search_deadline_index" ON "requests" USING btree ("search_expires_at") WHERE "requests"."status" in ('searching');--> statement-breakpoint
CREATE INDEX "review_actions_subject_index" ON "review_actions" USING btree ("subject_type","subject_id","id");--> statement-breakpoint
CREATE INDEX "review_actions_reviewer_index" ON "review_actions" USING btree ("reviewer_id");--> statement-breakpoint
CREATE INDEX "review_actions_request_index" ON "review_actions" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "location_pings_request_index" ON "location_pings" USING btree ("request_id","at","id");--> statement-breakpoint
CREATE INDEX "location_pings_professional_index" ON "location_pings" USING btree ("professional_id");--> statement-breakpoint
CREATE INDEX "location_pings_purge_index" ON "location_pings" USING btree ("at") WHERE not "location_pings"."is_retained";--> statement-breakpoint
CREATE INDEX "presences_matching_index" ON "presences" USING gist ("position","last_seen_at") WHERE "presences"."is_online";--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_creation_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_cpf_index" ON "users" USING btree ("cpf");--> statement-breakpoint
CREATE INDEX "vehicles_owner_index" ON "vehicles" USING btree ("owner_id");