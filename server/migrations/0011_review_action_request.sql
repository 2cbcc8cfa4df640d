ALTER TABLE "review_actions" ADD COLUMN "request_id" uuid;--> statement-breakpoint
ALTER TABLE "review_actions" ADD CONSTRAINT "review_actions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "review_actions_request_index" ON "review_actions" USING btree ("request_id");