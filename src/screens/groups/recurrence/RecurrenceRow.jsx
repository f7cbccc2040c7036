import {useNavigation} from '@react-navigation/native';
import {describeRhythm} from '@tablemoot/rules/recurrence';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import Banner from '../../../components/Banner';
import {GAME_SYSTEM_ICONS} from '../../../components/Glyphs';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import MenuButton from '../../../components/MenuButton';
import {useVenueTime} from '../../../hooks/useVenueTime';
import {gameSystemColors} from '../../../theme';
import {useStopRecurrence} from './useStopRecurrence';

function RecurrenceMenu({recurrence}) {
  const navigation = useNavigation();
  const stop = useStopRecurrence(recurrence.id);
  const actions = [
    {
      icon: PencilIcon,
      title: 'Edit recurring night',
      onPress: () => navigation.navigate('RecurrenceEditor', {recurrence}),
    },
    {
      icon: NoSymbolIcon,
      title: 'Stop recurring night',
      tone: 'error',
      needsServer: true,
      onPress: stop.run,
    },
  ];
  return (
    <MenuButton
      plain
      label={`Manage ${recurrence.title}`}
      disabled={stop.isPending}
      title={recurrence.title}
      actions={actions}
    />
  );
}

export default function RecurrenceRow({recurrence, mayManage}) {
  const {clock, zone} = useVenueTime();
  const {gameSystem, location, time, timezone} = recurrence;
  const when = [`${describeRhythm(recurrence)},`, clock(time), zone(timezone)]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <ListRow
        bare
        leading={
          <IconDisc
            icon={GAME_SYSTEM_ICONS[gameSystem]}
            tone={gameSystemColors[gameSystem]}
            size={40}
          />
        }
        title={recurrence.title}
        subtitle={`${when}\n${location.label ?? location.address}`}
        trailing={mayManage && <RecurrenceMenu recurrence={recurrence} />}
      />
      {recurrence.paused && (
        <Banner
          tone="warning"
          text={`Paused: no new nights are made until ${recurrence.host.displayName} has a paid plan again.`}
        />
      )}
    </>
  );
}
