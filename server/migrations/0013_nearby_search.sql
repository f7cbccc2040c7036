DROP INDEX IF EXISTS events_nearby;
CREATE FUNCTION half_degree(degrees float8) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(degrees * 2)::integer;

-- The last four columns let the index apply filters without reading the rows.
CREATE INDEX events_nearby
  ON events (half_degree(lat), half_degree(lon), starts_at, id, lat, lon, game_system, difficulty)
  WHERE visibility = 'public' AND status = 'scheduled';
