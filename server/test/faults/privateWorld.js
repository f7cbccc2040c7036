import {dayFromNow, PORTLAND, sampleEvent} from '../../../dev/samples.mjs';
import {CATAN, EARLIER, finalDetails} from '../planning/support.js';
import {sampleRecurrence} from '../recurrence/support.js';

/**
 * One of every kind of record, all private to `owner` and `friend`. `pathOf`
 * fills a route's parameters with them, and `input` holds a good value for
 * every field that any route reads.
 */
export async function buildPrivateWorld(server) {
  const [owner, friend] = await Promise.all([
    server.signUp('Ada', {tier: 'pro'}),
    server.signUp('Bo'),
  ]);
  await owner.put(`/api/collection/${CATAN}`);
  const group = await owner.post('/api/groups', {
    name: 'Inner circle',
    joinPolicy: 'invite',
  });
  await friend.post('/api/groups/join', {inviteCode: group.inviteCode});

  const {id: eventId} = await owner.post(
    '/api/events',
    sampleEvent({
      visibility: 'private',
      gameSystem: 'mtg',
      groupId: group.id,
      tables: [{seatLimit: 4}],
    }),
  );
  await friend.put(`/api/events/${eventId}/registration`);
  await owner.post(`/api/events/${eventId}/bring-items`, {name: 'Crisps'});
  const event = await owner.get(`/api/events/${eventId}`);
  const plan = await owner.post(`/api/groups/${group.id}/plans`, {
    title: 'Spring',
    dates: [EARLIER],
  });
  await owner.put(`/api/plans/${plan.id}/games/${CATAN}`);

  // Keyed by the path segment before `:id`.
  const records = {
    e: event,
    events: event,
    groups: group,
    plans: plan,
    players: friend,
    blocks: friend,
    recurrences: await owner.post(
      `/api/groups/${group.id}/recurrences`,
      sampleRecurrence(),
    ),
    decks: await owner.post('/api/decks', {name: 'Elves', format: 'Commander'}),
    imports: await owner.post('/api/collection/imports', {username: 'nobody'}),
    'chat-rooms': await owner.get(
      `/api/chat-rooms?kind=event&refId=${eventId}`,
    ),
    notifications: (await owner.get('/api/notifications')).items[0],
  };
  const parameters = {
    partyId: event.attendees[1].id,
    tableId: event.tables[0].id,
    itemId: event.bringItems[0].id,
    dateId: plan.dates[0].id,
    userId: friend.id,
    gameId: CATAN,
    event: eventId,
    index: 0,
    action: 'ban',
    barcode: '0610585962435',
    code: group.inviteCode,
    tool: 'spin',
  };

  return {
    owner,
    pathOf: (route, overrides = {}) =>
      route.replace(/:(\w+)/g, (_, name, at) => {
        const record =
          records[
            route
              .slice(0, at - 1)
              .split('/')
              .pop()
          ];
        return overrides[name] ?? parameters[name] ?? record?.id ?? eventId;
      }),
    input: {
      ...sampleRecurrence(),
      ...finalDetails(),
      ...sampleEvent(),
      ...PORTLAND,
      ...parameters,
      email: 'ada@example.test',
      code: '123456',
      displayName: 'Ada',
      homeCity: 'London',
      homeLat: 1,
      homeLon: 1,
      collectionPublic: false,
      mutedNotices: [],
      pushToken: 'token',
      q: 'catan',
      cursor: '',
      invite: event.inviteCode,
      inviteCode: group.inviteCode,
      name: 'A name',
      description: 'Words',
      joinPolicy: 'invite',
      notes: 'Notes',
      rulesText: 'Rules',
      format: 'Commander',
      structure: 'casual',
      rounds: 3,
      points: 100,
      timezone: 'Europe/London',
      maxGuests: 1,
      hostPlays: true,
      groupId: group.id,
      gameIds: [CATAN],
      tables: [],
      version: 1,
      guests: 0,
      reason: 'spam',
      details: 'Details',
      type: 'event',
      id: eventId,
      kind: 'event',
      refId: eventId,
      role: 'upcoming',
      status: 'active',
      radiusKm: 10,
      fromDate: dayFromNow(1),
      toDate: dayFromNow(2),
      freeSeats: true,
      confirmed: true,
      checkedIn: true,
      addressShared: false,
      seatLimit: 4,
      tableSize: 4,
      tableCount: 1,
      hostId: owner.id,
      dates: [],
      dateOptionId: parameters.dateId,
      value: 'yes',
      username: 'nobody',
      cards: [],
      deckId: records.decks.id,
      ids: ['use'],
      store: 'apple',
      receipt: 'receipt',
    },
  };
}
