// A notice outlives its reader's access, so none ever holds a home's address.
import {countOf} from '@tablemoot/rules/text';
import {eraseNoticesAbout} from '../notifications/inbox.js';
import {notify} from '../notifications/notify.js';
import {sql} from '../platform/database.js';
import {nameOf} from '../users/people.js';
import {hasAddress} from './access.js';
import {momentOf} from './wording.js';

const CANCELLED = 'Cancelled: ';
const SHARE_PROMPT = 'Share your address with them from the roster.';

const tell = (tx, event, userIds, notice) =>
  notify(tx, userIds.filter(Boolean), {
    title: event.title,
    target: {type: 'event', id: event.id},
    ...notice,
  });

async function tellHost(tx, event, user, news) {
  if (event.isHost || event.status !== 'scheduled') return;
  await tell(tx, event, [event.hostId], {
    kind: 'registration',
    body: `${nameOf(user)} ${news}`,
    actorId: user.id,
  });
}

export function tellHostOfRegistration(tx, event, user, {status, guests}) {
  const deed = status === 'going' ? 'is going' : 'joined the waitlist';
  const company = guests > 0 ? ` with ${countOf(guests, 'guest')}` : '';
  const prompt =
    status === 'going' && !hasAddress(event, {status, isMember: event.isMember})
      ? ` ${SHARE_PROMPT}`
      : '';
  return tellHost(tx, event, user, `${deed}${company}.${prompt}`);
}

export const tellHostOfGuests = (tx, event, user, guests) =>
  tellHost(
    tx,
    event,
    user,
    guests > 0
      ? `is now bringing ${countOf(guests, 'guest')}.`
      : 'is no longer bringing guests.',
  );

export const tellHostOfDeparture = (tx, event, user) =>
  tellHost(
    tx,
    event,
    user,
    event.myStatus === 'going' ? 'is no longer going.' : 'left the waitlist.',
  );

export async function tellPromoted(tx, event, parties) {
  await tell(
    tx,
    event,
    parties.map(party => party.userId),
    {
      kind: 'promotion',
      title: `You're in: ${event.title}`,
      body: 'A seat opened up, so you moved off the waitlist and are now going.',
    },
  );
  const lacking = parties.filter(
    ({userId, isMember}) =>
      !hasAddress(event, {
        status: 'going',
        isMember,
        isHost: userId === event.hostId,
      }),
  );
  if (lacking.length === 0) return;
  await tell(tx, event, [event.hostId], {
    kind: 'registration',
    body: `${countOf(lacking.length, 'player')} moved off the waitlist. ${SHARE_PROMPT}`,
  });
}

const tellParty = body => (tx, event, party) =>
  tell(tx, event, [party.userId], {kind: 'seat_update', body});

export const tellRemoved = tellParty('The host removed you from this event.');
export const tellLetBack = tellParty('The host has let you register again.');
export const tellAddressShared = tellParty(
  'The host shared the address with you.',
);

/** Tells the host and everyone who is going or waiting, other than whoever did it. */
async function tellPlayers(tx, event, doerId, notice) {
  const players = await tx.many(sql`
    SELECT user_id FROM registrations
    WHERE event_id = ${event.id} AND status IN ('going', 'waitlist')`);
  const userIds = [event.hostId, ...players.map(player => player.userId)];
  await tell(
    tx,
    event,
    userIds.filter(userId => userId !== doerId),
    notice,
  );
}

/** `changes` come from `describeChanges`. Only a new time or place is worth a mail. */
export async function tellOfChanges(tx, event, doerId, changes) {
  if (changes.length === 0) return;
  await tellPlayers(tx, event, doerId, {
    kind: 'event_changed',
    title: `Changed: ${event.title}`,
    body: changes.map(change => change.text).join('\n'),
    mail: changes.some(change => change.isUrgent),
  });
}

export const tellOfCancellation = (tx, event, doerId, reason) =>
  tellPlayers(tx, event, doerId, {
    kind: 'event_cancelled',
    title: CANCELLED + event.title,
    body: [`The event on ${momentOf(event.localStart)} is off.`, reason]
      .filter(Boolean)
      .join('\n'),
  });

/** Erases what was said of these events. That one is off stays, without its old title or reason. */
export async function eraseNotices(tx, eventIds) {
  await eraseNoticesAbout(tx, eventIds, {sparing: 'event_cancelled'});
  await tx.run(sql`
    UPDATE notifications n SET title = ${CANCELLED} || e.title, body = split_part(n.body, ${'\n'}, 1)
    FROM events e WHERE e.id = ANY(${eventIds}) AND n.target ->> 'id' = e.id::text`);
}

export const askIfStillComing = (tx, event, userIds) =>
  tell(tx, event, userIds, {
    kind: 'reminder',
    title: `Still coming? ${event.title}`,
    body: `It starts on ${momentOf(event.localStart)}. Confirm your seat, or give it up so that someone else can play.`,
  });

export function remindHost(tx, event, lackingAddress) {
  const lines = [
    `It starts on ${momentOf(event.localStart)}, with ${event.goingCount} going.`,
    lackingAddress > 0 &&
      `You have not shared the address with ${countOf(lackingAddress, 'player')}.`,
  ];
  return tell(tx, event, [event.hostId], {
    kind: 'reminder',
    title: `You're hosting: ${event.title}`,
    body: lines.filter(Boolean).join(' '),
  });
}
