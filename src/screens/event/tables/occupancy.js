import {seatsOf} from '@tablemoot/rules/events';

export const USUAL_TABLE_SIZE = 4;

/** A null `tableId` gives the going parties that have no table. */
export const partiesAt = (event, tableId) =>
  event.attendees.filter(party => party.tableId === tableId);

export const canJoinTable = (event, table, party) =>
  party?.status === 'going' &&
  party.tableId !== table.id &&
  seatsOf(party, ...partiesAt(event, table.id)) <= table.seatLimit;
