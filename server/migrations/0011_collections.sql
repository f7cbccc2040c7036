CREATE TABLE collection_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  game_id integer NOT NULL REFERENCES games,
  source text NOT NULL CHECK (source IN ('search', 'scan', 'import')),
  added_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, game_id)
);
CREATE INDEX ON collection_items (game_id);
