import {countOf} from '@tablemoot/rules/text';
import {FORMER_PLAYER} from '../../utils/wording';

export const nameOfParty = ({user, name}) =>
  user?.displayName ?? name ?? FORMER_PLAYER;

export const nameOfTable = ({index, game}) =>
  game ? `Table ${index + 1}: ${game.name}` : `Table ${index + 1}`;

/** One name for each seat that the parties take. */
export const namesOfPlayers = parties =>
  parties.flatMap(party => [
    nameOfParty(party),
    ...Array.from(
      {length: party.guests},
      (_, index) => `${nameOfParty(party)} +${index + 1}`,
    ),
  ]);

export const describeGuests = guests =>
  guests > 0 ? `With ${countOf(guests, 'guest')}` : null;

export const ENDINGS = {cancelled: 'Cancelled', completed: 'Finished'};
