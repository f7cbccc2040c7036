import BellIcon from 'react-native-heroicons/outline/BellIcon';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ListHeading from '../../components/ListHeading';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useServerAction} from '../../hooks/useServerAction';
import {useUnreadCount} from '../../hooks/useUnreadCount';
import {
  markAllNoticesRead,
  NOTICES_KEY,
  noticesQuery,
} from '../../services/notifications';
import {sectionOf} from './noticeAge';
import NoticeRow from './NoticeRow';
import {useOpenNotice} from './useOpenNotice';

function withHeadings(notices) {
  const sections = notices.map(notice => sectionOf(notice));
  return notices.map((notice, index) => ({
    ...notice,
    heading: sections[index] !== sections[index - 1] && sections[index],
  }));
}

export default function Inbox() {
  const notices = usePagedQuery(noticesQuery);
  const openNotice = useOpenNotice();
  const readAll = useServerAction(markAllNoticesRead, {
    refreshes: [NOTICES_KEY],
  });
  const markAllRead = useUnreadCount() > 0 && {
    label: 'Mark all read',
    needsServer: true,
    disabled: readAll.isPending,
    onPress: readAll.run,
  };

  return (
    <Screen title="Inbox">
      <QueryList
        query={notices}
        items={withHeadings(notices.data ?? [])}
        renderItem={(notice, index) => (
          <Column>
            {notice.heading && (
              <ListHeading
                title={notice.heading}
                action={index === 0 && markAllRead}
              />
            )}
            <NoticeRow notice={notice} onPress={() => openNotice(notice)} />
          </Column>
        )}
        empty={
          <EmptyState
            icon={BellIcon}
            title="Nothing here yet"
            message="Host or join a game night, and its seats, changes and messages will show up here."
          />
        }
      />
    </Screen>
  );
}
