CREATE TYPE "public"."application_status" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."service" AS ENUM('tow', 'tire', 'jump', 'fuel', 'locksmith');--> statement-breakpoint
CREATE TYPE "public"."truck_type" AS ENUM('flatbed', 'wheel_lift', 'heavy_wrecker', 'trailer', 'service_vehicle');--> statement-breakpoint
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
CREATE TABLE "coverage_areas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ibge_code" text NOT NULL,
	"state" text NOT NULL,
	"city" text NOT NULL,
	"is_active" boolean NOT NULL,
	"seat" "geography" NOT NULL,
	"polygon" geometry NOT NULL,
	CONSTRAINT "coverage_areas_ibge_code_unique" UNIQUE("ibge_code")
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
	"accepts_card" boolean DEFAULT false NOT NULL,
	"pix_key" text,
	"is_instant_quote_enabled" boolean DEFAULT false NOT NULL,
	"instant_quote_max_pickup_km" integer DEFAULT 15 NOT NULL,
	"instant_quote_max_tow_km" integer DEFAULT 50 NOT NULL,
	"rating_average" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL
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
ALTER TABLE "price_rules" ADD CONSTRAINT "price_rules_professional_id_professional_profiles_user_id_fk" FOREIGN KEY ("professional_id") REFERENCES "public"."professional_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD CONSTRAINT "professional_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "professional_profiles" ADD CONSTRAINT "professional_profiles_base_city_ibge_code_coverage_areas_ibge_code_fk" FOREIGN KEY ("base_city_ibge_code") REFERENCES "public"."coverage_areas"("ibge_code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "coverage_areas_polygon_index" ON "coverage_areas" USING gist ("polygon");--> statement-breakpoint
CREATE INDEX "vehicles_owner_index" ON "vehicles" USING btree ("owner_id");