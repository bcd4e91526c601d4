CREATE TABLE cards (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('thanks', 'bottle', 'holiday')),
  occasion text,
  -- A copy of the anniversary event's title, because the card outlives the event.
  occasion_title text,
  body text NOT NULL,
  sticker text,
  sent_at timestamptz NOT NULL,
  deliver_at timestamptz NOT NULL,
  is_notified boolean NOT NULL,
  read_at timestamptz,
  CONSTRAINT cards_occasion_check CHECK ((kind = 'holiday') = (occasion IS NOT NULL))
);
CREATE INDEX cards_inbox ON cards (couple_id, recipient_id, deliver_at, id);
CREATE INDEX cards_sent ON cards (couple_id, sender_id, sent_at, id);
CREATE INDEX cards_unread ON cards (couple_id, recipient_id, deliver_at) WHERE read_at IS NULL;

CREATE TABLE events (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL,
  version integer NOT NULL,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('anniversary', 'date', 'reminder')),
  -- ISO 8601: a date if all_day, otherwise an instant in UTC.
  start_at text NOT NULL,
  all_day boolean NOT NULL,
  time_zone text NOT NULL,
  repeat text NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
  -- Both are dates in time_zone.
  repeat_until date,
  skipped_dates text[] NOT NULL,
  reminders integer[] NOT NULL CHECK (reminders <@ '{5, 60, 1440}'),
  note text NOT NULL,
  -- Reminders that were due up to this instant have been processed.
  reminded_until timestamptz NOT NULL,
  CONSTRAINT events_start_at_check CHECK (all_day = (length(start_at) = 10))
);
CREATE INDEX ON events (couple_id, created_at, id);

-- The reminders that this session's phone has scheduled itself, which the server must not send.
ALTER TABLE sessions ADD local_reminder_ids uuid[] NOT NULL DEFAULT '{}';
