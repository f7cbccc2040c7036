import {countOf} from '@tablemoot/rules/text';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {tones} from '../../theme';
import {formatDay, toDateText} from '../../utils/wallClock';

/** What the check found, and how far it went. */
export default function DeckReport({deck}) {
  const {problemCount} = deck;
  const notes = [
    !deck.isMine && `Built by ${deck.owner.displayName}.`,
    `Checked: ${deck.checked.join(', ')}.`,
    `Not checked: ${deck.notChecked.join(', ')}.`,
    `Card data from Scryfall, as of ${formatDay(toDateText(new Date(deck.legalitiesAsOf)))}.`,
  ];
  return (
    <Card
      title={deck.format}
      aside={
        problemCount > 0 ? (
          <Tag tone={tones.error} text={countOf(problemCount, 'problem')} />
        ) : (
          <Tag tone={tones.success} text="No problems found" />
        )
      }>
      {deck.sizeProblems.map(problem => (
        <Text key={problem} variant="label" tone="error">
          {problem}
        </Text>
      ))}
      <Column gap="xs">
        {notes.filter(Boolean).map(note => (
          <Text key={note} variant="small" tone="quiet">
            {note}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
