CREATE FUNCTION wake_sender() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('notifications', '');
  RETURN NULL;
END $$;
--> statement-breakpoint

-- Postgres sends equal payloads once a transaction, so 500 rows are one wake-up.
CREATE TRIGGER wake_sender AFTER INSERT ON notifications FOR EACH ROW EXECUTE FUNCTION wake_sender();
