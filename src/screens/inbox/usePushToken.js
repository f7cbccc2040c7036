import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../context/ServicesContext';
import {updateAccount} from '../../services/account';

/** Stores this phone's push token on the user, once a launch. */
export function usePushToken() {
  const {push} = useServices();
  // A query, so that a launch without a connection tries again when there is one.
  useQuery({
    queryKey: ['pushToken'],
    async queryFn() {
      const pushToken = await push.register();
      await updateAccount({pushToken});
      return pushToken;
    },
    enabled: Boolean(push),
    staleTime: query => (query.state.data ? 'static' : 0),
    meta: {transient: true},
  });
}
