-- Holds the previous version, also while the festival row is deleted.
CREATE SEQUENCE last_schedule_version;

-- Writers queue on this lock until they commit, so versions rise in commit order. The key is arbitrary.
CREATE FUNCTION lock_schedule() RETURNS void LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(20260812)
$$;

CREATE FUNCTION lock_schedule_before_edit() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  PERFORM lock_schedule();
  RETURN NULL;
END $$;

-- max(previous + 1, Unix seconds): devices accept only a higher version, also after a database restore.
-- A transaction takes one version however many statements it has, or a long script would run ahead of the clock.
CREATE FUNCTION assign_schedule_version() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  NEW.schedule_version := nullif(current_setting('mikor.transaction_version', true), '');
  IF NEW.schedule_version IS NULL THEN
    NEW.schedule_version := setval(
      'last_schedule_version',
      greatest(nextval('last_schedule_version'), floor(extract(epoch FROM clock_timestamp()))::bigint)
    );
    PERFORM set_config('mikor.transaction_version', NEW.schedule_version::text, true);
  END IF;
  NEW.updated_at := clock_timestamp();
  RETURN NEW;
END $$;

CREATE FUNCTION raise_schedule_version() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  UPDATE festivals SET updated_at = now();
  RETURN NULL;
END $$;

CREATE TRIGGER lock_schedule BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON festivals
  EXECUTE FUNCTION lock_schedule_before_edit();
CREATE TRIGGER lock_schedule BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON stages
  EXECUTE FUNCTION lock_schedule_before_edit();
CREATE TRIGGER lock_schedule BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON sets
  EXECUTE FUNCTION lock_schedule_before_edit();

CREATE TRIGGER assign_version BEFORE INSERT OR UPDATE ON festivals
  FOR EACH ROW EXECUTE FUNCTION assign_schedule_version();
CREATE TRIGGER raise_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON stages
  EXECUTE FUNCTION raise_schedule_version();
CREATE TRIGGER raise_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON sets
  EXECUTE FUNCTION raise_schedule_version();
