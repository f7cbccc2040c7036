import {dayFromNow, sampleEvent} from '../../dev/samples.mjs';

// One town to a test, since all tests share a server.
export const TOWNS = {
  yakima: {name: 'Yakima, Washington', lat: 46.60207, lon: -120.5059},
  bishop: {name: 'Bishop, California', lat: 37.36354, lon: -118.39511},
  redding: {name: 'Redding, California', lat: 40.58654, lon: -122.39168},
  elko: {name: 'Elko, Nevada', lat: 40.83242, lon: -115.76312},
  chico: {name: 'Chico, California', lat: 39.72849, lon: -121.83748},
  eureka: {name: 'Eureka, California', lat: 40.80207, lon: -124.16367},
  barstow: {name: 'Barstow, California', lat: 34.89859, lon: -117.02282},
  wenatchee: {name: 'Wenatchee, Washington', lat: 47.42346, lon: -120.31035},
};

/** Creates an event `days` from now, `kmNorth` of a town's centre. */
export const hostIn = (
  host,
  town,
  {days = 3, kmNorth = 0, location, ...fields},
) =>
  host.post(
    '/api/events',
    sampleEvent({
      localStart: `${dayFromNow(days)}T19:00`,
      localEnd: `${dayFromNow(days)}T22:00`,
      location: {
        address: `1 Main St, ${town.name}`,
        lat: town.lat + kmNorth / 111.2,
        lon: town.lon,
        ...location,
      },
      ...fields,
    }),
  );

/** The cache as a force-quit would leave it. */
export const storedCache = phone =>
  phone.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('cache:'))
      .map(key => localStorage.getItem(key))
      .join(''),
  );
