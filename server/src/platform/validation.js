import {UUID} from '@tablemoot/rules/fields';
import {ValidationError} from 'yup';
import {invalid, notFound} from './errors.js';

const DEEPEST_NESTING = 6;

// yup throws on a key such as toString, and overflows the stack on deep nesting.
const isPlainData = (value, depth = 0) =>
  value === null ||
  typeof value !== 'object' ||
  (depth < DEEPEST_NESTING &&
    Object.keys(value).every(
      key => !(key in Object.prototype) && isPlainData(value[key], depth + 1),
    ));

/** Returns the input as the schema tidies it, or refuses it field by field. */
export function parse(schema, input = {}) {
  if (input === null || typeof input !== 'object' || Array.isArray(input)) {
    throw invalid({body: 'Send a JSON object.'});
  }
  if (!isPlainData(input)) {
    throw invalid({
      body: 'The request nests too deeply or uses a reserved field name.',
    });
  }
  try {
    return schema.validateSync(input, {abortEarly: false, stripUnknown: true});
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const {path, message} of error.inner)
      fields[path || 'body'] ??= message;
    throw invalid(fields);
  }
}

const isGameId = value => /^[1-9]\d{0,8}$/.test(value);

/** `:gameId` is a number; `:id` and every other `:…Id` is a UUID. */
export function checkPathParameters(params) {
  for (const name in params) {
    const value = params[name];
    const isPossible =
      name === 'gameId'
        ? isGameId(value)
        : /^id$|Id$/.test(name)
          ? UUID.test(value)
          : !value.includes('\0');
    if (!isPossible) throw notFound('record');
  }
}
