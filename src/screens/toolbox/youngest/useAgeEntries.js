import {birthRange, formatAgeEntry} from '@tablemoot/rules/ages';
import {nameKey} from '@tablemoot/rules/lineup';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  agesForgotten,
  agesRemembered,
  selectAges,
} from '../../../store/toolbox/ages';
import {nameOf} from '../wording';

const keyOf = player => nameKey(nameOf(player));

/** What was typed for each player. It leaves this screen only if they want it remembered. */
export function useAgeEntries() {
  const dispatch = useDispatch();
  const {remembers, entries} = useSelector(selectAges);
  const [texts, setTexts] = useState(() => new Map(entries));
  const textOf = player => texts.get(keyOf(player)) ?? '';

  return {
    remembers,
    textOf,
    rangeOf: player => birthRange(textOf(player), new Date()),
    type(player, typed) {
      const next = new Map(texts).set(keyOf(player), formatAgeEntry(typed));
      setTexts(next);
      if (remembers) dispatch(agesRemembered([...next]));
    },
    setRemembers: wanted =>
      dispatch(wanted ? agesRemembered([...texts]) : agesForgotten()),
  };
}
