// A day is the number 20150314, so a later day is a larger number.
const YEAR = 10000;
const MAX_AGE = 120;

const dayOf = date =>
  date.getFullYear() * YEAR + (date.getMonth() + 1) * 100 + date.getDate();

/** Puts a birthday's dashes in as it is typed, since a number pad has none. */
export function formatAgeEntry(typed) {
  const digits = typed.replace(/\D/g, '');
  return [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8)]
    .filter(Boolean)
    .join('-');
}

/**
 * The `earliest` and `latest` day on which someone can have been born, from
 * an age ("9") or a birthday ("2015-03-14"). Null if it is neither.
 */
export function birthRange(entry, now) {
  const today = dayOf(now);
  if (/^\d{1,3}$/.test(entry)) {
    const age = Number(entry);
    const latest = today - age * YEAR;
    return age <= MAX_AGE ? {earliest: latest - YEAR + 1, latest} : null;
  }
  if (!/^\d{4}-\d\d-\d\d$/.test(entry)) return null;
  const [year, month, date] = entry.split('-').map(Number);
  const day = dayOf(new Date(year, month - 1, date, 12));
  const isReal = String(day) === entry.replace(/-/g, '');
  const isInALifetime = day <= today && day > today - (MAX_AGE + 1) * YEAR;
  return isReal && isInALifetime ? {earliest: day, latest: day} : null;
}

/** Those whom nobody is known to be younger than. More than one is a tie. */
export function youngestOf(people, rangeOf) {
  const bar = Math.max(...people.map(person => rangeOf(person).earliest));
  return people.filter(person => rangeOf(person).latest >= bar);
}

export function oldestOf(people, rangeOf) {
  return youngestOf(people, person => {
    const {earliest, latest} = rangeOf(person);
    return {earliest: -latest, latest: -earliest};
  });
}
