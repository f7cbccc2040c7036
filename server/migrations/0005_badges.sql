-- One row for each qualifying action, so that none counts twice.
CREATE TABLE badge_actions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  ref text NOT NULL,
  PRIMARY KEY (user_id, category, ref)
);

CREATE TABLE badge_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (user_id, category)
);

CREATE TABLE badges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('bronze', 'silver', 'gold', 'platinum')),
  earned_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, category, tier)
);
