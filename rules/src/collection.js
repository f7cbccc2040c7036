import {object} from 'yup';
import {optional, patterned, text} from './fields.js';

export const MAX_COLLECTION_SIZE = 10_000;

// One box reads as UPC-A on Android and as EAN-13 on iOS. Leading zeros change
// neither the product nor its check digit, so every code is kept at 13 digits.
function toThirteenDigits(printed) {
  const digits = printed.normalize('NFKC').replace(/[\s-]/g, '');
  return /^(\d{8}|\d{12}|0\d{13})$/.test(digits)
    ? digits.padStart(13, '0').slice(-13)
    : digits;
}

const weightedSum = code =>
  Array.from(code).reduce((sum, digit, i) => sum + digit * (i % 2 ? 3 : 1), 0);

const isBarcode = code => /^\d{13}$/.test(code) && weightedSum(code) % 10 === 0;

/** The 13 digits of a scanned or typed code, or null if it was misread. */
export function readBarcode(printed) {
  const code = toThirteenDigits(printed);
  return isBarcode(code) ? code : null;
}

const barcode = patterned('Barcode', {
  tidy: toThirteenDigits,
  matches: isBarcode,
  message:
    'That is not a full barcode. Check each digit, with the small ones at both ends.',
});

export const barcodeSchema = object({barcode});
export const collectionItemSchema = object({barcode: optional(barcode)});

export const importSchema = object({username: text('Username', {max: 50})});

/** A filter is null for "any". One that is set leaves out games that lack the figure. */
export function gamesThatFit(games, {players, minutes}) {
  const seatsThem = ({minPlayers, maxPlayers}) =>
    Boolean(minPlayers || maxPlayers) &&
    players >= (minPlayers ?? 1) &&
    players <= (maxPlayers ?? Infinity);
  const endsInTime = ({playTime}) => playTime > 0 && playTime <= minutes;
  return games.filter(
    game => (!players || seatsThem(game)) && (!minutes || endsInTime(game)),
  );
}
