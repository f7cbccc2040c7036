import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {showToast} from '../components/Toast';

/**
 * One edit on the server. A failure is always shown: a tier limit opens the
 * upgrade screen, and anything else is a toast unless `onError` returns true.
 * `refreshes` lists the query keys that the edit outdates. Edits that share a
 * `scope`, as `{id}`, are sent one at a time in the order they were made.
 */
export function useServerAction(
  send,
  {refreshes = [], scope, onSuccess, onError} = {},
) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const refresh = () =>
    Promise.all(
      refreshes.map(queryKey => queryClient.invalidateQueries({queryKey})),
    );

  const mutation = useMutation({
    scope,
    mutationFn: input => send(input),
    async onSuccess(result, input) {
      const refreshing = refresh();
      await onSuccess?.(result, input);
      // Staying busy until then keeps a control from flashing its old state.
      await refreshing;
    },
    onError(error, input) {
      // A refusal often means that the screen was out of date.
      if (error.isRefusal) refresh();
      if (error.code === 'upgrade_required') {
        const {message, perk, requiredTier} = error;
        navigation.navigate('Upgrade', {reason: message, perk, requiredTier});
      } else if (onError?.(error, input) !== true) {
        const retry = {label: 'Retry', onPress: () => mutation.mutate(input)};
        showToast(error.message, {
          tone: 'error',
          action: error.isRefusal ? null : retry,
        });
      }
    },
  });

  return {
    run: input => mutation.mutate(input),
    isPending: mutation.isPending,
    input: mutation.variables,
    error: mutation.error,
  };
}
