CREATE TABLE photos (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  uploader_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL,
  -- NULL once a task references the photo.
  expires_at timestamptz
);
-- JPEG data does not compress.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX ON photos (couple_id);
CREATE INDEX ON photos (uploader_id);
CREATE INDEX ON photos (expires_at) WHERE expires_at IS NOT NULL;

ALTER TABLE tasks
  ADD category text,
  ADD item text,
  ADD qty integer CHECK (qty > 0),
  ADD budget numeric(12, 2) CHECK (budget > 0),
  ADD currency text,
  -- Deferred, so that the service can refuse an unknown id after it has inserted the task.
  ADD photo_id uuid REFERENCES photos DEFERRABLE INITIALLY DEFERRED,
  ALTER pickup DROP NOT NULL,
  ALTER destination DROP NOT NULL,
  ALTER wanted_at DROP NOT NULL,
  ALTER note DROP NOT NULL,
  ALTER distance_m DROP NOT NULL,
  ALTER duration_s DROP NOT NULL,
  ALTER point_count DROP NOT NULL,
  ALTER next_seq DROP NOT NULL,
  ALTER is_night DROP NOT NULL,
  ALTER is_rain DROP NOT NULL,
  ALTER medals DROP NOT NULL,
  DROP CONSTRAINT tasks_kind_check,
  DROP CONSTRAINT tasks_state_check,
  -- PostgreSQL's generated names for the checks on ended_at and on coins.
  DROP CONSTRAINT tasks_check,
  DROP CONSTRAINT tasks_check1,
  ADD CONSTRAINT tasks_ended_at_check
    CHECK ((ended_at IS NOT NULL) = (state IN ('completed', 'bought', 'cancelled'))),
  ADD CONSTRAINT tasks_coins_check CHECK ((coins > 0) = (state IN ('completed', 'bought'))),
  ADD CONSTRAINT tasks_kind_check CHECK (
    CASE kind
      WHEN 'pickup' THEN
        state IN ('requested', 'accepted', 'in_progress', 'arrived', 'completed', 'cancelled')
        AND num_nulls(pickup, destination, wanted_at, note, distance_m, duration_s, point_count,
          next_seq, is_night, is_rain, medals) = 0
      WHEN 'shopping' THEN
        state IN ('requested', 'accepted', 'bought', 'cancelled')
        AND num_nulls(category, item, qty) = 0
      ELSE false
    END
  );
CREATE INDEX ON tasks (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE wish_items (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  added_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  text text NOT NULL,
  "order" bigint NOT NULL,
  done boolean NOT NULL,
  done_by uuid REFERENCES users ON DELETE SET NULL,
  done_at timestamptz,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT wish_items_done_check CHECK (done = (done_at IS NOT NULL))
);
CREATE INDEX wish_items_all ON wish_items (couple_id, "order", id);
CREATE INDEX wish_items_open ON wish_items (couple_id, "order", id) WHERE NOT done;
CREATE INDEX wish_items_done ON wish_items (couple_id, done_at, id) WHERE done;

-- The category that a couple last chose for each item text.
CREATE TABLE item_categories (
  -- A UUIDv5 of couple_id and item_key, because item_key can exceed the size of an index entry.
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  chosen_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_key text NOT NULL,
  category text NOT NULL,
  chosen_at timestamptz NOT NULL
);
CREATE INDEX ON item_categories (couple_id, chosen_at, id);

ALTER TABLE notifications
  -- The row, other than a task, that the notification is about. `kind` determines its table.
  ADD ref_id uuid,
  -- That row's or the task's text when the notification was created.
  ADD subject text;
CREATE INDEX ON notifications (ref_id) WHERE ref_id IS NOT NULL;

ALTER TABLE medals ADD is_celebrated boolean NOT NULL DEFAULT true;
ALTER TABLE medals ALTER is_celebrated DROP DEFAULT;
