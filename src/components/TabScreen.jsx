import Column from './Column';
import Header from './Header';
import InboxButton from './InboxButton';
import OfflineNotice from './OfflineNotice';
import Page from './Page';
import {useTabBarClearance} from './TabBar';

/** One of the five tabs: `left` and the bell either side of the wordmark or `title`. */
export default function TabScreen({
  headerContent,
  worksOffline,
  children,
  ...header
}) {
  return (
    <Page clearance={useTabBarClearance()}>
      <Header right={<InboxButton />} {...header}>
        {headerContent}
      </Header>
      {!worksOffline && <OfflineNotice />}
      <Column fill>{children}</Column>
    </Page>
  );
}
