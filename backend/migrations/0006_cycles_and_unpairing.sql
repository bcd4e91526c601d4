ALTER TABLE users
  ADD proxy_mode boolean NOT NULL DEFAULT false,
  ADD partner_can_view_cycle boolean NOT NULL DEFAULT true,
  -- Holds only the switches that the user has set.
  ADD notification_switches jsonb NOT NULL DEFAULT '{}',
  -- Grows with every change to one of the user's cycle days.
  ADD cycle_log_version integer NOT NULL DEFAULT 0;

-- With a partial index, changing partner_id no longer waits for foreign-key locks on the row.
-- That wait made two users who paired with each other at the same moment deadlock.
ALTER TABLE users DROP CONSTRAINT users_partner_id_key;
CREATE UNIQUE INDEX ON users (partner_id) WHERE partner_id IS NOT NULL;

-- A cycle day has no couple_id, because the log stays with its owner.
CREATE TABLE cycle_days (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  flow text NOT NULL CHECK (flow IN ('none', 'light', 'medium', 'heavy')),
  symptoms text[] NOT NULL,
  note text NOT NULL,
  logged_by uuid REFERENCES users ON DELETE SET NULL,
  is_cycle_excluded boolean,
  is_flow_confirmed boolean NOT NULL,
  -- The owner's cycle_log_version after the last change to this row.
  version integer NOT NULL,
  UNIQUE (owner_id, date)
);

ALTER TABLE couples ADD ended_at timestamptz;

-- Who may export an ended couple's rows until they are deleted.
CREATE TABLE former_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  PRIMARY KEY (user_id, couple_id)
);
CREATE INDEX ON former_members (couple_id);

-- NULL for a reminder about the user's own cycle.
ALTER TABLE notifications ALTER couple_id DROP NOT NULL;
DROP INDEX notifications_couple_id_user_id_created_at_id_idx;
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (couple_id);

-- Without these, deleting one user would scan every couple's rows.
CREATE INDEX ON cards (sender_id);
CREATE INDEX ON cards (recipient_id);
CREATE INDEX ON cycle_days (logged_by);
CREATE INDEX ON events (created_by);
CREATE INDEX ON events (updated_by);
CREATE INDEX ON item_categories (chosen_by);
CREATE INDEX ON tasks (requester_id);
CREATE INDEX ON tasks (helper_id);
CREATE INDEX ON tasks (cancelled_by) WHERE cancelled_by IS NOT NULL;
CREATE INDEX ON wish_items (added_by);
CREATE INDEX ON wish_items (done_by) WHERE done_by IS NOT NULL;
