import {DIFFICULTIES} from '@tablemoot/rules/events';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import ChoiceField, {optionsOf} from '../../components/ChoiceField';
import DateField from '../../components/DateField';
import {GAME_SYSTEM_OPTIONS} from '../../components/EventChoices';
import Sheet from '../../components/Sheet';
import {filtersChanged, radiusChosen} from '../../store/discover';
import {DATE_PRESETS, isChosenDay} from '../../utils/datePresets';
import {today} from '../../utils/wallClock';
import RadiusSlider from './RadiusSlider';

const SYSTEM_OPTIONS = [
  {value: null, label: 'Any game'},
  ...GAME_SYSTEM_OPTIONS,
];
const DATE_OPTIONS = [
  {value: null, label: 'Any day'},
  ...optionsOf(DATE_PRESETS),
];
const DIFFICULTY_OPTIONS = [
  {value: null, label: 'Any level'},
  ...Object.entries(DIFFICULTIES).map(([value, {label, meaning}]) => ({
    value,
    label: `${label}: ${meaning}`,
  })),
];

/** One sheet for each filter pill. `open` names the one that shows. */
export default function FilterSheets({open, onClose, radiusKm, filters}) {
  const dispatch = useDispatch();
  const sheet = name => ({visible: open === name, onClose});
  const field = name => ({
    value: filters[name],
    onChange(value) {
      dispatch(filtersChanged({[name]: value}));
      onClose();
    },
  });

  return (
    <>
      <Sheet ownGestures title="How far will you go?" {...sheet('radiusKm')}>
        <RadiusSlider
          value={radiusKm}
          onChange={km => dispatch(radiusChosen(km))}
        />
        <Button title="Done" onPress={onClose} />
      </Sheet>
      <Sheet title="What do you play?" {...sheet('gameSystem')}>
        <ChoiceField options={SYSTEM_OPTIONS} {...field('gameSystem')} />
      </Sheet>
      <Sheet title="When are you free?" {...sheet('when')}>
        <ChoiceField options={DATE_OPTIONS} {...field('when')} />
        <DateField
          {...field('when')}
          label="Or one day"
          min={today()}
          value={isChosenDay(filters.when) ? filters.when : null}
        />
      </Sheet>
      <Sheet title="Which level?" {...sheet('difficulty')}>
        <ChoiceField options={DIFFICULTY_OPTIONS} {...field('difficulty')} />
      </Sheet>
    </>
  );
}
