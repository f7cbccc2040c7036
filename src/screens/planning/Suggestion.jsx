import {countOf} from '@tablemoot/rules/text';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import GameRow from '../../components/GameRow';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useSession} from '../../context/SessionContext';
import {approveGame, removeGame} from '../../services/planning';
import {isOpen} from './standing';
import {usePlanAction} from './usePlanAction';

export default function Suggestion({plan, suggestion}) {
  const {game, suggestedBy, approvals, approvedByMe, tableIndex} = suggestion;
  const isMine = suggestedBy?.id === useSession().userId;
  const approve = usePlanAction(plan, approveGame);
  const remove = usePlanAction(plan, removeGame);
  const isApproved = approve.isPending ? approve.input.approves : approvedByMe;
  const canRemove =
    isOpen(plan) && (plan.isCreator || (isMine && tableIndex === null));
  const question = {
    title: `Remove ${game.name}?`,
    message: 'Its approvals go with it.',
    confirmLabel: 'Remove',
  };

  return (
    <>
      <GameRow
        bare
        game={game}
        trailing={
          canRemove && (
            <IconButton
              plain
              needsServer
              icon={TrashIcon}
              label={`Remove ${game.name}`}
              disabled={remove.isPending}
              onPress={() => remove.runAfter(question, game)}
            />
          )
        }
      />
      <Row>
        <Column fill>
          <Text variant="label">{countOf(approvals, 'approval')}</Text>
          {suggestedBy && (
            <Text variant="small" tone="quiet" numberOfLines={1}>
              From {isMine ? 'you' : suggestedBy.displayName}
            </Text>
          )}
        </Column>
        {isOpen(plan) && (
          <Chip
            needsServer
            role="checkbox"
            label={`Approve ${game.name}`}
            icon={isApproved ? CheckIcon : null}
            text={isApproved ? 'Approved' : 'Approve'}
            selected={isApproved}
            onPress={() => approve.run({game, approves: !isApproved})}
          />
        )}
      </Row>
    </>
  );
}
