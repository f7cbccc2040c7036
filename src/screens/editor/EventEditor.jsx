import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {eventQuery} from '../../services/events';
import {today} from '../../utils/wallClock';
import EventForm from './EventForm';
import {blankValues, nextWeeksValues, valuesOf} from './eventValues';

function taskFor({id, copyOf, groupId}) {
  if (id) return {title: 'Edit event', slot: `edit:${id}`, baseOf: valuesOf};
  if (copyOf)
    return {
      title: 'Host again',
      slot: `copy:${copyOf}`,
      baseOf: event => nextWeeksValues(event, today()),
    };
  return {
    title: 'New event',
    slot: `new:${groupId ?? ''}`,
    baseOf: () => blankValues(groupId),
  };
}

/** Edits the event `id`, repeats the event `copyOf`, or makes a new one, for `groupId` if given. */
export default function EventEditor({route: {params = {}}}) {
  const sourceId = params.id ?? params.copyOf;
  const query = useQuery({...eventQuery(sourceId), enabled: Boolean(sourceId)});
  const [restarts, setRestarts] = useState(0);
  const {title, slot, baseOf} = taskFor(params);
  const source = query.data;

  if (sourceId && !source?.isHost) {
    return (
      <Screen surface="navy" title={title}>
        <ScrollBody>
          {source ? (
            <EmptyState
              icon={LockClosedIcon}
              title="Only the host can do that"
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <EventForm
      key={`${slot}:${restarts}`}
      title={title}
      slot={slot}
      base={baseOf(source)}
      event={params.id ? source : null}
      onRestart={() => setRestarts(restarts + 1)}
    />
  );
}
