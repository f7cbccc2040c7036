import {MAX_PLAYERS, MIN_PLAYERS} from '@tablemoot/rules/lineup';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SegmentedTabs from '../../../components/SegmentedTabs';
import {MAX_COUNT} from '../../../store/toolbox/pickerSettings';
import CountStepper from '../CountStepper';
import {usePickerSettings} from '../picker/usePickerSettings';

const KINDS = [
  {value: 'one', label: 'One'},
  {value: 'several', label: 'Several'},
  {value: 'order', label: 'Order'},
  {value: 'teams', label: 'Teams'},
];
const COUNTS = {
  several: {noun: 'winners', setting: 'winnerCount'},
  teams: {noun: 'teams', setting: 'teamCount'},
};

function TokenControls({round}) {
  const {length} = round.seats;
  return (
    <Row>
      <IconButton
        icon={MinusIcon}
        label="Remove the last token"
        disabled={length === 0}
        onPress={round.removeToken}
      />
      <Button
        fill
        variant="accent"
        title={length < MIN_PLAYERS ? 'Draw' : `Draw from ${length}`}
        disabled={length < MIN_PLAYERS}
        onPress={round.drawTokens}
      />
      <IconButton
        icon={PlusIcon}
        label={`Add token ${length + 1}`}
        disabled={length === MAX_PLAYERS}
        onPress={round.addToken}
      />
    </Row>
  );
}

/** The choices before a draw. */
export default function Dock({round}) {
  const {fingerKind, control} = usePickerSettings();
  const count = COUNTS[fingerKind];
  return (
    <>
      {count && (
        <CountStepper
          noun={count.noun}
          min={2}
          max={MAX_COUNT}
          {...control(count.setting)}
        />
      )}
      <SegmentedTabs options={KINDS} {...control('fingerKind')} />
      {round.isTapIn && <TokenControls round={round} />}
      {round.wasCancelled && (
        <Button
          variant="accent"
          title="Tap in instead"
          onPress={() => round.setTapIn(true)}
        />
      )}
    </>
  );
}
