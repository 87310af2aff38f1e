-- The last state of every deleted set. A set that returns takes its ID from here, and its favourites with it.
CREATE TABLE removed_sets (LIKE sets, PRIMARY KEY (id));

CREATE FUNCTION archive_deleted_sets() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  DELETE FROM removed_sets WHERE id IN (SELECT id FROM deleted_sets);
  INSERT INTO removed_sets SELECT * FROM deleted_sets;
  RETURN NULL;
END $$;

CREATE FUNCTION archive_all_sets() RETURNS trigger LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  DELETE FROM removed_sets WHERE id IN (SELECT id FROM sets);
  INSERT INTO removed_sets SELECT * FROM sets;
  RETURN NULL;
END $$;

CREATE TRIGGER archive_on_delete AFTER DELETE ON sets
  REFERENCING OLD TABLE AS deleted_sets EXECUTE FUNCTION archive_deleted_sets();
CREATE TRIGGER archive_on_truncate BEFORE TRUNCATE ON sets EXECUTE FUNCTION archive_all_sets();
