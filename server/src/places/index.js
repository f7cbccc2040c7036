import {latitude, longitude, optional, text} from '@tablemoot/rules/fields';
import {object} from 'yup';
import {singlePage} from '../platform/paging.js';
import {parse} from '../platform/validation.js';
import {loadGazetteer} from './load.js';
import {nearestPlace} from './nearest.js';
import {searchPlaces} from './search.js';
import * as sourceFiles from './sourceFiles.js';

const searchSchema = object({
  q: optional(text('Search', {max: 300, multiline: true})),
});
const pointSchema = object({lat: latitude(), lon: longitude()});

export default {
  prepare: ({db}) => loadGazetteer(db, sourceFiles),

  routes(app, {db}) {
    app.get('/api/places', async request => {
      const {q} = parse(searchSchema, request.query);
      return singlePage(await searchPlaces(db, q ?? ''));
    });

    app.get('/api/places/nearest', request =>
      nearestPlace(db, parse(pointSchema, request.query)),
    );
  },
};
