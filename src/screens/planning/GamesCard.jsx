import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Button from '../../components/Button';
import Card from '../../components/Card';
import GamePickerSheet from '../../components/GamePickerSheet';
import PoweredByBgg from '../../components/PoweredByBgg';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import {
  hostCollectionQuery,
  shareHostCollection,
  suggestGame,
} from '../../services/planning';
import RankedList from './RankedList';
import {isOpen} from './standing';
import Suggestion from './Suggestion';
import {usePlanAction} from './usePlanAction';

function HostConsent({plan}) {
  const share = usePlanAction(plan, shareHostCollection);
  return (
    <SwitchRow
      bare
      needsServer
      title="Share my collection"
      subtitle="The group can pick from it while this plan is open."
      value={share.isPending ? share.input : plan.hostCollection === 'shared'}
      onChange={share.run}
    />
  );
}

function SuggestGame({plan}) {
  const [isPicking, setPicking] = useState(false);
  const suggest = usePlanAction(plan, suggestGame);
  const {isHost, hostCollection} = plan;
  const hostSources =
    isHost || hostCollection === 'private'
      ? []
      : [{label: "Host's collection", query: hostCollectionQuery(plan)}];

  return (
    <>
      <Button
        needsServer
        variant="secondary"
        icon={PlusIcon}
        title="Suggest a game"
        busy={suggest.isPending}
        onPress={() => setPicking(true)}
      />
      {isHost && hostCollection !== 'public' && <HostConsent plan={plan} />}
      {!isHost && hostCollection === 'private' && (
        <Text variant="small" tone="quiet" align="center">
          The host has not shared their collection.
        </Text>
      )}
      <GamePickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        onChoose={suggest.run}
        extraSources={hostSources}
      />
    </>
  );
}

export default function GamesCard({plan}) {
  const hasGames = plan.games.length > 0;
  return (
    <Card title="Games">
      {hasGames ? (
        <RankedList
          label="Games"
          items={plan.games}
          keyOf={({game}) => game.id}
          renderItem={suggestion => <Suggestion {...{plan, suggestion}} />}
        />
      ) : (
        <Text variant="small" tone="quiet">
          No games have been suggested.
        </Text>
      )}
      {isOpen(plan) && <SuggestGame plan={plan} />}
      {hasGames && <PoweredByBgg />}
    </Card>
  );
}
