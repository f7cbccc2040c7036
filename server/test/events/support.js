import ICAL from 'ical.js';
import {sampleEvent} from '../../../dev/samples.mjs';

export const HOME = {
  kind: 'home',
  label: "Ada's attic",
  address: '77 Hidden Lane, Portland',
  lat: 45.531234,
  lon: -122.654321,
};

/** Creates an event. `path` is its address, and `seat` that of one's own registration. */
export async function hostEvent(host, fields, players = []) {
  const event = await host.post('/api/events', sampleEvent(fields));
  const path = `/api/events/${event.id}`;
  const seat = `${path}/registration`;
  for (const player of players)
    await player.put(seat, {invite: event.inviteCode});

  const partyOf = async player => {
    const {attendees, waitlist, removed} = await host.get(path);
    return [...attendees, ...waitlist, ...removed].find(
      party => party.user?.id === player.id,
    );
  };
  const partyPath = async player =>
    `${path}/players/${(await partyOf(player)).id}`;
  return {...event, path, seat, partyOf, partyPath};
}

export const namesOf = parties =>
  parties.map(party => party.user?.displayName ?? party.name);

/** Reads a calendar file's event with a parser that shares no code with the writer. */
export function readCalendar(file) {
  const event = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent(
    'vevent',
  );
  return Object.fromEntries(
    event
      .getAllProperties()
      .map(property => [property.name, String(property.getFirstValue())]),
  );
}
