import {foldText} from '@tablemoot/rules/text';

const SHORT_FORMS = {
  saint: 'st',
  sankt: 'st',
  sainte: 'ste',
  fort: 'ft',
  mount: 'mt',
};
const LONG_FORMS = new RegExp(
  `\\b(${Object.keys(SHORT_FORMS).join('|')})(?= )`,
  'g',
);

/** "saint louis" and "st louis" are one name. Takes folded text. */
export const abbreviate = folded =>
  folded.replace(LONG_FORMS, word => SHORT_FORMS[word]);

/** The keys that a name is found under. The long form serves half-typed words. */
export function keysOf(name) {
  const folded = foldText(name);
  return folded ? [folded, abbreviate(folded)] : [];
}
