-- Up Migration

CREATE DOMAIN sex AS text CHECK (VALUE IN ('F', 'M', 'X'));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  password_hash text,
  display_name text CHECK (display_name <> ''),
  birth_date date,
  sex sex,
  roles text[] NOT NULL DEFAULT '{runner}'
    CHECK (roles <@ '{runner,organizer}' AND cardinality(roles) > 0),
  location_consent boolean NOT NULL DEFAULT false,
  consent_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (location_consent = (consent_at IS NOT NULL))
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id);
