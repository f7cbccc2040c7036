-- users.tier is kept at the best of a user's unexpired purchases and their grant.
CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  store text NOT NULL,
  -- Apple's transaction id, or Google's purchase token.
  store_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('basic', 'pro')),
  expires_at timestamptz NOT NULL,
  UNIQUE (store, store_id)
);
CREATE INDEX ON purchases (user_id);

-- What the operator has given. It never expires.
CREATE TABLE tier_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  tier text NOT NULL CHECK (tier IN ('free', 'basic', 'pro'))
);
