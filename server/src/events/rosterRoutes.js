import {
  hostedPartySchema,
  myPartySchema,
  registrationSchema,
  walkInSchema,
} from '@tablemoot/rules/events';
import {parse} from '../platform/validation.js';
import {leave, register} from './registration.js';
import {eventChangers, viewerOf} from './requests.js';
import {
  addWalkIn,
  findParty,
  letBack,
  removeParty,
  updateParty,
} from './roster.js';

const MINE = '/api/events/:id/registration';
const PLAYERS = '/api/events/:id/players';

export function rosterRoutes(app, {db}) {
  const {asViewer, asHost} = eventChangers(db);
  const onParty = change =>
    asHost(async (tx, event, {params, body}) =>
      change(tx, event, await findParty(tx, event, params.partyId), body),
    );

  const onMySeat = change => request => {
    const {guests, invite} = parse(registrationSchema, request.body);
    const asked = {guests, invite: invite ?? viewerOf(request).invite};
    return db.transaction(tx =>
      change(tx, request.params.id, request.user, asked),
    );
  };

  app.put(MINE, onMySeat(register));
  app.delete(MINE, onMySeat(leave));

  app.patch(
    MINE,
    asViewer((tx, event, {body}) =>
      updateParty(tx, event, event.myParty, parse(myPartySchema, body)),
    ),
  );

  app.post(
    PLAYERS,
    asHost((tx, event, {body}) =>
      addWalkIn(tx, event, parse(walkInSchema, body)),
    ),
  );

  app.patch(
    `${PLAYERS}/:partyId`,
    onParty((tx, event, party, body) =>
      updateParty(tx, event, party, parse(hostedPartySchema, body)),
    ),
  );

  app.delete(`${PLAYERS}/:partyId`, onParty(removeParty));
  app.post(`${PLAYERS}/:partyId/let-back`, onParty(letBack));
}
