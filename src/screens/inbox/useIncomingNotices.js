import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {useSocketEvent} from '../../hooks/useSocketEvent';
import {NOTICES_KEY} from '../../services/notifications';
import {useOpenNotice} from './useOpenNotice';
import {usePushToken} from './usePushToken';

/** Shows each notice as it arrives, and refreshes what it is about. */
export function useIncomingNotices() {
  const {push} = useServices();
  const queryClient = useQueryClient();
  const openNotice = useOpenNotice();
  usePushToken();

  const showBanner = notice =>
    showToast(`${notice.title}\n${notice.body}`, {
      tone: 'neutral',
      action: {label: 'Open', onPress: () => openNotice(notice)},
    });

  useEffect(() => push?.onMessage(openNotice), [openNotice, push]);
  useSocketEvent('notification', notice => {
    queryClient.invalidateQueries({queryKey: NOTICES_KEY});
    queryClient.invalidateQueries({queryKey: [notice.target.type]});
    if (push) push.show(notice).catch(() => showBanner(notice));
    else showBanner(notice);
  });
}
