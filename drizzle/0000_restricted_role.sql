-- Roles are cluster-wide, so another database on this server may have created it, even concurrently.
DO $$
BEGIN
  IF to_regrole('treadlight_user') IS NULL THEN
    CREATE ROLE treadlight_user NOLOGIN NOBYPASSRLS;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;
--> statement-breakpoint
-- A superuser can assume any role; any other owner needs membership.
DO $$
BEGIN
  SET LOCAL ROLE treadlight_user;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT treadlight_user TO CURRENT_USER;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO treadlight_user;
--> statement-breakpoint
-- Every table enables row-level security, so a table without a policy stays closed to the role.
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO treadlight_user;
--> statement-breakpoint
CREATE FUNCTION current_user_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;
