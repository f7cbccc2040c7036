import {distanceKm} from '@tablemoot/rules/geo';

// Two hosts never drop their pins on quite the same point of one shop.
const SAME_SPOT_KM = 0.05;

/** Gathers events into map spots, `{id, lat, lon, events}`, keeping their order. */
export function toSpots(events) {
  const spots = [];
  for (const event of events) {
    const {lat, lon} = event.location;
    const spot = spots.find(
      other => distanceKm(other, {lat, lon}) < SAME_SPOT_KM,
    );
    if (spot) spot.events.push(event);
    else spots.push({id: `${lat},${lon}`, lat, lon, events: [event]});
  }
  return spots;
}
