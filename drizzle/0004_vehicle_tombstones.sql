CREATE TABLE "vehicle_tombstones" (
	"user_id" uuid DEFAULT current_user_id() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	CONSTRAINT "vehicle_tombstones_pk" PRIMARY KEY("user_id","vehicle_id")
);
--> statement-breakpoint
ALTER TABLE "vehicle_tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "vehicles" DROP CONSTRAINT "vehicles_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "vehicle_tombstones" ADD CONSTRAINT "vehicle_tombstones_vehicle_fk" FOREIGN KEY ("user_id","vehicle_id") REFERENCES "public"."vehicles"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "vehicle_not_deleted" ON "inspections" AS RESTRICTIVE FOR ALL TO "treadlight_user" USING ("inspections"."vehicle_id" not in (select vehicle_id from vehicle_tombstones));--> statement-breakpoint
CREATE POLICY "vehicle_not_deleted" ON "checklists" AS RESTRICTIVE FOR ALL TO "treadlight_user" USING ("checklists"."vehicle_id" not in (select vehicle_id from vehicle_tombstones));--> statement-breakpoint
CREATE POLICY "vehicle_not_deleted" ON "depth_readings" AS RESTRICTIVE FOR ALL TO "treadlight_user" USING ("depth_readings"."vehicle_id" not in (select vehicle_id from vehicle_tombstones));--> statement-breakpoint
CREATE POLICY "vehicle_not_deleted" ON "tyre_changes" AS RESTRICTIVE FOR ALL TO "treadlight_user" USING ("tyre_changes"."vehicle_id" not in (select vehicle_id from vehicle_tombstones));--> statement-breakpoint
CREATE POLICY "vehicle_not_deleted" ON "vehicles" AS RESTRICTIVE FOR ALL TO "treadlight_user" USING ("vehicles"."id" not in (select vehicle_id from vehicle_tombstones));--> statement-breakpoint
CREATE POLICY "owner_only" ON "vehicle_tombstones" AS PERMISSIVE FOR ALL TO "treadlight_user" USING ("vehicle_tombstones"."user_id" = current_user_id()) WITH CHECK ("vehicle_tombstones"."user_id" = current_user_id());--> statement-breakpoint
CREATE FUNCTION add_vehicle_tombstones() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  INSERT INTO public.vehicle_tombstones (user_id, vehicle_id)
  SELECT vehicles.user_id, vehicles.id
  FROM deleted_rows JOIN public.vehicles ON vehicles.user_id = deleted_rows.id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_vehicle_tombstones AFTER DELETE ON users
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION add_vehicle_tombstones();
--> statement-breakpoint
-- The restricted role cannot see the inspections of a vehicle that has a tombstone.
CREATE FUNCTION is_deleted_id(resource_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM public.deleted_ids
    WHERE user_id = public.current_user_id() AND id = resource_id
    UNION ALL
    SELECT FROM public.vehicle_tombstones
    WHERE user_id = public.current_user_id() AND vehicle_id = resource_id
    UNION ALL
    SELECT FROM public.inspections JOIN public.vehicle_tombstones USING (user_id, vehicle_id)
    WHERE user_id = public.current_user_id() AND id = resource_id
  );
END $$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION add_vehicle_tombstones, is_deleted_id FROM PUBLIC;
--> statement-breakpoint
GRANT EXECUTE ON FUNCTION is_deleted_id TO treadlight_user;
