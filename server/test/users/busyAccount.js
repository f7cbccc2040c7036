import {COLLECTIONS} from '../../../dev/providers/bggCatalogue.mjs';
import {grantTier} from '../../src/billing/tiers.js';
import {buyInstantly} from '../billing/support.js';
import {enter, roomOf} from '../chat/support.js';
import {buildDeck} from '../decks/support.js';
import {HOME, hostEvent} from '../events/support.js';
import {act, formGroup} from '../groups/support.js';
import {quarters} from '../photos/pictures.js';
import {CATAN, EARLIER, finalDetails} from '../planning/support.js';
import {sampleRecurrence} from '../recurrence/support.js';
import {eventually} from '../support/eventually.js';
import {shiftEvent} from '../support/timeTravel.js';

async function fillProfile({db, visitor}, ada) {
  await db.transaction(tx => grantTier(tx, ada.id, 'free'));
  await buyInstantly(ada, 'pro');
  await visitor.post('/api/auth/codes', {email: ada.email});
  await ada.put('/api/me/photo', await quarters().jpeg().toBuffer());
  await ada.post('/api/badges/tool-uses', {ids: ['spin']});
  await ada.put(`/api/collection/${CATAN}`, {barcode: '0610585962435'});
  const [username] = COLLECTIONS.keys();
  const {id} = await ada.post(
    '/api/collection/imports',
    {username},
    {'idempotency-key': 'import'},
  );
  await eventually(
    async () =>
      (await ada.get(`/api/collection/imports/${id}`)).status === 'done',
  );
}

async function planNight(ada, group) {
  const plan = await ada.post(`${group.path}/plans`, {
    title: `${ada.displayName}'s spring night`,
    dates: [EARLIER],
  });
  const path = `/api/plans/${plan.id}`;
  await ada.put(`${path}/dates/${plan.dates[0].id}/vote`, {value: 'yes'});
  await ada.put(`${path}/games/${CATAN}`);
  await ada.put(`${path}/games/${CATAN}/approval`);
  await ada.put(`${path}/host-collection`);
  const finalize = () =>
    ada.post(`${path}/finalize`, finalDetails({location: HOME}));
  return {...plan, path, finalize};
}

async function listItem(host, event, claimant) {
  await host.post(`${event.path}/bring-items`, {
    name: `Crisps for ${host.displayName}`,
  });
  const [item] = (await host.get(event.path)).bringItems;
  await claimant.put(`${event.path}/bring-items/${item.id}/claim`);
}

async function fallOut(...pair) {
  for (const [one, other] of [pair, pair.toReversed()]) {
    await one.put(`/api/blocks/${other.id}`);
    await one.post('/api/reports', {
      type: 'player',
      id: other.id,
      reason: 'other',
      details: `${other.displayName} cheats, says ${one.displayName}.`,
    });
  }
}

/** Ada, on a Pro plan that she bought, after using every feature. */
export async function createBusyAccount(server) {
  const ada = await server.signUp('Ada Zwicky', {
    homeCity: 'Zwickytown',
    homeLat: 1,
    homeLon: 1,
    pushToken: 'push-zwicky',
  });
  const ben = await server.signUp('Ben', {tier: 'pro'});
  const cy = await server.signUp('Cy');
  await fillProfile(server, ada);
  await fallOut(ada, await server.signUp('Di'));

  const group = await formGroup(ada, [cy, ben]);
  await act(ada, group, 'promote', ben);
  const emptyGroup = await formGroup(ada);
  await formGroup(ben, [ada], {joinPolicy: 'request'});
  for (const {path} of [group, emptyGroup])
    await ada.post(`${path}/recurrences`, sampleRecurrence({location: HOME}));
  await (await planNight(ada, group)).finalize();
  const plan = await planNight(ada, group);

  const atHome = {
    title: `${ada.displayName}'s birthday`,
    format: `${ada.displayName}'s rules`,
    location: HOME,
    playerLimit: 120,
    notes: `Ring for ${ada.displayName}, or write to ${ada.email}`,
  };
  const hosted = await hostEvent(ada, atHome, [ben, cy]);
  await ada.patch(await hosted.partyPath(cy), {addressShared: true});
  await ada.patch(hosted.path, {
    location: {...HOME, address: `Flat 2, ${HOME.address}`},
  });
  await listItem(ada, hosted, cy);
  const finished = await hostEvent(ada, atHome, [ben]);
  await ada.post(`${finished.path}/players`, {
    name: `${ada.displayName}'s gran`,
  });
  const atWork = await hostEvent(ada, {}, [ben]);
  await ada.patch(atWork.path, {
    location: {...atWork.location, label: `${ada.displayName}'s office`},
  });
  for (const {id} of [finished, await hostEvent(ben, {}, [ada])])
    await shiftEvent(server.db, id, 'end');

  const duel = {gameSystem: 'mtg', format: 'Commander', playerLimit: 2};
  const joined = await hostEvent(ben, duel, [ada, cy]);
  const deck = await buildDeck(ada, {main: {'Sol Ring': 1}});
  await ada.put(`${joined.seat}/deck`, {deckId: deck.id});
  await listItem(ben, joined, ada);

  const socket = await server.connect(ada);
  for (const [kind, subject] of Object.entries({
    group,
    planning: plan,
    event: joined,
  })) {
    await enter(socket, await roomOf(ada, kind, subject));
    await socket.say(`Come to ${HOME.address}`);
  }
  await eventually(async () => {
    const {items} = await ben.get('/api/notifications');
    return items.filter(notice => notice.kind === 'message').length === 3;
  });
  await server.jobsDone();
  return {
    ada,
    ben,
    cy,
    socket,
    group,
    emptyGroup,
    plan,
    hosted,
    finished,
    joined,
  };
}
