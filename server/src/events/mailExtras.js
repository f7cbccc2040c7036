/** What a mailed notice about an event carries beneath its text. */
export function eventMailExtras({settings}, eventId) {
  return {footer: `Open the event: ${settings.publicUrl}/e/${eventId}`};
}
