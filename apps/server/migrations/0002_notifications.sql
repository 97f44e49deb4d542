CREATE FUNCTION announce_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('notifications', json_build_object('id', NEW.id, 'userId', NEW.user_id)::text);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER announce_notification AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION announce_notification();
