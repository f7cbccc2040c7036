import {DATE_VOTES} from '@tablemoot/rules/planning';
import {countOf} from '@tablemoot/rules/text';
import {StyleSheet} from 'react-native';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Chip from '../../components/Chip';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {removeDate, voteOnDate} from '../../services/planning';
import {tones} from '../../theme';
import {joinFacts} from '../../utils/wording';
import {canEdit, isOpen} from './standing';
import {useDateName} from './useDateName';
import {usePlanAction} from './usePlanAction';

function describeVotes({votes, score}) {
  const given = Object.keys(DATE_VOTES)
    .filter(answer => votes[answer] > 0)
    .map(answer => `${votes[answer]} ${answer}`);
  return given.length > 0
    ? joinFacts(countOf(score, 'point'), given.join(', '))
    : 'No votes';
}

function nameYesVoters({votes, yesVoters}) {
  const names = yesVoters.map(voter => voter.displayName).join(', ');
  const unnamed = votes.yes - yesVoters.length;
  return unnamed > 0 ? `${names} and ${unnamed} more` : names;
}

function VoteChips({plan, date, name}) {
  const vote = usePlanAction(plan, voteOnDate);
  const mine = vote.isPending ? vote.input.value : date.myVote;
  return (
    <Row role="radiogroup" aria-label={`Your answer for ${name}`}>
      {Object.entries(DATE_VOTES).map(([answer, {label}]) => (
        <Chip
          needsServer
          key={answer}
          role="radio"
          text={label}
          selected={answer === mine}
          onPress={() =>
            vote.run({dateId: date.id, value: answer === mine ? null : answer})
          }
          style={styles.answer}
        />
      ))}
    </Row>
  );
}

export default function DateOption({plan, date, rank}) {
  const name = useDateName()(date.localStart);
  const remove = usePlanAction(plan, removeDate);
  const isChosen = date.id === plan.finalDateOptionId;
  const isLeading = isOpen(plan) && rank === 1 && date.score > 0;
  const askToRemove = () =>
    remove.runAfter(
      {
        title: `Remove ${name}?`,
        message: 'Its votes go with it.',
        confirmLabel: 'Remove',
      },
      date.id,
    );

  return (
    <>
      <ListRow
        bare
        leading={
          <Tag
            text={`#${rank}`}
            tone={isChosen || isLeading ? tones.highlight : tones.neutral}
          />
        }
        title={name}
        subtitle={joinFacts(isChosen && 'Chosen', describeVotes(date))}
        trailing={
          canEdit(plan) && (
            <IconButton
              plain
              needsServer
              icon={TrashIcon}
              label={`Remove ${name}`}
              disabled={remove.isPending}
              onPress={askToRemove}
            />
          )
        }
      />
      {date.votes.yes > 0 && (
        <Text variant="small" tone="success">
          Can come: {nameYesVoters(date)}
        </Text>
      )}
      {isOpen(plan) &&
        (date.hasPassed ? (
          <Text variant="small" tone="warning">
            This date has passed.
          </Text>
        ) : (
          <VoteChips {...{plan, date, name}} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  answer: {flexGrow: 1},
});
