CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  kind text NOT NULL,
  task_id uuid REFERENCES tasks ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- When a phone showed it or the push relay took it. After that nothing announces it again.
  delivered_at timestamptz,
  read_at timestamptz
);
CREATE INDEX ON notifications (couple_id, user_id, created_at, id);
CREATE INDEX ON notifications (task_id);
