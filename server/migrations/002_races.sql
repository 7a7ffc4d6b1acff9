-- Up Migration

CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);

-- A race's status depends on the clock, so `getRaceStatus` derives it from the four timestamps.
CREATE TABLE races (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the organizer has deleted their account.
  organizer_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL CHECK (name <> ''),
  start_window_from timestamptz NOT NULL,
  start_window_to timestamptz NOT NULL,
  time_zone text NOT NULL,
  distance_m integer NOT NULL CHECK (distance_m > 0),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 50),
  public_slug text UNIQUE,
  published_at timestamptz,
  closed_at timestamptz,
  CHECK (start_window_from < start_window_to),
  CHECK ((public_slug IS NULL) = (published_at IS NULL)),
  CHECK (closed_at IS NULL OR published_at IS NOT NULL)
);
CREATE INDEX ON races (organizer_id);

CREATE TABLE courses (
  race_id uuid PRIMARY KEY REFERENCES races ON DELETE CASCADE,
  geo_json jsonb NOT NULL,
  -- Measured before `geo_json` was simplified.
  length_m integer NOT NULL CHECK (length_m > 0),
  checkpoint_spacing_m integer NOT NULL CHECK (checkpoint_spacing_m >= 200),
  gpx_track_count integer NOT NULL CHECK (gpx_track_count > 0),
  -- The result of `createTimingPlan`, stored at Publish. Each point batch reads it whole, and
  -- unlike jsonb, json needs no conversion for that.
  timing_plan json
);

CREATE TABLE checkpoints (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  checkpoint_order integer NOT NULL CHECK (checkpoint_order >= 0),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  radius_m integer NOT NULL DEFAULT 30 CHECK (radius_m > 0),
  distance_from_start_m integer NOT NULL CHECK (distance_from_start_m >= 0),
  UNIQUE (race_id, checkpoint_order)
);

CREATE TABLE categories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  -- The position in the organizer's list.
  category_order integer NOT NULL,
  label text NOT NULL CHECK (label <> ''),
  -- Null for a mixed bracket.
  sex sex,
  min_age integer NOT NULL CHECK (min_age >= 0),
  max_age integer NOT NULL,
  CHECK (min_age <= max_age),
  UNIQUE (race_id, id)
);

-- `getRegistrationStatus` derives the status from this row, its result and the race's status.
CREATE TABLE registrations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  -- Null for a "Deleted athlete".
  user_id uuid REFERENCES users ON DELETE SET NULL,
  bib integer NOT NULL CHECK (bib > 0),
  -- Null for the "Open" category.
  category_id uuid,
  is_withdrawn boolean NOT NULL DEFAULT false,
  dq_reason text CHECK (dq_reason <> ''),
  FOREIGN KEY (race_id, category_id) REFERENCES categories (race_id, id),
  UNIQUE (race_id, bib),
  UNIQUE (user_id, race_id)
);
