import {foldText} from '@tablemoot/rules/text';

const EVERYDAY_NAMES = {
  US: ['usa', 'u s', 'u s a', 'america', 'united states of america'],
  GB: ['uk', 'u k', 'britain', 'great britain'],
  NL: ['holland', 'the netherlands'],
  CZ: ['czech republic'],
  KR: ['korea'],
  AE: ['uae'],
  TR: ['turkey'],
};

const namesByCountry = new Map();

function listNames(countryCode) {
  const {language} = new Intl.Locale('und', {region: countryCode}).maximize();
  const official = ['en', language].map(locale =>
    new Intl.DisplayNames(locale, {type: 'region'}).of(countryCode),
  );
  return [countryCode, ...official, ...(EVERYDAY_NAMES[countryCode] ?? [])].map(
    foldText,
  );
}

/** A country's folded names: its code, in English and in its own language. */
export function countryNames(countryCode) {
  if (!namesByCountry.has(countryCode))
    namesByCountry.set(countryCode, listNames(countryCode));
  return namesByCountry.get(countryCode);
}
