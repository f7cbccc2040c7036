CREATE TABLE planning_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  -- Who agreed to show their collection. It counts only while they are the host.
  collection_shared_by uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'finalized', 'cancelled')),
  table_count integer NOT NULL CHECK (table_count BETWEEN 1 AND 10),
  final_date_option_id uuid,
  event_id uuid UNIQUE REFERENCES events ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON planning_sessions (group_id, (status = 'open'), created_at, id);
CREATE INDEX ON planning_sessions (creator_id);
CREATE INDEX ON planning_sessions (host_id);
CREATE INDEX ON planning_sessions (collection_shared_by) WHERE collection_shared_by IS NOT NULL;

CREATE TABLE date_options (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES planning_sessions ON DELETE CASCADE,
  -- A wall clock, as 2027-03-10T19:00. It gets a zone when the place is chosen.
  local_start text COLLATE "C" NOT NULL,
  UNIQUE (session_id, local_start)
);

CREATE TABLE date_votes (
  option_id uuid NOT NULL REFERENCES date_options ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  value text NOT NULL CHECK (value IN ('yes', 'maybe', 'no')),
  PRIMARY KEY (option_id, user_id)
);
CREATE INDEX ON date_votes (user_id);

CREATE TABLE game_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL REFERENCES planning_sessions ON DELETE CASCADE,
  game_id integer NOT NULL REFERENCES games,
  suggested_by uuid REFERENCES users ON DELETE SET NULL,
  table_index integer CHECK (table_index BETWEEN 0 AND 9),
  UNIQUE (session_id, game_id),
  UNIQUE (session_id, table_index)
);
CREATE INDEX ON game_suggestions (suggested_by);

CREATE TABLE game_votes (
  suggestion_id uuid NOT NULL REFERENCES game_suggestions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (suggestion_id, user_id)
);
CREATE INDEX ON game_votes (user_id);

ALTER TABLE planning_sessions
  ADD UNIQUE (final_date_option_id),
  ADD FOREIGN KEY (final_date_option_id) REFERENCES date_options;
ALTER TABLE events
  ADD FOREIGN KEY (planning_session_id) REFERENCES planning_sessions
    ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
CREATE UNIQUE INDEX ON events (planning_session_id) WHERE planning_session_id IS NOT NULL;
