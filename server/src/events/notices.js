import {countOf} from '@tablemoot/rules/text';
import {notify} from '../notifications/notify.js';
import {nameOf} from '../users/people.js';

const targetOf = event => ({type: 'event', id: event.id});

const tellHost = (tx, event, user, deed) =>
  notify(tx, [event.hostId], {
    kind: 'registration',
    title: event.title,
    body: `${nameOf(user)} ${deed}.`,
    target: targetOf(event),
    actorId: user.id,
  });

export function tellHostOfRegistration(tx, event, user, {status, guests}) {
  const deed = status === 'going' ? 'is going' : 'joined the waitlist';
  return tellHost(
    tx,
    event,
    user,
    guests > 0 ? `${deed} with ${countOf(guests, 'guest')}` : deed,
  );
}

export const tellHostOfDeparture = (tx, event, user) =>
  tellHost(
    tx,
    event,
    user,
    event.myStatus === 'going' ? 'is no longer going' : 'left the waitlist',
  );

export const tellPromoted = (tx, event, parties) =>
  notify(
    tx,
    parties.map(party => party.userId),
    {
      kind: 'promotion',
      title: `You're in: ${event.title}`,
      body: 'A seat opened up, so you moved off the waitlist and are now going.',
      target: targetOf(event),
    },
  );
