CREATE TABLE chat_rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('group', 'event', 'planning')),
  ref_id uuid NOT NULL,
  -- ref_id again, as real keys, so that a room goes with what it belongs to.
  group_id uuid UNIQUE REFERENCES groups ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE kind WHEN 'group' THEN ref_id END) STORED,
  event_id uuid UNIQUE REFERENCES events ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE kind WHEN 'event' THEN ref_id END) STORED,
  plan_id uuid UNIQUE REFERENCES planning_sessions ON DELETE CASCADE
    GENERATED ALWAYS AS (CASE kind WHEN 'planning' THEN ref_id END) STORED,
  -- Taking the next one locks this row, so messages commit in position order.
  last_position integer NOT NULL DEFAULT 0,
  UNIQUE (kind, ref_id)
) WITH (fillfactor = 80);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  room_id uuid NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
  position integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text,
  body text NOT NULL,
  is_announced boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (room_id, position),
  UNIQUE (room_id, sender_id, client_id)
);
CREATE INDEX ON chat_messages (sender_id, created_at);
CREATE INDEX ON chat_messages (room_id) WHERE NOT is_announced;

-- The sockets that have joined each room, on any process.
CREATE TABLE chat_listeners (
  room_id uuid NOT NULL REFERENCES chat_rooms ON DELETE CASCADE,
  socket_id text NOT NULL,
  -- No foreign key: a deleted account must stay shut out until its socket closes.
  user_id uuid NOT NULL,
  seen_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (room_id, socket_id)
);
CREATE INDEX ON chat_listeners (socket_id);
