import {describeLocation} from '@tablemoot/rules/placeWording';
import {isRegistered, unlessHidden, visibleLocation} from './access.js';
import {
  CALENDAR_FILE,
  eventPath,
  findCalendarEvent,
  writeCalendar,
} from './calendar.js';
import {describeSpan, ENDINGS} from './wording.js';

/** What a mailed notice carries beneath its text: the event as its reader may see it now. */
export async function eventMailExtras({db, settings}, eventId, userId) {
  const event = await unlessHidden(findCalendarEvent(db, eventId, {userId}));
  if (!event || !(event.isHost || isRegistered(event)))
    return {footer: 'You are no longer part of this event.'};

  const facts = ENDINGS[event.status]
    ? [ENDINGS[event.status]]
    : [
        `When: ${describeSpan(event)}`,
        `Where: ${describeLocation(visibleLocation(event))}`,
      ];
  return {
    footer: [
      ...facts,
      `Open the event: ${settings.publicUrl}${eventPath(event)}`,
    ].join('\n'),
    attachments: [
      {...CALENDAR_FILE, content: writeCalendar(settings, event, {userId})},
    ],
  };
}
