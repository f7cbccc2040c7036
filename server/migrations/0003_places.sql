-- The gazetteer's loader adds the search indexes, which build faster after the rows.
CREATE TABLE places (
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text,
  region_code text,
  country_code text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  timezone text NOT NULL,
  population integer NOT NULL,
  is_district boolean NOT NULL
);

-- Every folded spelling of a place. size_class is the weight's order of
-- magnitude, so a short prefix can stop after the largest towns.
CREATE TABLE place_names (
  key text COLLATE "C" NOT NULL,
  place_id integer NOT NULL,
  weight integer NOT NULL,
  size_class integer NOT NULL
);

CREATE TABLE zip_codes (
  code text PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL
);
