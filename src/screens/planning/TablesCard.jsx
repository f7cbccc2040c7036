import {TABLE_COUNT} from '@tablemoot/rules/planning';
import {countOf} from '@tablemoot/rules/text';
import {useState} from 'react';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import OptionRow from '../../components/OptionRow';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import {assignTable, updatePlan} from '../../services/planning';
import {canEdit} from './standing';
import {usePlanAction} from './usePlanAction';

const NO_GAME = 'Decide on the night';

const nameTable = index => `Table ${index + 1}`;

const describeOption = ({approvals, tableIndex}) =>
  countOf(approvals, 'approval') +
  (tableIndex === null ? '' : ` · ${nameTable(tableIndex)}`);

function TableCount({plan}) {
  const update = usePlanAction(plan, updatePlan);
  const {tableCount} = update.isPending ? update.input : plan;
  return (
    <Row>
      <IconButton
        needsServer
        icon={MinusIcon}
        label="Remove a table"
        disabled={update.isPending || tableCount <= TABLE_COUNT.min}
        onPress={() => update.run({tableCount: tableCount - 1})}
      />
      <Text variant="heading" aria-live="polite">
        {tableCount}
      </Text>
      <IconButton
        needsServer
        icon={PlusIcon}
        label="Add a table"
        disabled={update.isPending || tableCount >= TABLE_COUNT.max}
        onPress={() => update.run({tableCount: tableCount + 1})}
      />
    </Row>
  );
}

function EditableTable({plan, index, game}) {
  const [isChoosing, setChoosing] = useState(false);
  const assign = usePlanAction(plan, assignTable);
  const name = nameTable(index);
  const title = game?.name ?? 'Choose a game';

  function choose(gameId) {
    setChoosing(false);
    assign.run({index, gameId});
  }

  return (
    <>
      <ListRow
        bare
        needsServer
        label={`${name}: ${title}`}
        title={title}
        subtitle={name}
        disabled={assign.isPending}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        title={name}
        visible={isChoosing}
        onClose={() => setChoosing(false)}>
        {plan.games.length === 0 && (
          <Text tone="quiet">Suggest a game, then give it a table here.</Text>
        )}
        <Column gap="sm" role="radiogroup" aria-label="Game">
          {plan.games.map(option => (
            <OptionRow
              key={option.game.id}
              title={option.game.name}
              subtitle={describeOption(option)}
              selected={option.tableIndex === index}
              onPress={() => choose(option.game.id)}
            />
          ))}
          <OptionRow
            title={NO_GAME}
            selected={!game}
            onPress={() => choose(null)}
          />
        </Column>
      </Sheet>
    </>
  );
}

export default function TablesCard({plan}) {
  return (
    <Card title="Tables" aside={canEdit(plan) && <TableCount plan={plan} />}>
      {plan.tables.map(({index, game}) =>
        canEdit(plan) ? (
          <EditableTable key={index} {...{plan, index, game}} />
        ) : (
          <ListRow
            bare
            key={index}
            title={game?.name ?? NO_GAME}
            subtitle={nameTable(index)}
          />
        ),
      )}
    </Card>
  );
}
