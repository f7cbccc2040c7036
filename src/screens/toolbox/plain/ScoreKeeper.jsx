import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Row from '../../../components/Row';
import ScrollBody from '../../../components/ScrollBody';
import Text from '../../../components/Text';
import {useConfirm} from '../../../context/ConfirmContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {findPlayer} from '../../../store/toolbox/player';
import {
  hasScored,
  hasScores,
  MAX_ROUNDS,
  scoreEntered,
  scoreRoundAdded,
  scorersChanged,
  scoresReset,
  selectScores,
  totalOf,
} from '../../../store/toolbox/scoreKeeper';
import {listNames} from '../wording';
import GameScreen from './GameScreen';
import RosterChange from './RosterChange';
import RosterLink from './RosterLink';
import ScoreRow from './ScoreRow';
import {useGamePlayers} from './useGamePlayers';
import {useSitting} from './useSitting';

export default function ScoreKeeper() {
  const game = useSelector(selectScores);
  const players = useGamePlayers(game);
  const confirm = useConfirm();
  const dispatch = useDispatch();
  const play = useSitting();
  const {rounds} = game;
  const lastRound = rounds.length - 1;
  const [chosenRound, setRound] = useState(lastRound);
  const round = Math.min(chosenRound, lastRound);
  const totals = players.map(player => totalOf(rounds, player));
  const heading = `Round ${round + 1} of ${rounds.length}`;
  useAnnouncement(heading);

  function nextRound() {
    if (round === lastRound) dispatch(scoreRoundAdded());
    setRound(round + 1);
  }

  const mayClear = message =>
    confirm({
      title: 'Clear scores?',
      message,
      confirmLabel: 'Clear scores',
      destructive: true,
    });

  async function reset() {
    if (await mayClear('Every round is cleared. Your saved players stay.'))
      dispatch(scoresReset());
  }

  async function adopt(next) {
    const dropped = players.filter(
      player => hasScored(rounds, player) && !findPlayer(next, player.id),
    );
    const warning = `The scores of ${listNames(dropped)} will be cleared.`;
    if (dropped.length === 0 || (await mayClear(warning)))
      dispatch(scorersChanged(next));
  }

  return (
    <GameScreen
      title="Score keeper"
      canReset={Boolean(game.players) || lastRound > 0}
      onReset={reset}
      previous={{disabled: round === 0, onPress: () => setRound(round - 1)}}
      next={{
        title: 'Next round',
        disabled: round === MAX_ROUNDS - 1,
        onPress: nextRound,
      }}>
      <ScrollBody gap="sm">
        <RosterChange players={players} onAdopt={adopt} />
        <Row spread>
          <Text variant="label" tone="quiet">
            Totals
          </Text>
          <Text variant="heading">{heading}</Text>
        </Row>
        {players.map((player, index) => (
          <ScoreRow
            key={`${round} ${player.id}`}
            player={player}
            points={rounds[round][player.id] ?? null}
            total={totals[index]}
            isLeading={hasScores(game) && totals[index] === Math.max(...totals)}
            onChange={points =>
              play(scoreEntered({players, round, id: player.id, points}))
            }
          />
        ))}
        <RosterLink players={players} />
      </ScrollBody>
    </GameScreen>
  );
}
