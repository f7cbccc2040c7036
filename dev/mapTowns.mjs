import {decimal, latitude, longitude} from '@tablemoot/rules/fields';
import {boundingBoxes} from '@tablemoot/rules/geo';
import {object} from 'yup';
import {join, sql} from '../server/src/platform/database.js';
import {singlePage} from '../server/src/platform/paging.js';
import {parse} from '../server/src/platform/validation.js';

const viewSchema = object({
  lat: latitude(),
  lon: longitude(),
  radiusKm: decimal('Radius', {min: 0, max: 5000}),
});

const isInside = ({west, south, east, north}) =>
  sql`point(lon, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;

/** A feature that gives the preview's map the largest real towns in its view. */
export const mapTowns = {
  publicRoutes(app, {db}) {
    app.get('/api/dev/towns', async request => {
      const view = parse(viewSchema, request.query);
      return singlePage(
        await db.many(sql`
          SELECT id, name, lat, lon, population, is_district FROM places
          WHERE ${join(boundingBoxes(view, view.radiusKm).map(isInside), ' OR ')}
          ORDER BY population DESC LIMIT 150`),
      );
    });
  },
};
