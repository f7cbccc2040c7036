import {DIFFICULTIES} from '@tablemoot/rules/events';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {describeLocation} from '@tablemoot/rules/placeWording';
import {visibleLocation} from '../events/access.js';
import {eventPath} from '../events/calendar.js';
import {describeSpan, ENDINGS} from '../events/wording.js';

// The same for a private event as for one that never was.
export const MISSING_EVENT_PAGE = {
  status: 404,
  title: 'This event is private or gone',
  text: 'If you have a seat or belong to its group, open it in the app. Otherwise, ask the host for a new link.',
};

function describeSeats({goingCount, playerLimit, waitlistCount}) {
  const taken = `${goingCount} of ${playerLimit} taken`;
  return waitlistCount > 0 ? `${taken}, ${waitlistCount} waiting` : taken;
}

function describePlace(event) {
  const place = describeLocation(visibleLocation(event));
  return place.includes(event.town) ? place : `${place} (${event.town})`;
}

/** Counts only: the page names nobody. */
export function eventPage(event, invite) {
  const {label, meaning} = DIFFICULTIES[event.difficulty];
  const calendarLink = {
    label: 'Add to calendar',
    href: eventPath(event, invite, '/calendar.ics'),
  };
  return {
    isPrivate: event.visibility === 'private',
    kicker: [GAME_SYSTEMS[event.gameSystem].label, event.format]
      .filter(Boolean)
      .join(' · '),
    title: event.title,
    text: ENDINGS[event.status],
    facts: [
      {label: 'When', value: describeSpan(event)},
      {label: 'Where', value: describePlace(event)},
      {label: 'Seats', value: describeSeats(event)},
      {label: 'Difficulty', value: `${label}: ${meaning}`},
    ],
    appPath: eventPath(event, invite),
    links: event.status === 'scheduled' ? [calendarLink] : [],
  };
}
