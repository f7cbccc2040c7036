import {useNavigation} from '@react-navigation/native';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {openWhenReady} from '../../navigation/openWhenReady';
import {markNoticeRead, NOTICES_KEY} from '../../services/notifications';

const SCREENS = {
  event: 'Event',
  group: 'Group',
  plan: 'Plan',
  chat: 'Chat',
  badges: 'Badges',
};

/** The one way from a notice to its screen: inbox, banner and push all use it. */
export function useOpenNotice() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // Offline the screen still opens, and the notice simply stays unread.
  const {mutate: markRead} = useMutation({
    mutationFn: markNoticeRead,
    onSuccess: () => queryClient.invalidateQueries({queryKey: NOTICES_KEY}),
  });

  return useCallback(
    ({id, readAt, target: {type, ...params}}) => {
      if (!readAt) markRead(id);
      // A group that is gone, or closed to this user, comes with no id.
      if (type === 'group' && !params.id)
        navigation.popTo('Home', {screen: 'Groups'});
      else if (SCREENS[type]) openWhenReady({name: SCREENS[type], params});
    },
    [markRead, navigation],
  );
}
