import {useNavigation} from '@react-navigation/native';
import {countOf} from '@tablemoot/rules/text';
import {StyleSheet} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import HashtagIcon from 'react-native-heroicons/outline/HashtagIcon';
import TrophyIcon from 'react-native-heroicons/outline/TrophyIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import {DieIcon} from '../../../components/Glyphs';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {namesOf, selectPlaying} from '../../../store/toolbox/roster';
import {selectRound} from '../../../store/toolbox/roundCounter';
import {hasScores, selectScores} from '../../../store/toolbox/scoreKeeper';
import {selectTurns} from '../../../store/toolbox/turnTracker';
import {spacing} from '../../../theme';
import HistoryButton from '../picker/HistoryButton';
import {useGamePlayers} from '../plain/useGamePlayers';
import {listNames, nameOf} from '../wording';
import PickerTiles, {FingerTile} from './PickerTiles';

const MOST_NAMES_LISTED = 4;

function useTools() {
  const playing = useSelector(selectPlaying);
  const round = useSelector(selectRound);
  const turns = useSelector(selectTurns);
  const scores = useSelector(selectScores);
  const toPlay = useGamePlayers(turns)[turns.seat];
  const listsNames =
    namesOf(playing).length > 0 && playing.length <= MOST_NAMES_LISTED;
  return [
    {
      route: 'ToolboxRoster',
      icon: UserGroupIcon,
      title: 'Players',
      status: listsNames
        ? listNames(playing)
        : `${playing.length} at the table`,
    },
    {
      route: 'TurnTracker',
      icon: ArrowPathIcon,
      title: 'Turn tracker',
      status: turns.players ? `${nameOf(toPlay)} to play` : 'Whose go is it?',
    },
    {
      route: 'ScoreKeeper',
      icon: TrophyIcon,
      title: 'Score keeper',
      status: hasScores(scores)
        ? `${countOf(scores.rounds.length, 'round')} so far`
        : 'Rounds and totals',
    },
    {
      route: 'RoundCounter',
      icon: HashtagIcon,
      title: 'Round counter',
      status: `Round ${round}`,
    },
    {
      route: 'RandomGame',
      icon: DieIcon,
      title: 'Random game',
      status: 'From your collection',
    },
  ];
}

/** The toolbox's front page, signed in or not. */
export default function ToolTiles() {
  const navigation = useNavigation();
  const open = route => navigation.navigate(route);
  return (
    <ScrollBody gap="sm" contentStyle={styles.body}>
      <Row spread>
        <Text role="heading" variant="heading">
          Who goes first?
        </Text>
        <HistoryButton />
      </Row>
      <FingerTile onPress={() => open('FingerChooser')} />
      <PickerTiles onOpen={open} />
      <Card style={styles.tools}>
        {useTools().map(({route, icon, title, status}) => (
          <ListRow
            key={route}
            bare
            label={title}
            accessibilityHint={status}
            leading={<IconDisc icon={icon} />}
            title={title}
            subtitle={status}
            onPress={() => open(route)}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {paddingTop: spacing.sm},
  tools: {gap: spacing.sm, marginTop: spacing.sm},
});
