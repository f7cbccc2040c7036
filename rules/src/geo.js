export const EARTH_RADIUS_KM = 6371;
const GRID_STEP_DEGREES = 0.01;

const toRadians = degrees => (degrees * Math.PI) / 180;
const toDegrees = radians => (radians * 180) / Math.PI;
const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

export function distanceKm(from, to) {
  const halfChord =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

/** The centre of the fixed cell, about 1 km wide, that stands in for a home. */
export function gridCellCentre({lat, lon}) {
  const centre = (value, step) =>
    Number(((Math.floor(value / step) + 0.5) * step).toFixed(5));
  const cellLat = clamp(centre(lat, GRID_STEP_DEGREES), 89.995);
  const lonStep = GRID_STEP_DEGREES / Math.cos(toRadians(cellLat));
  return {lat: cellLat, lon: clamp(centre(lon, lonStep), 180)};
}

/** Whether two places share an address or a grid cell. */
export const mayBeSamePlace = (one, other) =>
  one.address === other.address ||
  distanceKm(gridCellCentre(one), gridCellCentre(other)) === 0;

/** Boxes that cover a circle: two when it crosses the date line. */
export function boundingBoxes({lat, lon}, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = lat - toDegrees(angle);
  const north = lat + toDegrees(angle);
  const box = (west, east) => ({west, south, east, north});
  if (north >= 90 || south <= -90) return [box(-180, 180)];

  const reach = toDegrees(
    Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))),
  );
  const [west, east] = [lon - reach, lon + reach];
  if (west < -180) return [box(-180, east), box(west + 360, 180)];
  if (east > 180) return [box(west, 180), box(-180, east - 360)];
  return [box(west, east)];
}
