import {UUID} from '@tablemoot/rules/fields';
import {raw} from './database.js';
import {invalid} from './errors.js';

export const PAGE_SIZE = 20;
/** The LIMIT for `toPage`. A literal, so that the planner knows how few rows it needs. */
export const ROWS_A_PAGE = raw(String(PAGE_SIZE + 1));

const isText = value => typeof value === 'string' && !value.includes('\0');

const CURSOR_PARTS = {
  id: value => isText(value) && UUID.test(value),
  instant: value =>
    /^2\d{3}-/.test(value) && new Date(value).toJSON() === value,
  integer: Number.isSafeInteger,
  text: isText,
};

export const toCursor = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
}

/** The values of a cursor, given their kinds; null on the first page. */
export function readCursor({cursor}, kinds) {
  if (!cursor) return null;
  const values = decode(cursor);
  if (
    Array.isArray(values) &&
    kinds.every((kind, i) => CURSOR_PARTS[kind](values[i]))
  )
    return values;
  throw invalid({cursor: 'That cursor did not come from this list.'});
}

/** Makes a list reply from up to `size + 1` rows; the extra one means "more". */
export function toPage(
  rows,
  {cursorOf, present = row => row, size = PAGE_SIZE},
) {
  const nextCursor =
    rows.length > size ? toCursor(cursorOf(rows[size - 1])) : null;
  return {items: rows.slice(0, size).map(row => present(row)), nextCursor};
}

export const singlePage = items => ({items, nextCursor: null});
