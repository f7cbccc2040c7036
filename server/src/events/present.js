import {sql} from '../platform/database.js';
import {person} from '../users/people.js';
import {findVisibleEvent, isRegistered, visibleLocation} from './access.js';

/** An event as lists show it, from a row of `selectEvents`. */
export const presentCard = event => ({
  id: event.id,
  title: event.title,
  gameSystem: event.gameSystem,
  format: event.format,
  visibility: event.visibility,
  status: event.status,
  startsAt: event.startsAt,
  endsAt: event.endsAt,
  timezone: event.timezone,
  localStart: event.localStart,
  localEnd: event.localEnd,
  difficulty: event.difficulty,
  playerLimit: event.playerLimit,
  goingCount: event.goingCount,
  waitlistCount: event.waitlistCount,
  hostId: event.hostId,
  host: event.host,
  isHost: event.isHost,
  location: visibleLocation(event),
  myRegistration: isRegistered(event) ? {status: event.myStatus} : null,
});

const DETAIL_COLUMNS = sql`, e.notes, e.rules_text, e.structure, e.version,
  e.recurrence_id, e.planning_session_id,
  (SELECT coalesce(json_agg(json_build_object(
      'id', r.id, 'user', ${person('player')}, 'status', r.status, 'guests', r.guests
    ) ORDER BY r.queue_number), '[]')
   FROM registrations r LEFT JOIN users player ON player.id = r.user_id
   WHERE r.event_id = e.id AND r.status IN ('going', 'waitlist')) AS roster`;

/** An event in full, as this viewer may see it. */
export async function readEvent(db, eventId, viewer) {
  const event = await findVisibleEvent(db, eventId, viewer, DETAIL_COLUMNS);
  const withStatus = status =>
    event.roster.filter(party => party.status === status);
  const attendees = withStatus('going').map(party => ({
    ...party,
    position: null,
  }));
  const waitlist = withStatus('waitlist').map((party, index) => ({
    ...party,
    position: index + 1,
  }));
  const partyOf = userId =>
    [...attendees, ...waitlist].find(
      party => party.user && party.user.id === userId,
    );

  return {
    ...presentCard(event),
    notes: event.notes,
    rulesText: event.rulesText,
    structure: event.structure,
    maxGuests: event.maxGuests,
    hostPlays: Boolean(partyOf(event.hostId)),
    groupId: event.groupId,
    recurrenceId: event.recurrenceId,
    planningSessionId: event.planningSessionId,
    version: event.version,
    attendees,
    waitlist,
    myRegistration: partyOf(viewer.userId) ?? null,
    inviteCode: event.isHost ? event.inviteCode : undefined,
  };
}
