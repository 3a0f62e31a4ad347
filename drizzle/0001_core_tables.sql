CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"current_token_hash" text NOT NULL,
	"previous_token_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deleted_ids" (
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_ids_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "deleted_ids" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY DEFAULT current_user_id() NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"premium_expires_at" timestamp (3) with time zone,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"scans_used" integer DEFAULT 0 NOT NULL,
	"uncounted_attempt_count" integer DEFAULT 0 NOT NULL,
	"uncounted_attempt_date" date,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entitlements_plan_check" CHECK ("entitlements"."plan" in ('free', 'premium')),
	CONSTRAINT "entitlements_scans_used_check" CHECK ("entitlements"."scans_used" >= 0)
);
--> statement-breakpoint
ALTER TABLE "entitlements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"area" text NOT NULL,
	"severity" text NOT NULL,
	"summary" text NOT NULL,
	"confidence" double precision NOT NULL,
	"region" jsonb,
	CONSTRAINT "findings_area_unique" UNIQUE("inspection_id","user_id","area"),
	CONSTRAINT "findings_area_check" CHECK ("findings"."area" in ('tread', 'sidewall', 'wheel', 'markings')),
	CONSTRAINT "findings_severity_check" CHECK ("findings"."severity" in ('none', 'minor', 'moderate', 'severe', 'unknown')),
	CONSTRAINT "findings_summary_check" CHECK (char_length("findings"."summary") <= 300),
	CONSTRAINT "findings_confidence_check" CHECK ("findings"."confidence" between 0 and 1)
);
--> statement-breakpoint
ALTER TABLE "findings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"position" text NOT NULL,
	"status" text NOT NULL,
	"overall" text,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"error_code" text,
	"notes" text,
	"counted_against_allowance" boolean DEFAULT false NOT NULL,
	"quality_notes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"attempt_number" integer DEFAULT 1 NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"analyser_version" text,
	"analysis_duration_ms" integer,
	CONSTRAINT "inspections_owner_unique" UNIQUE("id","user_id"),
	CONSTRAINT "inspections_position_check" CHECK ("inspections"."position" in ('FL', 'FR', 'RL', 'RR')),
	CONSTRAINT "inspections_status_check" CHECK ("inspections"."status" in ('uploading', 'analysing', 'done', 'failed')),
	CONSTRAINT "inspections_overall_check" CHECK ("inspections"."overall" in ('good', 'monitor', 'seek_professional', 'inconclusive')),
	CONSTRAINT "inspections_notes_check" CHECK (char_length("inspections"."notes") <= 500)
);
--> statement-breakpoint
ALTER TABLE "inspections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photo_tombstones" (
	"storage_id" uuid PRIMARY KEY NOT NULL,
	"delete_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photo_tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"inspection_id" uuid NOT NULL,
	"step" text NOT NULL,
	"storage_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	CONSTRAINT "photos_step_unique" UNIQUE("inspection_id","user_id","step"),
	CONSTRAINT "photos_step_check" CHECK ("photos"."step" in ('tread', 'sidewall', 'wheel'))
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tyre_markings" (
	"inspection_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"brand" text,
	"size_code" text,
	"load_speed" text,
	"dot_week_year" text,
	"regions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"typed_brand" text,
	"typed_size_code" text,
	"typed_load_speed" text,
	"typed_dot_week_year" text
);
--> statement-breakpoint
ALTER TABLE "tyre_markings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"disclaimer_accepted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"nickname" text NOT NULL,
	"make" text,
	"model" text,
	"year" integer,
	"registration" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "vehicles_owner_unique" UNIQUE("user_id","id"),
	CONSTRAINT "vehicles_nickname_check" CHECK (char_length("vehicles"."nickname") between 1 and 40),
	CONSTRAINT "vehicles_registration_check" CHECK (char_length("vehicles"."registration") <= 10)
);
--> statement-breakpoint
ALTER TABLE "vehicles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_ids" ADD CONSTRAINT "deleted_ids_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_inspection_fk" FOREIGN KEY ("inspection_id","user_id") REFERENCES "public"."inspections"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_vehicle_fk" FOREIGN KEY ("user_id","vehicle_id") REFERENCES "public"."vehicles"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_inspection_fk" FOREIGN KEY ("inspection_id","user_id") REFERENCES "public"."inspections"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_markings" ADD CONSTRAINT "tyre_markings_inspection_fk" FOREIGN KEY ("inspection_id","user_id") REFERENCES "public"."inspections"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "inspections_user_history_index" ON "inspections" USING btree ("user_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "inspections_vehicle_history_index" ON "inspections" USING btree ("user_id","vehicle_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "inspections_position_history_index" ON "inspections" USING btree ("user_id","vehicle_id","position","captured_at","id");--> statement-breakpoint
CREATE INDEX "inspections_analysing_index" ON "inspections" USING btree ("user_id","deadline_at") WHERE "inspections"."status" = 'analysing';--> statement-breakpoint
CREATE INDEX "inspections_completion_index" ON "inspections" USING btree ("completed_at");--> statement-breakpoint
CREATE INDEX "photo_tombstones_due_index" ON "photo_tombstones" USING btree ("delete_after");--> statement-breakpoint
CREATE POLICY "owner_only" ON "sessions" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("sessions"."user_id" = current_user_id()) WITH CHECK ("sessions"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "deleted_ids" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("deleted_ids"."user_id" = current_user_id()) WITH CHECK ("deleted_ids"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "entitlements" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("entitlements"."user_id" = current_user_id()) WITH CHECK ("entitlements"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "findings" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("findings"."user_id" = current_user_id()) WITH CHECK ("findings"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "inspections" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("inspections"."user_id" = current_user_id()) WITH CHECK ("inspections"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "photos" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("photos"."user_id" = current_user_id()) WITH CHECK ("photos"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "tyre_markings" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("tyre_markings"."user_id" = current_user_id()) WITH CHECK ("tyre_markings"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "users" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("users"."id" = current_user_id()) WITH CHECK ("users"."id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "vehicles" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("vehicles"."user_id" = current_user_id()) WITH CHECK ("vehicles"."user_id" = current_user_id());