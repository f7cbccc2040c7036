import {foldText} from '@tablemoot/rules/text';
import {countryNames} from './countries.js';
import {abbreviate} from './spelling.js';

const LONGEST_NAME_WORDS = 6;
const LONGEST_ADDRESS_WORDS = 24;
const STREET_WORD =
  /^(street|st|road|rd|avenue|ave|av|lane|ln|drive|dr|boulevard|blvd|way|place|pl|court|ct|square|sq|terrace|close|crescent|highway|hwy|parkway|pkwy|broadway|[ns][ew])$/;

const LINKING_WORD = /^(of|the|de|du|des|del|della|di|da|la|le|van|von)$/;

const hasDigit = word => /\d/.test(word);

function splitWords(typed) {
  return typed
    .split(/[,;\n、，]/)
    .flatMap(part =>
      foldText(part)
        .split(' ')
        .filter(Boolean)
        .map((text, index) => ({text, startsPart: index === 0})),
    )
    .slice(-LONGEST_ADDRESS_WORDS);
}

// A town opens the text or follows a comma, a street or a number. This is why
// "Dave's house" is not read as a town called House.
function canStartTown(words, index) {
  if (words[index].startsPart) return true;
  const before = words[index - 1].text;
  if (hasDigit(before) || (index > 1 && STREET_WORD.test(before))) return true;
  // After a house number, two words are enough to make a street.
  return (
    hasDigit(words[0].text) &&
    index > 2 &&
    !LINKING_WORD.test(before) &&
    !STREET_WORD.test(words[index].text)
  );
}

/** Every run of words that could be the town, with the words after it. */
export function townReadings(typed) {
  const words = splitWords(typed);
  const texts = words.map(word => word.text);
  const readings = [];
  for (let start = 0; start < words.length; start++) {
    if (!canStartTown(words, start) || /^\d+$/.test(texts[start])) continue;
    const last = Math.min(words.length, start + LONGEST_NAME_WORDS);
    for (let end = start + 1; end <= last; end++) {
      readings.push({
        key: abbreviate(texts.slice(start, end).join(' ')),
        length: end - start,
        after: texts.slice(end),
      });
      if (words[end]?.startsPart) break;
    }
  }
  return readings;
}

function countAreaWords(words, areaNames) {
  if (words.length === 0) return 0;
  if (hasDigit(words[0])) return countAreaWords(words.slice(1), areaNames);
  const text = words.join(' ');
  const [whole] = areaNames
    .filter(name => `${text} `.startsWith(`${name} `))
    .sort((a, b) => b.length - a.length);
  if (whole) {
    const {length} = whole.split(' ');
    return length + countAreaWords(words.slice(length), areaNames);
  }
  // Still being typed: worth a little less than a finished name.
  return areaNames.some(name => name.startsWith(text))
    ? words.length - 0.25
    : -Infinity;
}

/**
 * How many typed words a place accounts for under a reading: its name, then its
 * region, country or a postcode. -Infinity when other words follow the name.
 */
export function wordsExplained(reading, place) {
  if (reading.after.length === 0) return reading.length;
  const code = foldText(place.regionCode ?? '');
  const areaNames = [
    foldText(place.region ?? ''),
    code,
    [...code].join(' '),
    ...countryNames(place.countryCode),
  ];
  return (
    reading.length + countAreaWords(reading.after, areaNames.filter(Boolean))
  );
}

/** A US ZIP code at the end of the text. A house number comes first. */
export const zipCodeIn = typed =>
  foldText(typed).match(
    /(?:^| )(\d{5})(?: \d{4})?(?: us| usa| united states)?$/,
  )?.[1];
