CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  helper_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind = 'pickup'),
  state text NOT NULL
    CHECK (state IN ('requested', 'accepted', 'in_progress', 'arrived', 'completed', 'cancelled')),
  version integer NOT NULL,
  pickup jsonb NOT NULL,
  destination jsonb NOT NULL,
  wanted_at timestamptz NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  seen_at timestamptz,
  accepted_at timestamptz,
  started_at timestamptz,
  arrived_at timestamptz,
  completed_at timestamptz,
  ended_at timestamptz,
  cancelled_by uuid REFERENCES users ON DELETE SET NULL,
  cancel_reason text NOT NULL,
  -- Unrounded, so that adding batch after batch gives the same sum as measuring the whole route.
  distance_m double precision NOT NULL,
  duration_s integer NOT NULL CHECK (duration_s >= 0),
  point_count integer NOT NULL,
  next_seq integer NOT NULL,
  recorder_id uuid,
  is_night boolean NOT NULL,
  is_rain boolean NOT NULL,
  coins integer NOT NULL,
  coin_breakdown jsonb,
  medals text[] NOT NULL,
  CHECK ((ended_at IS NOT NULL) = (state IN ('completed', 'cancelled'))),
  CHECK ((coins > 0) = (state = 'completed'))
);
CREATE INDEX tasks_all ON tasks (couple_id, created_at, id);
CREATE INDEX tasks_open ON tasks (couple_id, created_at, id) WHERE ended_at IS NULL;
CREATE INDEX tasks_ended ON tasks (couple_id, ended_at, id) WHERE ended_at IS NOT NULL;
CREATE UNIQUE INDEX one_ride_at_a_time ON tasks (helper_id)
  WHERE state IN ('in_progress', 'arrived');

CREATE TABLE route_points (
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  seq integer NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  t timestamptz NOT NULL,
  accuracy_m double precision NOT NULL,
  PRIMARY KEY (task_id, seq)
);

CREATE TABLE coin_entries (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  amount integer NOT NULL,
  reason text NOT NULL CHECK (reason IN ('pickup', 'shopping', 'medal')),
  -- A task's id or a medal's code. Not a foreign key: coins outlive the task that earned them.
  ref_id text NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE (user_id, reason, ref_id)
);
CREATE INDEX ON coin_entries (user_id, at, id) INCLUDE (amount);

CREATE TABLE medals (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  unlocked_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code)
);

-- Medal progress is a person's own, so it is not counted from the couple's tasks.
CREATE TABLE ride_totals (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  rides integer NOT NULL,
  distance_m double precision NOT NULL,
  night_rides integer NOT NULL,
  rain_rides integer NOT NULL
);
