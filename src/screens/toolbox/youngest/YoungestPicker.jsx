import {oldestOf, youngestOf} from '@tablemoot/rules/ages';
import {drawOne} from '@tablemoot/rules/draw';
import {startingFrom} from '@tablemoot/rules/lineup';
import {nextPrompt} from '@tablemoot/rules/prompts';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import SegmentedTabs from '../../../components/SegmentedTabs';
import {useServices} from '../../../context/ServicesContext';
import {
  promptTurned,
  selectPromptDeck,
} from '../../../store/toolbox/promptDeck';
import {selectPlaying, selectStarters} from '../../../store/toolbox/roster';
import PickerScreen from '../picker/PickerScreen';
import {usePicker} from '../picker/usePicker';
import {usePickerSettings} from '../picker/usePickerSettings';
import {listNames} from '../wording';
import AgeForm from './AgeForm';
import PromptTable from './PromptTable';
import {useAgeEntries} from './useAgeEntries';
import WinnerPanel from './WinnerPanel';

const METHODS = [
  {value: 'youngest', label: 'Youngest'},
  {value: 'oldest', label: 'Oldest'},
  {value: 'prompt', label: 'Prompts'},
];
const LEADERS_BY = {youngest: youngestOf, oldest: oldestOf};

export default function YoungestPicker() {
  const {haptics, randomUint32} = useServices();
  const dispatch = useDispatch();
  const playing = useSelector(selectPlaying);
  const starters = useSelector(selectStarters);
  const deck = useSelector(selectPromptDeck);
  const picker = usePicker('youngest', playing);
  const {ageMethod: method, control} = usePickerSettings(picker.clear);
  const ages = useAgeEntries();
  const [showsErrors, setShowsErrors] = useState(false);

  const entrants = starters.filter(ages.textOf);
  const problem =
    entrants.length === 0
      ? 'Type at least one age first.'
      : !entrants.every(ages.rangeOf) && 'One of the ages needs another look.';

  async function crown(winner, note) {
    const players = startingFrom(playing, winner);
    if (await picker.save({method, kind: 'one', players, note}))
      picker.reveal();
  }

  function compareAges() {
    setShowsErrors(Boolean(problem));
    if (problem) return;
    Keyboard.dismiss();
    const leaders = LEADERS_BY[method](entrants, ages.rangeOf);
    const field =
      starters.length < playing.length ? 'yet to start' : 'at the table';
    crown(
      drawOne(leaders, randomUint32),
      leaders.length > 1
        ? `${listNames(leaders)} tied for ${method}, so it was drawn at random.`
        : `The ${method} ${field}.`,
    );
  }

  function turnCard() {
    dispatch(promptTurned(nextPrompt(deck.turned, randomUint32)));
    haptics.tap();
  }

  const isPrompt = method === 'prompt';
  const question = isPrompt ? (
    <PromptTable deck={deck} players={starters} onChoose={crown} />
  ) : (
    <AgeForm players={starters} ages={ages} showsErrors={showsErrors} />
  );

  return (
    <PickerScreen
      title={METHODS.find(({value}) => value === method).label}
      picker={picker}
      controls={<SegmentedTabs options={METHODS} {...control('ageMethod')} />}
      problem={!isPrompt && showsErrors && problem}
      action={
        isPrompt
          ? {title: 'Turn a card', onPress: turnCard}
          : {title: `Find the ${method}`, onPress: compareAges}
      }
      onAgain={() => {
        picker.clear();
        if (isPrompt) turnCard();
      }}>
      {picker.result ? (
        <WinnerPanel result={picker.result} drawnAt={picker.drawnAt} />
      ) : (
        question
      )}
    </PickerScreen>
  );
}
