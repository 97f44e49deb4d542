-- Deferred, so that one statement can swap two players.
ALTER TABLE entries ADD CONSTRAINT one_player_per_seat
  UNIQUE (tournament_id, table_no, seat_no) DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint

CREATE FUNCTION takes_slot(entry entries) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN entry.floor_state IS NULL THEN entry.registration = 'registered' ELSE entry.holds_slot END
$$;
--> statement-breakpoint

-- Promotes into every free slot, closes gaps in the queue and recounts the field.
-- The caller holds the tournament's lock and has raised its version.
CREATE FUNCTION settle_waitlist(p_tournament uuid) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  t tournaments;
  taken integer;
  field integer;
  waiting integer;
  promotions integer := 0;
BEGIN
  SELECT * INTO t FROM tournaments WHERE id = p_tournament;

  -- A waiter whom staff checked in has a place, and keeps it if the check-in is undone.
  UPDATE entries SET registration = 'registered', waitlist_pos = NULL, version = t.version
  WHERE tournament_id = t.id AND registration = 'waitlisted' AND floor_state IS NOT NULL;

  SELECT count(*) FILTER (WHERE takes_slot(e)),
         count(*) FILTER (WHERE floor_state IS NOT NULL OR registration = 'registered'),
         count(waitlist_pos)
  INTO taken, field, waiting FROM entries e WHERE tournament_id = t.id;

  IF waiting > 0 THEN
    IF t.entries_close_at IS NULL OR t.entries_close_at > clock_timestamp() THEN
      promotions := least(waiting, greatest(0, t.capacity - taken));
    END IF;

    WITH queue AS (
      SELECT player_id, row_number() OVER (ORDER BY waitlist_pos) - promotions AS pos
      FROM entries WHERE tournament_id = t.id AND registration = 'waitlisted'
    ), moved AS (
      UPDATE entries e
      SET registration = CASE WHEN queue.pos < 1 THEN 'registered' ELSE 'waitlisted' END,
          waitlist_pos = CASE WHEN queue.pos >= 1 THEN queue.pos END,
          version = t.version
      FROM queue
      WHERE e.tournament_id = t.id AND e.player_id = queue.player_id AND e.waitlist_pos <> queue.pos
      RETURNING e.player_id, e.registration
    )
    INSERT INTO notifications (user_id, tournament_id, occasion)
    SELECT p.user_id, t.id, '{"type": "promoted"}'
    FROM moved JOIN players p ON p.id = moved.player_id
    WHERE moved.registration = 'registered' AND p.user_id IS NOT NULL;
  END IF;

  UPDATE tournaments SET slots_taken = taken + promotions, field_size = field + promotions
  WHERE id = t.id AND (slots_taken, field_size) <> (taken + promotions, field + promotions);
END $$;
--> statement-breakpoint

-- Returns the code of a refusal, or null. A repeat changes nothing.
CREATE FUNCTION register_player(p_tournament uuid, p_player uuid) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  t record;
  pos integer;
BEGIN
  SELECT id, status, entries_close_at, capacity, slots_taken, version INTO t
  FROM tournaments WHERE id = p_tournament FOR NO KEY UPDATE;
  IF t.status IN ('finished', 'cancelled') THEN RETURN t.status; END IF;
  IF t.entries_close_at <= clock_timestamp() THEN RETURN 'entries-closed'; END IF;

  PERFORM FROM entries WHERE tournament_id = t.id AND player_id = p_player
    AND (floor_state IS NOT NULL OR registration <> 'unregistered');
  IF FOUND THEN RETURN NULL; END IF;

  IF t.slots_taken >= t.capacity THEN
    SELECT coalesce(max(waitlist_pos), 0) + 1 INTO pos FROM entries WHERE tournament_id = t.id;
  END IF;

  INSERT INTO entries (tournament_id, player_id, registration, waitlist_pos, version)
  VALUES (t.id, p_player, CASE WHEN pos IS NULL THEN 'registered' ELSE 'waitlisted' END, pos, t.version + 1)
  ON CONFLICT (tournament_id, player_id) DO UPDATE
  SET registration = excluded.registration, waitlist_pos = excluded.waitlist_pos, version = excluded.version;

  UPDATE tournaments
  SET version = version + 1, slots_taken = slots_taken + (pos IS NULL)::int, field_size = field_size + (pos IS NULL)::int
  WHERE id = t.id;
  RETURN NULL;
END $$;
--> statement-breakpoint

-- Returns the code of a refusal, or null. A repeat changes nothing.
CREATE FUNCTION unregister_player(p_tournament uuid, p_player uuid) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  new_version integer;
  entry entries;
BEGIN
  SELECT version + 1 INTO new_version FROM tournaments WHERE id = p_tournament FOR NO KEY UPDATE;
  SELECT * INTO entry FROM entries WHERE tournament_id = p_tournament AND player_id = p_player;
  IF entry.floor_state IS NOT NULL THEN RETURN 'checked-in'; END IF;
  IF NOT FOUND OR entry.registration = 'unregistered' THEN RETURN NULL; END IF;

  UPDATE tournaments SET version = new_version WHERE id = p_tournament;
  UPDATE entries SET registration = 'unregistered', waitlist_pos = NULL, version = new_version
  WHERE tournament_id = p_tournament AND player_id = p_player;
  PERFORM settle_waitlist(p_tournament);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE FUNCTION announce_tournament() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('tournaments', json_build_object('id', NEW.id, 'fromVersion', OLD.version)::text);
  RETURN NULL;
END $$;
--> statement-breakpoint

CREATE TRIGGER announce_tournament AFTER UPDATE OF version ON tournaments
  FOR EACH ROW EXECUTE FUNCTION announce_tournament();
