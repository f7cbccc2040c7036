import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useOnline} from '../../hooks/useOnline';
import {badgesQuery, sendToolUses} from '../../services/badges';
import {selectUncountedToolUses, toolUsesCounted} from '../../store/toolUse';

/** Sends the toolbox's uses to be counted towards its badge, whenever online. */
export function useToolUseSync() {
  const ids = useSelector(selectUncountedToolUses);
  const isOnline = useOnline();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isOnline || ids.length === 0) return;
    sendToolUses(ids).then(
      () => {
        dispatch(toolUsesCounted(ids));
        queryClient.invalidateQueries({queryKey: badgesQuery.queryKey});
      },
      // They stay on the phone, and go with the next use, reconnection or launch.
      () => {},
    );
  }, [dispatch, ids, isOnline, queryClient]);
}
