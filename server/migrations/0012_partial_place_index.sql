DROP INDEX "places_search_index";--> statement-breakpoint
CREATE INDEX "places_search_index" ON "places" USING gin ("search_vector") WITH (fastupdate=false) WHERE kind not in ('city', 'district');