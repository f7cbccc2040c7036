-- The id is BoardGameGeek's.
CREATE TABLE games (
  id integer PRIMARY KEY,
  name text NOT NULL,
  -- The folded name, which sorts the same under every database locale.
  sort_name text COLLATE "C",
  year integer,
  min_players integer,
  max_players integer,
  play_time integer,
  rating float8,
  rating_count integer,
  thumb_url text,
  fetched_at timestamptz NOT NULL DEFAULT now()
);
