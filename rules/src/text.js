// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** Reduces text to what a search compares: no case, accents or punctuation. */
export function foldText(value) {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`ʻʼ]/g, '')
    .replace(/[ßæœøđðþłı]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[\s!-/:-@[-`{-~\u2000-\u206f\u3000-\u3002]+/g, ' ')
    .trim();
}

/** `countOf(2, 'seat')` is "2 seats". */
export const countOf = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
