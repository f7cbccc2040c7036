import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {accountQuery, updateAccount} from '../services/account';

export function useAccountQuery(options) {
  const {token} = useSession();
  return useQuery({...accountQuery, enabled: Boolean(token), ...options});
}

/** The signed-in user. Always there on a screen that needs an account. */
export const useAccount = () => useAccountQuery({refetchOnMount: false}).data;

/** Returns a function that saves changes to the account and shows them. */
export function useSaveAccount() {
  const queryClient = useQueryClient();
  return async changes =>
    queryClient.setQueryData(
      accountQuery.queryKey,
      await updateAccount(changes),
    );
}
