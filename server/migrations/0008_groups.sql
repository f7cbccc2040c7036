CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  description text,
  join_policy text NOT NULL CHECK (join_policy IN ('open', 'request', 'invite')),
  invite_code text NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  -- Without case or accents: the name, and the name with the description.
  sort_name text COLLATE "C" NOT NULL DEFAULT '',
  search_text text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON groups (owner_id);
CREATE INDEX ON groups (sort_name, id) WHERE join_policy <> 'invite';
CREATE INDEX ON groups USING gin (search_text gin_trgm_ops) WHERE join_policy <> 'invite';

CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('owner', 'admin', 'member')),
  status text NOT NULL CHECK (status IN ('pending', 'active', 'banned')),
  joined_at timestamptz(3) NOT NULL DEFAULT now(),
  -- With joined_at, the order of the member list and of succession.
  role_order integer NOT NULL GENERATED ALWAYS AS
    (CASE role WHEN 'owner' THEN 0 WHEN 'admin' THEN 1 ELSE 2 END) STORED,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id);
CREATE INDEX ON group_members (group_id, status, role_order, joined_at, user_id);
