// The one module that decides what a viewer may see of an event. A viewer is
// `{userId?, invite?}`; the link page has no user.
import {gridCellCentre} from '@tablemoot/rules/geo';
import {raw, sql} from '../platform/database.js';
import {forbidden, notFound} from '../platform/errors.js';
import {tidyInviteCode} from '../platform/secrets.js';

const CARD_COLUMNS =
  raw(`e.id, e.title, e.game_system AS "gameSystem", e.format, e.visibility, e.status,
  e.timezone, e.local_start AS "localStart", e.local_end AS "localEnd", e.difficulty,
  e.player_limit AS "playerLimit", e.going_count AS "goingCount", e.waitlist_count AS "waitlistCount", e.host_id AS "hostId", e.group_id AS "groupId",
  e.town, e.lat, e.lon`);

/**
 * SQL that reads events, as `e`, with how one user stands to each. Follow it
 * with a WHERE clause.
 */
export const selectEvents = (
  userId,
  {times = raw('e.starts_at, e.ends_at'), extraColumns = raw('')} = {},
) => sql`
  SELECT ${CARD_COLUMNS}, ${times}, 
    host.display_name AS "hostName", host.photo_id AS "hostPhotoId",
    l.kind AS "placeKind", l.label, l.address, l.lat AS "exactLat", l.lon AS "exactLon",
    coalesce(e.host_id = ${userId}, false) AS "isHost",
    coalesce(member.status = 'active', false) AS "isMember",
    mine.status AS "myStatus", mine.address_shared AS "addressSharedWithMe"
    ${extraColumns}
  FROM events e
  JOIN locations l ON l.id = e.location_id
  LEFT JOIN users host ON host.id = e.host_id
  LEFT JOIN registrations mine ON mine.event_id = e.id AND mine.user_id = ${userId}
  LEFT JOIN group_members member ON member.group_id = e.group_id AND member.user_id = ${userId}`;

export const isRegistered = event =>
  event.myStatus === 'going' || event.myStatus === 'waitlist';

const holdsInvite = (event, invite) =>
  Boolean(invite) && tidyInviteCode(invite) === event.inviteCode;

export const IS_REGISTERED = raw("mine.status IN ('going', 'waitlist')");

/** A condition on the rows of `selectEvents`. */
export const isVisibleWithoutLink = userId => sql`(e.visibility = 'public'
  OR e.host_id = ${userId} OR member.status = 'active' OR ${IS_REGISTERED})`;

/** Whether someone who stands to the event as `party` does may have its address. */
export function hasAddress(event, {isHost, isMember, status, addressShared}) {
  if (event.placeKind === 'venue' || isHost || isMember) return true;
  return (
    status === 'going' && (event.visibility === 'private' || addressShared)
  );
}

// A home has no address left once its host's account is deleted.
const canSeeAddress = event =>
  event.address !== null &&
  hasAddress(event, {
    isHost: event.isHost,
    isMember: event.isMember,
    status: event.myStatus,
    addressShared: event.addressSharedWithMe,
  });

/** A line of the roster. Its private part is for the host and that player. */
export function visibleParty(event, party, userId) {
  const {id, user, name, status, guests, position, tableId} = party;
  const shown = {id, user, name, status, guests, position, tableId};
  if (!event.isHost && !(user && user.id === userId)) return shown;
  return {
    ...shown,
    confirmed: party.confirmed,
    checkedIn: party.checkedIn,
    deckId: party.deckId,
    lacksAddress:
      status === 'going' &&
      Boolean(user) &&
      !hasAddress(event, {...party, isHost: user.id === event.hostId}),
  };
}

/** An invite-only group is named to its members alone. */
export function visibleGroup({group, isMember}) {
  if (!group || (group.joinPolicy === 'invite' && !isMember)) return null;
  return {id: group.id, name: group.name};
}

/** A place as a stranger sees it, which is all that a stored notice may say. */
export const publicLocation = ({kind, label, address, town}) =>
  kind === 'home' ? {exact: false, town} : {exact: true, label, address};

/** The point that search, distances and strangers get for a place. */
export const publicPoint = ({kind, lat, lon}) =>
  kind === 'home' ? gridCellCentre({lat, lon}) : {lat, lon};

export function visibleLocation(event) {
  const {placeKind: kind, town} = event;
  return canSeeAddress(event)
    ? {
        kind,
        town,
        exact: true,
        label: event.label,
        address: event.address,
        lat: event.exactLat,
        lon: event.exactLon,
      }
    : {
        kind,
        town,
        exact: false,
        label: null,
        address: null,
        lat: event.lat,
        lon: event.lon,
      };
}

/** The stored event, for the server's own use. 404 unless the viewer may see it. */
export async function findVisibleEvent(
  db,
  eventId,
  {userId = null, invite},
  extraColumns = raw(''),
) {
  const event = await db.one(sql`
    ${selectEvents(userId, {
      extraColumns: sql`, e.invite_code, e.max_guests,
        ${isVisibleWithoutLink(userId)} AS is_visible ${extraColumns}`,
    })}
    WHERE e.id = ${eventId}`);
  if (!event || !(event.isVisible || holdsInvite(event, invite)))
    throw notFound('event');
  return event;
}

export function requireHost(event) {
  if (!event.isHost) throw forbidden('Only the host can do that.');
}

/** Gives null in place of the 404 for an event that the viewer may not see. */
export const unlessHidden = finding =>
  finding.catch(error => {
    if (error.status === 404) return null;
    throw error;
  });
