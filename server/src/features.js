import auth from './auth/index.js';
import badges from './badges/index.js';
import billing from './billing/index.js';
import chat from './chat/index.js';
import collection from './collection/index.js';
import decks from './decks/index.js';
import events from './events/index.js';
import games from './games/index.js';
import groups from './groups/index.js';
import moderation from './moderation/index.js';
import notifications from './notifications/index.js';
import photos from './photos/index.js';
import places from './places/index.js';
import planning from './planning/index.js';
import users from './users/index.js';

/**
 * A feature may have any of:
 * - `publicRoutes(app, context)`, and `routes(app, context)` behind sign-in
 * - `jobs: {name(payload, context)}`, and `schedule: {name: cronPattern}`
 * - `sockets(socket, context)`, called for each signed-in socket
 * - `watchable: {type(db, id, viewer)}`, which throws unless the viewer may see it
 * - `prepare(context)`, awaited before the server listens
 * - `eraseUser(tx, user)`, for what deleting the user's row would not undo
 */
export default [
  auth,
  users,
  places,
  notifications,
  groups,
  planning,
  events,
  chat,
  games,
  collection,
  decks,
  badges,
  billing,
  photos,
  moderation,
];
