-- The sum of each user's coin entries, so that reading a balance does not read the whole ledger.
CREATE TABLE coin_balances (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  balance bigint NOT NULL
);

CREATE FUNCTION add_entries_to_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO coin_balances SELECT user_id, sum(amount) FROM new_entries GROUP BY user_id
  ON CONFLICT (user_id) DO UPDATE SET balance = coin_balances.balance + excluded.balance;
  RETURN NULL;
END $$;

-- Entries are never updated, and are deleted only with their user.
CREATE TRIGGER coin_entries_added AFTER INSERT ON coin_entries
  REFERENCING NEW TABLE AS new_entries EXECUTE FUNCTION add_entries_to_balances();

INSERT INTO coin_balances SELECT user_id, sum(amount) FROM coin_entries GROUP BY user_id;

-- For the hourly sweep.
CREATE INDEX ON receipts (created_at);

-- For listing a couple's changed events, and for the checksum of all of them.
CREATE INDEX ON events (couple_id, updated_at) INCLUDE (id, version);
