import {gamesThatFit} from '@tablemoot/rules/collection';
import {drawOne} from '@tablemoot/rules/draw';
import {countOf} from '@tablemoot/rules/text';
import {useRef} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceField from '../../components/ChoiceField';
import GameCover from '../../components/GameCover';
import {DieIcon} from '../../components/Glyphs';
import IconDisc from '../../components/IconDisc';
import PoweredByBgg from '../../components/PoweredByBgg';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {
  gameDrawn,
  gameFiltersChanged,
  selectRandomGame,
} from '../../store/randomGame';
import {toolUsed} from '../../store/toolUse';
import {colors, spacing} from '../../theme';
import {summarizeGame} from '../../utils/games';

const PICTURE_SIZE = 80;
const ANY = {value: null, label: 'Any'};
const PLAYER_COUNTS = [
  ANY,
  ...Array.from({length: 10}, (_, i) => ({value: i + 1, label: `${i + 1}`})),
];
const TIME_LIMITS = [
  ANY,
  ...[30, 45, 60, 90, 120, 180].map(value => ({value, label: `${value} min`})),
];

function Outcome({drawn, fitCount}) {
  const [title, detail] = drawn
    ? [drawn.name, summarizeGame(drawn)]
    : fitCount > 0
      ? [
          countOf(fitCount, 'game fits', 'games fit'),
          'Set the players and time, then pick.',
        ]
      : ['No game fits', 'Allow more time, or change the players.'];
  return (
    <Card style={styles.outcome}>
      {drawn ? (
        <GameCover game={drawn} size={PICTURE_SIZE} />
      ) : (
        <IconDisc icon={DieIcon} size={PICTURE_SIZE} />
      )}
      <Text
        role="heading"
        variant="title"
        tone={drawn ? 'accent' : 'text'}
        align="center">
        {title}
      </Text>
      <Text variant="small" tone="quiet" align="center">
        {detail}
      </Text>
    </Card>
  );
}

export default function GameDraw({games, ...screen}) {
  const dispatch = useDispatch();
  const {haptics, randomUint32} = useServices();
  const {drawnId, ...filters} = useSelector(selectRandomGame);
  const body = useRef(null);
  const fitting = gamesThatFit(games, filters);
  const drawn = fitting.find(game => game.id === drawnId);
  // Drawing the same game again would look like a tap that did nothing.
  const candidates = fitting.filter(game => game !== drawn);

  function draw() {
    const game = drawOne(candidates, randomUint32);
    dispatch(gameDrawn(game.id));
    dispatch(toolUsed());
    haptics.success();
    AccessibilityInfo.announceForAccessibility(game.name);
    body.current.scrollTo({y: 0});
  }

  const invitation = drawn ? 'Pick another' : 'Pick a game';
  const obstacle = drawn ? 'No other game fits' : 'No game fits';
  return (
    <Screen
      footer={
        <Button
          title={candidates.length > 0 ? invitation : obstacle}
          disabled={candidates.length === 0}
          onPress={draw}
        />
      }
      {...screen}>
      <ScrollBody ref={body}>
        <Outcome drawn={drawn} fitCount={fitting.length} />
        <ChoiceField
          label="Players"
          options={PLAYER_COUNTS}
          value={filters.players}
          onChange={players => dispatch(gameFiltersChanged({players}))}
        />
        <ChoiceField
          label="Time, at most"
          options={TIME_LIMITS}
          value={filters.minutes}
          onChange={minutes => dispatch(gameFiltersChanged({minutes}))}
        />
        <PoweredByBgg />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  outcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colors.ink,
  },
});
