import {describeLocation} from '@tablemoot/rules/placeWording';
import ical from 'ical-generator';
import {sql} from '../platform/database.js';
import {findVisibleEvent, visibleLocation} from './access.js';

export const CALENDAR_FILE = {
  filename: 'game-night.ics',
  contentType: 'text/calendar; charset=utf-8',
};

// iCalendar text may hold no control character but a tab or a line break.
const printable = text => text.replace(/[^\P{Cc}\n\t]/gu, '');

/** A private event's path carries the invite only for someone who came with it. */
export const eventPath = (event, invite, file = '') =>
  event.visibility === 'private' && invite
    ? `/e/${event.id}${file}?invite=${encodeURIComponent(invite)}`
    : `/e/${event.id}${file}`;

/** An event with what its calendar file needs. 404 unless the viewer may see it. */
export const findCalendarEvent = (db, eventId, viewer) =>
  findVisibleEvent(db, eventId, viewer, sql`, e.notes, e.version`);

function statusOf(event) {
  if (event.status === 'cancelled') return 'CANCELLED';
  return event.myStatus === 'waitlist' ? 'TENTATIVE' : 'CONFIRMED';
}

/** The UID never changes and the SEQUENCE rises, so a later file replaces an earlier one. */
export function writeCalendar({publicUrl}, event, {userId, invite}) {
  const location = visibleLocation(event);
  const calendar = ical({
    prodId: {company: 'Tablemoot', product: 'Tablemoot', language: 'EN'},
    method: 'PUBLISH',
  });
  calendar.createEvent({
    id: `${event.id}@tablemoot`,
    sequence: event.version,
    status: statusOf(event),
    start: event.startsAt,
    end: event.endsAt,
    summary: printable(event.title),
    // Notes can name people, so they stay behind sign-in as the roster does.
    description: userId && event.notes ? printable(event.notes) : null,
    location: {
      title: printable(describeLocation(location)),
      geo: location.exact ? {lat: location.lat, lon: location.lon} : undefined,
    },
    url: publicUrl + eventPath(event, invite),
  });
  return `${calendar.toString()}\r\n`;
}

export async function sendCalendar(reply, {db, settings}, eventId, viewer) {
  const event = await findCalendarEvent(db, eventId, viewer);
  return reply
    .type(CALENDAR_FILE.contentType)
    .headers({
      'content-disposition': `attachment; filename="${CALENDAR_FILE.filename}"`,
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
    })
    .send(writeCalendar(settings, event, viewer));
}
