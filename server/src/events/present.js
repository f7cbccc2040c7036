import {gameJson} from '../games/present.js';
import {sql} from '../platform/database.js';
import {nameOf, person} from '../users/people.js';
import {
  findVisibleEvent,
  isRegistered,
  visibleGroup,
  visibleLocation,
  visibleParty,
} from './access.js';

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
  host: event.hostId && {
    id: event.hostId,
    displayName: nameOf({displayName: event.hostName}),
    photoId: event.hostPhotoId,
  },
  isHost: event.isHost,
  location: visibleLocation(event),
  myRegistration: isRegistered(event) ? {status: event.myStatus} : null,
});

export const SETUP_COLUMNS = sql`, e.notes, e.rules_text, e.structure, e.points, e.rounds,
  e.game_ids, e.version`;

// Membership matters only where it decides who has a home's address.
const ROSTER = sql`
  SELECT json_agg(json_build_object(
    'id', r.id, 'user', ${person('player')}, 'name', r.name, 'status', r.status,
    'guests', r.guests, 'tableId', r.table_id, 'deckId', r.deck_id, 'confirmed', r.confirmed,
    'checkedIn', r.checked_in, 'addressShared', r.address_shared,
    'isMember', l.kind = 'home' AND e.group_id IS NOT NULL AND EXISTS (
      SELECT FROM group_members
      WHERE group_id = e.group_id AND user_id = r.user_id AND status = 'active')
  ) ORDER BY r.queue_number)
  FROM registrations r LEFT JOIN users player ON player.id = r.user_id
  WHERE r.event_id = e.id AND r.status <> 'left'`;

const GAMES = sql`
  SELECT json_agg(${gameJson('game')} ORDER BY array_position(e.game_ids, game.id))
  FROM games game WHERE game.id = ANY(e.game_ids)`;

const TABLES = sql`
  SELECT json_agg(json_build_object(
    'id', t.id, 'index', t.index, 'seatLimit', t.seat_limit, 'gameId', t.game_id,
    'game', (SELECT ${gameJson('game')} FROM games game WHERE game.id = t.game_id)
  ) ORDER BY t.index)
  FROM event_tables t WHERE t.event_id = e.id`;

const BRING_ITEMS = sql`
  SELECT json_agg(json_build_object('id', item.id, 'name', item.name,
    'claimedBy', (SELECT ${person('bringer')} FROM users bringer WHERE bringer.id = item.claimed_by)
  ) ORDER BY item.position)
  FROM bring_items item WHERE item.event_id = e.id`;

const GROUP = sql`
  SELECT json_build_object('id', id, 'name', name, 'joinPolicy', join_policy)
  FROM groups WHERE id = e.group_id`;

const DETAIL_COLUMNS = sql`${SETUP_COLUMNS}, e.cancel_reason, e.recurrence_id,
  e.planning_session_id, (${GROUP}) AS "group", coalesce((${ROSTER}), '[]') AS roster,
  coalesce((${GAMES}), '[]') AS games, coalesce((${TABLES}), '[]') AS tables,
  coalesce((${BRING_ITEMS}), '[]') AS bring_items`;

/** An event in full, as this viewer may see it, from one query. */
export async function readEvent(db, eventId, viewer) {
  const event = await findVisibleEvent(db, eventId, viewer, DETAIL_COLUMNS);
  const withStatus = status =>
    event.roster
      .filter(party => party.status === status)
      .map((party, index) => {
        party.position = status === 'waitlist' ? index + 1 : null;
        return visibleParty(event, party, viewer.userId);
      });
  const attendees = withStatus('going');
  const waitlist = withStatus('waitlist');
  const partyOf = userId =>
    [...attendees, ...waitlist].find(
      party => party.user && party.user.id === userId,
    );

  return {
    ...presentCard(event),
    notes: event.notes,
    rulesText: event.rulesText,
    structure: event.structure,
    points: event.points,
    rounds: event.rounds,
    maxGuests: event.maxGuests,
    hostPlays: Boolean(partyOf(event.hostId)),
    groupId: event.groupId,
    group: visibleGroup(event),
    isMember: event.isMember,
    recurrenceId: event.recurrenceId,
    planningSessionId: event.planningSessionId,
    version: event.version,
    cancelReason: event.cancelReason,
    gameIds: event.gameIds,
    games: event.games,
    tables: event.tables,
    bringItems: event.bringItems,
    attendees,
    waitlist,
    myRegistration: partyOf(viewer.userId) ?? null,
    wasRemoved: event.myStatus === 'removed',
    removed: event.isHost ? withStatus('removed') : undefined,
    inviteCode: event.isHost ? event.inviteCode : undefined,
  };
}
