// `mail` marks what must reach someone whose app is closed.
export const NOTICE_KINDS = {
  promotion: {label: 'A seat opens up for me', mail: true},
  event_changed: {label: 'An event changes', mail: true},
  event_cancelled: {label: 'An event is cancelled', mail: true},
  reminder: {label: 'Day-before reminders', mail: true},
  seat_update: {label: 'A host updates my seat'},
  registration: {label: 'Players join or leave my events'},
  message: {label: 'New messages'},
  planning: {label: 'Planning activity'},
  group: {label: 'Group requests and roles'},
  badge: {label: 'Badges I earn'},
};
