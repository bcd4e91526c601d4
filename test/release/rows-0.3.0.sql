-- Rows as release 0.3.0 added them to rows-0.2.0.sql, after migration 0007. Never update this.
DO $$
DECLARE
  couple_id uuid := (SELECT id FROM couples);
  ana_id uuid := (SELECT id FROM users WHERE nickname = 'Ana');
  ben_id uuid := (SELECT id FROM users WHERE nickname = 'Ben');
  coupon_id uuid := gen_random_uuid();
  redemption_id uuid := gen_random_uuid();
  instant timestamptz := '2027-01-03T12:00:00Z';
BEGIN
  INSERT INTO cycle_days VALUES
    (gen_random_uuid(), ana_id, '2027-01-03', 'medium', '{cramps}', 'Tired', ana_id, NULL, false, 1);
  UPDATE users SET cycle_log_version = 1 WHERE id = ana_id;
  INSERT INTO coupons VALUES (coupon_id, couple_id, ana_id, 'Breakfast', '🥐', 10, 1, instant);
  INSERT INTO redemptions VALUES
    (redemption_id, couple_id, coupon_id, ana_id, ben_id, 'Breakfast', '🥐', 10, 'owed', instant, NULL);
  INSERT INTO coin_entries VALUES (gen_random_uuid(), ben_id, -10, 'coupon', redemption_id, instant);
  INSERT INTO places VALUES (gen_random_uuid(), ben_id, 'Office', 45, 10, instant);
END $$;

INSERT INTO receipts (user_id, key, request_hash, created_at, answer)
SELECT id, 'after-unpairing', 'hash', now(), '{"couple": null, "formerCouples": [{
  "petNames": {"00000000-0000-4000-8000-00000000000c": "Bear"},
  "endedAt": "2027-01-01T12:00:00.000Z", "exportableUntil": "2027-01-31T12:00:00.000Z"}]}'
FROM users WHERE auth_id = 'ben@example.com';
