import {format} from 'date-fns/format';
import {formatDay, toDateText} from '../../utils/wallClock';

function nameDay(day, now) {
  const yesterday = new Date(now);
  yesterday.setDate(now.getDate() - 1);
  if (day === toDateText(now)) return 'Today';
  return day === toDateText(yesterday) ? 'Yesterday' : formatDay(day);
}

/** The list's rows: messages under their days on this phone, then my unsent ones. */
export function toTimeline({messages, unsent, userId, now = new Date()}) {
  const rows = [];
  let currentDay;
  function openDay(date) {
    const day = toDateText(date);
    if (day !== currentDay)
      rows.push({type: 'day', key: day, text: nameDay(day, now)});
    currentDay = day;
  }

  for (const message of messages) {
    const sentAt = new Date(message.createdAt);
    const isMine = message.sender.id === userId;
    openDay(sentAt);
    rows.push({
      type: isMine ? 'mine' : 'theirs',
      // The key that it had while unsent, so that its row stays put.
      key: (isMine && message.clientId) || message.id,
      message,
      time: format(sentAt, 'HH:mm'),
      startsRun: rows.at(-1).message?.sender.id !== message.sender.id,
    });
  }
  if (unsent.length > 0 && !(currentDay >= toDateText(now))) openDay(now);
  return rows.concat(
    unsent.map(entry => ({type: 'unsent', key: entry.clientId, entry})),
  );
}
