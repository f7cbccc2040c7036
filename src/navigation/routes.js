import auth from '../screens/auth/routes';
import chat from '../screens/chat/routes';
import collection from '../screens/collection/routes';
import decks from '../screens/decks/routes';
import discover from '../screens/discover/routes';
import editor from '../screens/editor/routes';
import event from '../screens/event/routes';
import groups from '../screens/groups/routes';
import inbox from '../screens/inbox/routes';
import planning from '../screens/planning/routes';
import profile from '../screens/profile/routes';
import toolbox from '../screens/toolbox/routes';
import HomeTabs from './HomeTabs';

/**
 * Every screen of the stack, as `{name, component, options?, path?, stage?}`.
 * `path` makes it a link. `stage` says when it exists: `signedIn` by default,
 * `any`, or a step on the way in. A stage opens on its first screen.
 */
export default [
  ...auth,
  {name: 'Home', component: HomeTabs},
  ...discover,
  ...editor,
  ...event,
  ...inbox,
  ...groups,
  ...planning,
  ...chat,
  ...collection,
  ...decks,
  ...toolbox,
  ...profile,
];
