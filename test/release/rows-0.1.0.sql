-- Rows as release 0.1.0 stored them, in the schema of migrations 0001 to 0003. Never update this.
DO $$
DECLARE
  couple_id uuid := gen_random_uuid();
  ana_id uuid := gen_random_uuid();
  ben_id uuid := gen_random_uuid();
  task_id uuid := gen_random_uuid();
  instant timestamptz := '2027-01-01T12:00:00Z';
BEGIN
  INSERT INTO couples VALUES (couple_id, instant, NULL, '#D6336C', '{}', '{}');
  INSERT INTO users VALUES
    (ana_id, 'ana@example.com', 'Ana', 'female', NULL, 'UTC', 'en', couple_id, ben_id, instant),
    (ben_id, 'ben@example.com', 'Ben', 'male', NULL, 'UTC', 'en', couple_id, ana_id, instant);
  INSERT INTO tasks VALUES (
    task_id, couple_id, ana_id, ben_id, 'pickup', 'completed', 5,
    '{"lat": 45, "lng": 10, "label": "Station"}', '{"lat": 45.03, "lng": 10, "label": "Home"}',
    instant, 'By the clock', instant, instant, instant, instant, NULL, instant, instant, NULL, '',
    3400, 0, 2, 2, NULL, false, false, 16,
    '{"base": 10, "distance": 6, "night": 0, "rain": 0, "total": 16, "capped": false}',
    '{first_ride}');
  INSERT INTO coin_entries VALUES
    (gen_random_uuid(), ben_id, 16, 'pickup', task_id, instant),
    (gen_random_uuid(), ben_id, 20, 'medal', 'first_ride', instant);
  INSERT INTO medals VALUES (ben_id, 'first_ride', instant);
  INSERT INTO ride_totals VALUES (ben_id, 1, 3400, 0, 0);
  INSERT INTO notifications VALUES
    (gen_random_uuid(), ben_id, couple_id, 'pickup_requested', task_id, instant, instant, NULL);
END $$;
