import {
  distinctNames,
  MAX_PLAYERS,
  MIN_PLAYERS,
  tidyName,
} from '@tablemoot/rules/lineup';
import {useState} from 'react';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import {
  eventPlayersLoaded,
  selectRoster,
  wouldDisplace,
} from '../../store/toolbox/roster';
import PickerTiles, {FingerTile} from './tiles/PickerTiles';

function problemWith(chosen, names) {
  if (names.length < MIN_PLAYERS)
    return 'A draw by name needs two players. The finger chooser works for whoever turns up.';
  if (chosen.length < MIN_PLAYERS || chosen.length > MAX_PLAYERS)
    return `Choose ${MIN_PLAYERS} to ${MAX_PLAYERS} players for this game.`;
  return null;
}

/** "Who goes first?" for an event's players, or one table's. */
export default function FirstPlayer({navigation, route}) {
  const dispatch = useDispatch();
  const roster = useSelector(selectRoster);
  const names = distinctNames(
    route.params.players.map(tidyName).filter(Boolean),
  );
  // Taking the first 20 of a crowd would leave the rest out unasked.
  const [chosen, setChosen] = useState(names.length > MAX_PLAYERS ? [] : names);
  const problem = problemWith(chosen, names);

  const toggle = toggled =>
    setChosen(
      names.filter(name => chosen.includes(name) !== (name === toggled)),
    );

  function openPicker(picker) {
    dispatch(eventPlayersLoaded(chosen));
    navigation.navigate(picker);
  }

  return (
    <Screen worksOffline title="Who goes first?">
      <ScrollBody gap="sm">
        <FingerTile onPress={() => navigation.navigate('FingerChooser')} />
        <PickerTiles disabled={Boolean(problem)} onOpen={openPicker} />
        {names.length < MIN_PLAYERS ? (
          <Banner text={problem} />
        ) : (
          <Card
            title={`${chosen.length} of ${names.length} playing`}
            aside={
              <Button
                variant="quiet"
                title="Clear"
                disabled={chosen.length === 0}
                onPress={() => setChosen([])}
              />
            }>
            <Text
              variant="small"
              tone={problem ? 'warning' : 'quiet'}
              aria-live="polite">
              {problem ??
                "Tap a name to put them in or out. Those who play stay in this phone's toolbox, even after you sign out."}
            </Text>
            <Row wrap>
              {names.map(name => (
                <Chip
                  key={name}
                  role="checkbox"
                  icon={chosen.includes(name) ? CheckIcon : PlusIcon}
                  text={name}
                  selected={chosen.includes(name)}
                  onPress={() => toggle(name)}
                />
              ))}
            </Row>
          </Card>
        )}
        {!problem && wouldDisplace(roster, chosen) && (
          <Banner text="Your saved players will be set aside. Bring them back any time from Players in the toolbox." />
        )}
      </ScrollBody>
    </Screen>
  );
}
