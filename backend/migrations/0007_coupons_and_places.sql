CREATE TABLE coupons (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  giver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  emoji text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  version integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON coupons (couple_id, created_at, id);
CREATE INDEX ON coupons (giver_id);

CREATE TABLE redemptions (
  id uuid PRIMARY KEY,
  couple_id uuid NOT NULL REFERENCES couples ON DELETE CASCADE,
  coupon_id uuid REFERENCES coupons ON DELETE SET NULL,
  giver_id uuid REFERENCES users ON DELETE SET NULL,
  redeemer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Copies, because the coupon may be edited or withdrawn while this is owed.
  title text NOT NULL,
  emoji text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  state text NOT NULL CHECK (state IN ('owed', 'given', 'cancelled')),
  redeemed_at timestamptz NOT NULL,
  ended_at timestamptz,
  CONSTRAINT redemptions_ended_at_check CHECK ((ended_at IS NULL) = (state = 'owed'))
);
CREATE INDEX redemptions_all ON redemptions (couple_id, redeemed_at, id);
CREATE INDEX redemptions_owed ON redemptions (couple_id, redeemed_at, id) WHERE state = 'owed';
CREATE INDEX ON redemptions (coupon_id);
CREATE INDEX ON redemptions (giver_id);
CREATE INDEX ON redemptions (redeemer_id);

-- The ref_id of a coupon or refund entry is a redemption's id, so each can happen only once.
ALTER TABLE coin_entries
  DROP CONSTRAINT coin_entries_reason_check,
  ADD CONSTRAINT coin_entries_reason_check
    CHECK (reason IN ('pickup', 'shopping', 'medal', 'coupon', 'refund')),
  ADD CONSTRAINT coin_entries_amount_check CHECK ((amount < 0) = (reason = 'coupon'));

CREATE TABLE places (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  label text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON places (owner_id);
