CREATE TABLE couples (
  id uuid PRIMARY KEY,
  paired_at timestamptz NOT NULL,
  start_date date,
  theme_color text NOT NULL,
  pet_names jsonb NOT NULL,
  car_emoji jsonb NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- The e-mail address or E.164 number that this person signs in with.
  auth_id text NOT NULL UNIQUE,
  nickname text,
  gender text CHECK (gender IN ('female', 'male', 'other')),
  birthday date,
  time_zone text NOT NULL,
  locale text NOT NULL,
  couple_id uuid REFERENCES couples,
  partner_id uuid UNIQUE REFERENCES users CHECK (partner_id <> id),
  created_at timestamptz NOT NULL,
  CHECK ((couple_id IS NULL) = (partner_id IS NULL))
);
CREATE INDEX ON users (couple_id);

CREATE TABLE sign_in_codes (
  auth_id text PRIMARY KEY,
  salt text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL,
  -- Kept on the session, so that signing out also stops the pushes to that phone.
  push_token text,
  push_platform text CHECK (push_platform IN ('ios', 'android'))
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions USING hash (push_token);

CREATE TABLE invites (
  code text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  is_spent boolean NOT NULL
);
CREATE INDEX ON invites (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- What each write with an Idempotency-Key answered.
CREATE TABLE receipts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  -- An answer may quote the couple's rows, so it must not outlive them.
  couple_id uuid REFERENCES couples ON DELETE CASCADE,
  request_hash text NOT NULL,
  answer jsonb,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON receipts (couple_id);
