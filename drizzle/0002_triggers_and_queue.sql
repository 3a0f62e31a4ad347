-- The join skips rows whose user is being deleted by the same statement.
CREATE FUNCTION record_deleted_ids() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  INSERT INTO public.deleted_ids (user_id, id)
  SELECT deleted_rows.user_id, deleted_rows.id
  FROM deleted_rows JOIN public.users ON users.id = deleted_rows.user_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_deleted_ids AFTER DELETE ON vehicles
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION record_deleted_ids();
--> statement-breakpoint
CREATE TRIGGER record_deleted_ids AFTER DELETE ON inspections
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION record_deleted_ids();
--> statement-breakpoint
CREATE FUNCTION add_photo_tombstones() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  INSERT INTO public.photo_tombstones (storage_id, delete_after)
  SELECT storage_id, now() FROM deleted_rows
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_photo_tombstones AFTER DELETE ON photos
REFERENCING OLD TABLE AS deleted_rows FOR EACH STATEMENT EXECUTE FUNCTION add_photo_tombstones();
--> statement-breakpoint
-- Once a tombstone is due the sweeper may have deleted the files, so the insert must fail.
CREATE FUNCTION remove_photo_tombstone() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  DELETE FROM public.photo_tombstones
  WHERE storage_id = NEW.storage_id AND delete_after > clock_timestamp();
  IF NOT FOUND THEN
    RAISE EXCEPTION 'storage_id % has no pending row in photo_tombstones', NEW.storage_id;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER remove_photo_tombstone AFTER INSERT ON photos
FOR EACH ROW EXECUTE FUNCTION remove_photo_tombstone();
--> statement-breakpoint
-- The restricted role has no access to the graphile_worker schema.
CREATE FUNCTION enqueue_analysis(inspection_id uuid, attempt_number integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  PERFORM graphile_worker.add_job('analyse_inspection', json_build_object(
    'userId', public.current_user_id(),
    'inspectionId', inspection_id,
    'attemptNumber', attempt_number
  ));
END $$;
--> statement-breakpoint
REVOKE EXECUTE ON FUNCTION record_deleted_ids, add_photo_tombstones, remove_photo_tombstone, enqueue_analysis FROM PUBLIC;
--> statement-breakpoint
GRANT EXECUTE ON FUNCTION enqueue_analysis TO treadlight_user;
