CREATE TABLE "checklists" (
	"id" uuid NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT statement_timestamp() NOT NULL,
	"answers" jsonb NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checklists_pk" PRIMARY KEY("user_id","vehicle_id","id")
);
--> statement-breakpoint
ALTER TABLE "checklists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "confirmations" (
	"inspection_id" uuid NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT statement_timestamp() NOT NULL,
	CONSTRAINT "confirmations_pk" PRIMARY KEY("inspection_id","kind"),
	CONSTRAINT "confirmations_kind_check" CHECK ("confirmations"."kind" in ('seen_by_professional', 'same_tyre'))
);
--> statement-breakpoint
ALTER TABLE "confirmations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "depth_readings" (
	"id" uuid NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT statement_timestamp() NOT NULL,
	"position" text NOT NULL,
	"depth_mm" numeric(4, 2) NOT NULL,
	"unit" text NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "depth_readings_pk" PRIMARY KEY("user_id","vehicle_id","id"),
	CONSTRAINT "depth_readings_position_check" CHECK ("depth_readings"."position" in ('FL', 'FR', 'RL', 'RR')),
	CONSTRAINT "depth_readings_unit_check" CHECK ("depth_readings"."unit" in ('mm', '32nds')),
	CONSTRAINT "depth_readings_depth_check" CHECK ("depth_readings"."depth_mm" >= 0)
);
--> statement-breakpoint
ALTER TABLE "depth_readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tyre_changes" (
	"id" uuid NOT NULL,
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT statement_timestamp() NOT NULL,
	"operation" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tyre_changes_pk" PRIMARY KEY("user_id","vehicle_id","id")
);
--> statement-breakpoint
ALTER TABLE "tyre_changes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "checklists" ADD CONSTRAINT "checklists_vehicle_fk" FOREIGN KEY ("user_id","vehicle_id") REFERENCES "public"."vehicles"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_inspection_fk" FOREIGN KEY ("inspection_id","user_id") REFERENCES "public"."inspections"("id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "depth_readings" ADD CONSTRAINT "depth_readings_vehicle_fk" FOREIGN KEY ("user_id","vehicle_id") REFERENCES "public"."vehicles"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tyre_changes" ADD CONSTRAINT "tyre_changes_vehicle_fk" FOREIGN KEY ("user_id","vehicle_id") REFERENCES "public"."vehicles"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "confirmations_user_index" ON "confirmations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "inspections_warning_index" ON "inspections" USING btree ("user_id","vehicle_id","position","captured_at","id") WHERE "inspections"."overall" = 'seek_professional';--> statement-breakpoint
CREATE POLICY "owner_only" ON "checklists" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("checklists"."user_id" = current_user_id()) WITH CHECK ("checklists"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "confirmations" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("confirmations"."user_id" = current_user_id()) WITH CHECK ("confirmations"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "depth_readings" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("depth_readings"."user_id" = current_user_id()) WITH CHECK ("depth_readings"."user_id" = current_user_id());--> statement-breakpoint
CREATE POLICY "owner_only" ON "tyre_changes" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("tyre_changes"."user_id" = current_user_id()) WITH CHECK ("tyre_changes"."user_id" = current_user_id());--> statement-breakpoint
CREATE TRIGGER record_deleted_ids AFTER DELETE ON tyre_changes
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION record_deleted_ids();
--> statement-breakpoint
CREATE TRIGGER record_deleted_ids AFTER DELETE ON depth_readings
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION record_deleted_ids();
