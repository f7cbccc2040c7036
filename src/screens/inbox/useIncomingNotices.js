import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {useSocketEvent} from '../../hooks/useSocketEvent';
import {openNotice} from './openNotice';

const showBanner = notice =>
  showToast(`${notice.title}\n${notice.body}`, {
    tone: 'neutral',
    action: {label: 'Open', onPress: () => openNotice(notice)},
  });

export function useIncomingNotices() {
  const {push} = useServices();
  const queryClient = useQueryClient();

  useEffect(() => push?.onMessage(openNotice), [push]);
  useSocketEvent('notification', notice => {
    queryClient.invalidateQueries({queryKey: ['notifications']});
    queryClient.invalidateQueries({queryKey: [notice.target.type]});
    if (push) push.show(notice);
    else showBanner(notice);
  });
}
