-- Each user's own match for a code. It outlives the account, without its name.
CREATE TABLE barcodes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  code text NOT NULL CHECK (code ~ '^[0-9]{13}$'),
  game_id integer NOT NULL REFERENCES games,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  confirmed_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (code, user_id)
);
CREATE INDEX ON barcodes (user_id);
