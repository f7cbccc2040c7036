const TOWNS = [
  ['Portland', 'Oregon', 'US', 45.52345, -122.67621, 'America/Los_Angeles'],
  ['New York City', 'New York', 'US', 40.71427, -74.00597, 'America/New_York'],
  ['London', 'England', 'GB', 51.50853, -0.12574, 'Europe/London'],
  ['Berlin', 'State of Berlin', 'DE', 52.52437, 13.41053, 'Europe/Berlin'],
  ['Tokyo', 'Tokyo', 'JP', 35.6895, 139.69171, 'Asia/Tokyo'],
  ['Sydney', 'New South Wales', 'AU', -33.86785, 151.20732, 'Australia/Sydney'],
  ['Labasa', 'Northern', 'FJ', -16.4332, 179.36451, 'Pacific/Fiji'],
];

export const PINS = Object.fromEntries(
  TOWNS.map(([name, , , lat, lon]) => [name, {lat, lon}]),
);

/** Loads in an instant, for the tests that are not about place search. */
export const smallGazetteer = {
  readPlaces: () =>
    TOWNS.map(([name, region, countryCode, lat, lon, timezone], id) => ({
      id,
      name,
      region,
      countryCode,
      lat,
      lon,
      timezone,
      otherNames: [],
      population: 500_000,
      isDistrict: false,
    })),
  readZipCodes: () => [],
};
