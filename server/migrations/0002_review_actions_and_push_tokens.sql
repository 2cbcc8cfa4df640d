CREATE TYPE "public"."push_platform" AS ENUM('android', 'ios');--> statement-breakpoint
CREATE TYPE "public"."review_action_kind" AS ENUM('application_approved', 'application_rejected', 'user_suspended', 'user_reinstated', 'job_closed', 'report_resolved', 'coverage_enabled', 'coverage_disabled');--> statement-breakpoint
CREATE TYPE "public"."review_subject_type" AS ENUM('user', 'report', 'city', 'state');--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" "push_platform" NOT NULL,
	CONSTRAINT "push_tokens_one_per_session" UNIQUE("session_id")
);
--> statement-breakpoint
CREATE TABLE "review_actions" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "review_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"reviewer_id" uuid NOT NULL,
	"kind" "review_action_kind" NOT NULL,
	"subject_type" "review_subject_type" NOT NULL,
	"subject_id" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_actions" ADD CONSTRAINT "review_actions_reviewer_id_users_id_fk" FOREIGN KEY ("reviewer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "review_actions_subject_index" ON "review_actions" USING btree ("subject_type","subject_id","id");--> statement-breakpoint
CREATE INDEX "review_actions_reviewer_index" ON "review_actions" USING btree ("reviewer_id");