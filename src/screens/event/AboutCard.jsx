import {STRUCTURES} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import {useState} from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';

const FOLDED_LINES = 6;
const LONG_TEXT = 400;

function Passage({label, text}) {
  const [isOpened, setOpened] = useState(false);
  if (!text) return null;
  const isFolded =
    !isOpened &&
    (text.length > LONG_TEXT || text.split('\n').length > FOLDED_LINES);
  return (
    <Column gap="xs">
      {label && (
        <Text variant="label" tone="quiet">
          {label}
        </Text>
      )}
      <Text
        selectable={!isFolded}
        numberOfLines={isFolded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {isFolded && (
        <Button
          variant="quiet"
          title="Read more"
          onPress={() => setOpened(true)}
        />
      )}
    </Column>
  );
}

export default function AboutCard({
  event: {notes, rulesText, structure, rounds, points},
}) {
  const setup = [
    structure !== 'casual' && STRUCTURES[structure].label,
    rounds && countOf(rounds, 'round'),
    points !== null && countOf(points, 'point'),
  ].filter(Boolean);
  if (!notes && !rulesText && setup.length === 0) return null;

  return (
    <Card title="About">
      {setup.length > 0 && (
        <Row wrap>
          {setup.map(text => (
            <Tag key={text} text={text} />
          ))}
        </Row>
      )}
      <Passage text={notes} />
      <Passage label="Rules" text={rulesText} />
    </Card>
  );
}
