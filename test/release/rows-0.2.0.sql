-- Rows as release 0.2.0 added them to rows-0.1.0.sql, after migration 0005. Never update this.
DO $$
DECLARE
  couple_id uuid := (SELECT id FROM couples);
  ana_id uuid := (SELECT id FROM users WHERE nickname = 'Ana');
  ben_id uuid := (SELECT id FROM users WHERE nickname = 'Ben');
  instant timestamptz := '2027-01-02T12:00:00Z';
BEGIN
  INSERT INTO wish_items VALUES
    (gen_random_uuid(), couple_id, ana_id, 'drinks', 'Tea', 0, false, NULL, NULL, 1, instant);
  INSERT INTO cards VALUES (
    gen_random_uuid(), couple_id, ana_id, ben_id, 'thanks', NULL, NULL, 'Thank you', NULL,
    instant, instant, true, NULL);
  INSERT INTO events VALUES (
    gen_random_uuid(), couple_id, ana_id, instant, ana_id, instant, 1, 'Dinner', 'date',
    '2027-01-09', true, 'UTC', 'weekly', NULL, '{2027-01-16}', '{}', '', instant);
END $$;
