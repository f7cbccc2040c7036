import {useEffect, useEffectEvent} from 'react';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {showToast} from '../../components/Toast';
import {useExit} from '../../hooks/useExit';
import {useOnline} from '../../hooks/useOnline';
import {useServerAction} from '../../hooks/useServerAction';
import {ALL_GROUPS, joinByInvite} from '../../services/groups';

/** Where an invite link lands: it joins, then gives way to the group. */
export default function GroupInvite({navigation, route}) {
  const {code} = route.params;
  const isOnline = useOnline();
  const exit = useExit();
  const {run, error} = useServerAction(() => joinByInvite({inviteCode: code}), {
    refreshes: [ALL_GROUPS],
    onSuccess({groupId, status}) {
      if (status === 'active') showToast("You're in the group");
      exit.to('Group', {id: groupId});
    },
    onError: () => true,
  });
  const join = useEffectEvent(run);
  useEffect(() => {
    if (isOnline) join();
  }, [code, isOnline]);

  return (
    <Screen title="Group invite">
      <ScrollBody>
        {error?.isRefusal ? (
          <EmptyState
            icon={ExclamationTriangleIcon}
            title="Couldn't join"
            message={error.message}>
            <Button
              title="Go to my groups"
              onPress={() => navigation.popTo('Home', {screen: 'Groups'})}
            />
          </EmptyState>
        ) : (
          <QueryFallback query={{error, refetch: run}} />
        )}
      </ScrollBody>
    </Screen>
  );
}
