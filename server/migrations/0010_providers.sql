CREATE TABLE provider_cache (
  provider text NOT NULL,
  key_hash text NOT NULL,
  value json NOT NULL,
  fetched_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (provider, key_hash)
);
CREATE INDEX ON provider_cache (fetched_at);

-- One row a provider, through which every process books its calls.
CREATE TABLE provider_pacing (
  provider text PRIMARY KEY,
  next_turn_at timestamptz NOT NULL,
  paused_until timestamptz
);
