CREATE TYPE "public"."place_kind" AS ENUM('city', 'district', 'street', 'highway', 'fuel_station', 'repair_shop');--> statement-breakpoint
CREATE TYPE "public"."road_level" AS ENUM('major', 'minor');--> statement-breakpoint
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
CREATE TABLE "roads" (
	"name" text,
	"reference" text,
	"level" "road_level" NOT NULL,
	"speed_kmh" real NOT NULL,
	"is_one_way" boolean NOT NULL,
	"node_ids" bigint[] NOT NULL,
	"line" geometry NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coverage_areas" ADD COLUMN "normalized_city" text NOT NULL;--> statement-breakpoint
CREATE INDEX "addresses_street_index" ON "addresses" USING btree ("street_id","house_number");--> statement-breakpoint
CREATE INDEX "addresses_postcode_index" ON "addresses" USING btree ("postcode");--> statement-breakpoint
CREATE INDEX "addresses_location_index" ON "addresses" USING gist ("location");--> statement-breakpoint
CREATE INDEX "km_markers_reference_index" ON "km_markers" USING btree ("reference","km");--> statement-breakpoint
CREATE INDEX "km_markers_location_index" ON "km_markers" USING gist ("location");--> statement-breakpoint
CREATE INDEX "places_search_index" ON "places" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "places_area_search_index" ON "places" USING gin ("search_vector") WITH (fastupdate=false) WHERE kind in ('city', 'district');--> statement-breakpoint
CREATE INDEX "places_district_location_index" ON "places" USING gist ("location") WHERE kind = 'district';--> statement-breakpoint
CREATE INDEX "search_terms_prefix_index" ON "search_terms" USING btree ("term" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "roads_line_index" ON "roads" USING gist ("line");--> statement-breakpoint
CREATE INDEX "roads_major_line_index" ON "roads" USING gist ("line") WHERE level = 'major';--> statement-breakpoint
CREATE INDEX "coverage_areas_name_index" ON "coverage_areas" USING btree ("normalized_city","ibge_code");