-- The id is BoardGameGeek's.
CREATE TABLE games (
  id integer PRIMARY KEY,
  name text NOT NULL,
  year integer,
  min_players integer,
  max_players integer,
  play_time integer,
  rating float8,
  thumb_url text,
  fetched_at timestamptz NOT NULL DEFAULT now()
);
