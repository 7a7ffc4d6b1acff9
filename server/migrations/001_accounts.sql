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

-- An address has one code at a time, and needs no account.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_windows (
  -- The hash of the limit's name and an e-mail address or IP address.
  key_hash bytea PRIMARY KEY,
  hit_count integer NOT NULL CHECK (hit_count >= 0),
  expires_at timestamptz NOT NULL
);
