-- A report quotes one person and is written by another, so it goes with either.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('player', 'event', 'message')),
  subject_id uuid NOT NULL,
  -- The subject's text when it was reported, since its author can change it.
  excerpt text NOT NULL,
  reason text NOT NULL,
  details text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (author_id);
