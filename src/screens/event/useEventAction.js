import {useQueryClient} from '@tanstack/react-query';
import {useServerAction} from '../../hooks/useServerAction';
import {useServerForm} from '../../hooks/useServerForm';
import {eventQuery} from '../../services/events';

function useEventOptions(event, onSuccess) {
  const queryClient = useQueryClient();
  return {
    refreshes: [['event']],
    onSuccess(changed) {
      queryClient.setQueryData(eventQuery(event.id).queryKey, changed);
      onSuccess?.();
    },
  };
}

/** An edit whose `send(eventId, input)` answers with the event, which then shows at once. */
export const useEventAction = (event, send, onSuccess) =>
  useServerAction(
    input => send(event.id, input),
    useEventOptions(event, onSuccess),
  );

/** The same for a form. */
export const useEventForm = (event, {send, onSuccess, ...form}) =>
  useServerForm({
    ...form,
    ...useEventOptions(event, onSuccess),
    send: values => send(event.id, values),
  });
