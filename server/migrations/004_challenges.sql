-- Up Migration

CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  target_km double precision NOT NULL CHECK (target_km > 0),
  from_date date NOT NULL,
  to_date date NOT NULL,
  CHECK (from_date <= to_date),
  UNIQUE (name, target_km, from_date, to_date)
);
CREATE INDEX ON challenges (to_date);

-- `kmDone` and `completedAt` are derived from the user's runs, so deleting a run lowers them.
CREATE TABLE challenge_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  PRIMARY KEY (user_id, challenge_id)
);
