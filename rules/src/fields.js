import {boolean, mixed, number, setLocale} from 'yup';

setLocale({mixed: {notNull: ({path}) => `${path} needs a value.`}});

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|[\ud800-\udfff]/u;
export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const isString = value => typeof value === 'string';
const isAbsent = value => value === undefined || value === null;
const countCharacters = value => Array.from(value).length;
const withCommas = count => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

// Unlike yup's string(), this refuses a number or a list in place of text.
function tidiedString(label, tidy) {
  return mixed(isString)
    .transform(value => (isString(value) ? tidy(value) || null : value))
    .typeError(`${label} must be text.`)
    .required(`${label} is required.`);
}

function rule(schema, message, holds) {
  return schema.test({message, test: value => isAbsent(value) || holds(value)});
}

/** Every field is required until wrapped in this. Blank text becomes null. */
export const optional = schema => schema.notRequired();

// Joiners and direction marks matter beside letters and emoji, but alone they show nothing.
const LOOKS_BLANK =
  /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

function tidyText(typed, multiline) {
  if (LOOKS_BLANK.test(typed)) return '';
  const value = typed.normalize('NFC').trim();
  return multiline ? value.replace(/\r\n?/g, '\n') : value.replace(/\s+/g, ' ');
}

export function text(label, {min = 1, max, multiline = false}) {
  const tidy = value => tidyText(value, multiline);
  const lengthMessage =
    min > 1
      ? `${label} must be ${min} to ${max} characters.`
      : `${label} can be at most ${withCommas(max)} characters.`;
  const storable = rule(
    tidiedString(label, tidy),
    `${label} holds a character that cannot be saved.`,
    value => !UNSTORABLE.test(value),
  );
  return rule(storable, lengthMessage, value => {
    const length = countCharacters(value);
    return length >= min && length <= max;
  });
}

/** Text with a fixed shape, such as a code or a date. */
export function patterned(label, {matches, message, tidy = v => v.trim()}) {
  return rule(tidiedString(label, tidy), message, matches);
}

const trimAndLower = value => value.trim().toLowerCase();

export const choice = (label, values) =>
  patterned(label, {
    tidy: trimAndLower,
    matches: value => values.includes(value),
    message: `${label} must be one of: ${values.join(', ')}.`,
  });

export const id = label =>
  patterned(label, {
    tidy: trimAndLower,
    matches: value => UUID.test(value),
    message: `${label} is not a valid id.`,
  });

export function decimal(label, {min, max}) {
  const message = `${label} must be from ${min} to ${withCommas(max)}.`;
  return number()
    .transform((value, sent) => (Array.isArray(sent) ? NaN : value))
    .typeError(`${label} must be a number.`)
    .min(min, message)
    .max(max, message)
    .required(`${label} is required.`);
}

export const integer = (label, range) =>
  decimal(label, range).integer(`${label} must be a whole number.`);

export const flag = label =>
  boolean()
    .typeError(`${label} must be true or false.`)
    .required(`${label} must be true or false.`);

export const latitude = () => decimal('Latitude', {min: -90, max: 90});
export const longitude = () => decimal('Longitude', {min: -180, max: 180});

function isOnTheCalendar(wallClock) {
  const parsed = new Date(`${wallClock}:00Z`);
  return !isNaN(parsed) && parsed.toISOString().startsWith(wallClock);
}

export const localDate = label =>
  patterned(label, {
    matches: value =>
      /^2\d{3}-\d\d-\d\d$/.test(value) && isOnTheCalendar(`${value}T00:00`),
    message: `${label} must be a real date, written like 2027-03-10.`,
  });

export const clockTime = label =>
  patterned(label, {
    matches: value => /^([01]\d|2[0-3]):[0-5]\d$/.test(value),
    message: `${label} must be a time, written like 19:00.`,
  });

/** A wall-clock time with no zone. */
export const localDateTime = label =>
  patterned(label, {
    tidy: value =>
      value
        .trim()
        .replace(/[ t]/, 'T')
        .replace(/(T\d\d:\d\d):00(\.0+)?$/, '$1'),
    matches: value =>
      /^2\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(value) && isOnTheCalendar(value),
    message: `${label} must be a real date and time at the venue, written like 2027-03-10T19:00.`,
  });
