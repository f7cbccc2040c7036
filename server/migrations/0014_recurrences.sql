CREATE TABLE recurrences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  -- Its creator, who hosts every night and whose tier counts.
  host_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  rule text NOT NULL CHECK (rule IN ('weekly', 'monthly_weekday')),
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  week_of_month integer CHECK (week_of_month BETWEEN 1 AND 5),
  time text NOT NULL,
  duration_minutes integer NOT NULL,
  timezone text NOT NULL,
  location_id uuid NOT NULL UNIQUE REFERENCES locations ON DELETE CASCADE,
  title text NOT NULL,
  game_system text NOT NULL,
  visibility text NOT NULL,
  player_limit integer NOT NULL,
  difficulty text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((rule = 'weekly') = (week_of_month IS NULL))
);
CREATE INDEX ON recurrences (group_id);
CREATE INDEX ON recurrences (host_id);

-- The dates that were made once. They stay here whatever becomes of their
-- events, so a night that was cancelled or moved is not made again.
CREATE TABLE recurrence_nights (
  recurrence_id uuid NOT NULL REFERENCES recurrences ON DELETE CASCADE,
  local_date text COLLATE "C" NOT NULL,
  event_id uuid UNIQUE REFERENCES events ON DELETE SET NULL,
  PRIMARY KEY (recurrence_id, local_date)
);

ALTER TABLE events ADD FOREIGN KEY (recurrence_id) REFERENCES recurrences ON DELETE SET NULL;
CREATE INDEX ON events (recurrence_id, starts_at) WHERE recurrence_id IS NOT NULL;
