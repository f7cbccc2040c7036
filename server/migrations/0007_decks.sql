-- Our copy of every printing that a search has returned.
CREATE TABLE cards (
  id text PRIMARY KEY,
  name text NOT NULL,
  mana_cost text NOT NULL,
  type_line text NOT NULL,
  oracle_text text NOT NULL,
  image_url text,
  -- Set only where the card overrules the format's limit.
  copy_limit integer,
  legalities jsonb NOT NULL,
  fetched_at timestamptz NOT NULL,
  -- Later than fetched_at for a printing that Scryfall has withdrawn.
  asked_at timestamptz NOT NULL
);
CREATE INDEX ON cards (asked_at);

CREATE TABLE decks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  format text NOT NULL,
  main_count integer NOT NULL DEFAULT 0,
  side_count integer NOT NULL DEFAULT 0,
  problem_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON decks (user_id, created_at, id);

CREATE TABLE deck_cards (
  deck_id uuid NOT NULL REFERENCES decks ON DELETE CASCADE,
  card_id text NOT NULL REFERENCES cards,
  board text NOT NULL CHECK (board IN ('main', 'side')),
  qty integer NOT NULL CHECK (qty > 0),
  PRIMARY KEY (deck_id, card_id, board)
);
CREATE INDEX ON deck_cards (card_id);
