CREATE TABLE "osm_imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "osm_imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"file_names" text[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "roads" ADD COLUMN "source_node_id" bigint NOT NULL;--> statement-breakpoint
ALTER TABLE "roads" ADD COLUMN "target_node_id" bigint NOT NULL;