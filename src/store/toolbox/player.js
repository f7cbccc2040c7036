import {MAX_PLAYERS, MIN_PLAYERS} from '@tablemoot/rules/lineup';
import {array, number, object, string} from 'yup';

export const wholeNumber = (min, max = Number.MAX_SAFE_INTEGER) =>
  number().integer().min(min).max(max).required();

/** Players as every record holds them. An empty name is a numbered seat. */
export const lineupSchema = extraFields =>
  array(
    object({
      id: string().required(),
      name: string().defined(),
      color: wholeNumber(0, MAX_PLAYERS - 1),
      ...extraFields,
    }),
  )
    .min(MIN_PLAYERS)
    .max(MAX_PLAYERS)
    .defined();

export const identityOf = ({id, name, color}) => ({id, name, color});

export const findPlayer = (players, id) =>
  players.find(player => player.id === id);

/** The finger chooser's players are tokens: they are on no roster. */
export const tokenId = color => `token${color}`;
export const isToken = player => player.id === tokenId(player.color);
