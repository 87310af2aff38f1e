-- The constraints repeat the per-row rules of parseSchedule, so that plain SQL cannot store a row that the app rejects.

-- The bracket lists JavaScript's whitespace. PostgreSQL's \s depends on the locale and omits the no-break spaces.
CREATE FUNCTION is_valid_name(value text) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT char_length(value) <= 300 AND value ~ '[^\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]'
$$;

CREATE TABLE festivals (
  id text PRIMARY KEY CONSTRAINT festival_id_must_have_1_to_300_characters CHECK (is_valid_name(id)),
  name_hu text NOT NULL CONSTRAINT festival_name_hu_must_have_1_to_300_characters CHECK (is_valid_name(name_hu)),
  name_en text NOT NULL CONSTRAINT festival_name_en_must_have_1_to_300_characters CHECK (is_valid_name(name_en)),
  timezone text NOT NULL DEFAULT 'Europe/Budapest'
    CONSTRAINT timezone_must_be_europe_budapest CHECK (timezone = 'Europe/Budapest'),
  gates_open_at timestamptz(3) NOT NULL CONSTRAINT gates_open_at_must_be_in_the_years_2000_to_2999
    CHECK (gates_open_at >= '2000-01-01T00:00Z' AND gates_open_at < '3000-01-01T00:00Z'),
  opening_day date NOT NULL CONSTRAINT opening_day_must_be_in_the_years_2000_to_2999
    CHECK (opening_day BETWEEN '2000-01-01' AND '2999-12-31'),
  -- A trigger writes these two. lastSetEndsAt is derived from the sets.
  schedule_version bigint NOT NULL,
  updated_at timestamptz(0) NOT NULL
);

CREATE UNIQUE INDEX festivals_must_have_at_most_one_row ON festivals ((true));

CREATE TABLE stages (
  id text PRIMARY KEY CONSTRAINT stage_id_must_have_1_to_300_characters CHECK (is_valid_name(id)),
  name_hu text NOT NULL CONSTRAINT stage_name_hu_must_have_1_to_300_characters CHECK (is_valid_name(name_hu)),
  name_en text NOT NULL CONSTRAINT stage_name_en_must_have_1_to_300_characters CHECK (is_valid_name(name_en)),
  sort_order integer NOT NULL,
  lat double precision NOT NULL CONSTRAINT lat_must_be_between_minus_90_and_90 CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CONSTRAINT lng_must_be_between_minus_180_and_180 CHECK (lng BETWEEN -180 AND 180)
);

CREATE TABLE sets (
  id text PRIMARY KEY DEFAULT gen_random_uuid()
    CONSTRAINT set_id_must_have_1_to_300_characters CHECK (is_valid_name(id)),
  stage_id text NOT NULL CONSTRAINT stage_id_must_name_a_stage REFERENCES stages ON UPDATE CASCADE,
  kind text NOT NULL DEFAULT 'act' CONSTRAINT kind_must_be_act_or_break CHECK (kind IN ('act', 'break')),
  title_hu text NOT NULL CONSTRAINT title_hu_must_have_1_to_300_characters CHECK (is_valid_name(title_hu)),
  title_en text NOT NULL CONSTRAINT title_en_must_have_1_to_300_characters CHECK (is_valid_name(title_en)),
  description_hu text CONSTRAINT description_hu_must_have_at_most_4000_characters
    CHECK (char_length(description_hu) <= 4000),
  description_en text CONSTRAINT description_en_must_have_at_most_4000_characters
    CHECK (char_length(description_en) <= 4000),
  genre text CONSTRAINT genre_must_have_at_most_300_characters CHECK (char_length(genre) <= 300),
  starts_at timestamptz(3) NOT NULL CONSTRAINT starts_at_must_be_in_the_years_2000_to_2999
    CHECK (starts_at >= '2000-01-01T00:00Z' AND starts_at < '3000-01-01T00:00Z'),
  ends_at timestamptz(3) NOT NULL,
  festival_day date NOT NULL,
  CONSTRAINT ends_at_must_be_after_starts_at CHECK (ends_at > starts_at),
  CONSTRAINT set_must_last_at_most_24_hours CHECK (ends_at - starts_at <= interval '24 hours'),
  CONSTRAINT festival_day_must_be_the_start_date_or_the_day_before
    CHECK ((starts_at AT TIME ZONE 'Europe/Budapest')::date - festival_day IN (0, 1))
);

-- A time typed in psql without an offset is then Budapest time.
DO $$ BEGIN
  EXECUTE format('ALTER DATABASE %I SET timezone TO %L', current_database(), 'Europe/Budapest');
END $$;
