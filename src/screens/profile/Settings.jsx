import BellIcon from 'react-native-heroicons/outline/BellIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useAccount} from '../../hooks/useAccount';
import PublicCollectionSwitch from '../collection/PublicCollectionSwitch';
import {INFO_PAGES} from './info/pages';
import ScreenLink from './ScreenLink';
import Section from './Section';

export default function Settings() {
  const {email} = useAccount();
  return (
    <Screen surface="navy" title="Settings">
      <ScrollBody gap="lg">
        <Section title="Account">
          <ScreenLink
            to="EditProfile"
            icon={UserIcon}
            title="Edit profile"
            subtitle={email}
          />
          <ScreenLink
            to="NoticeSettings"
            icon={BellIcon}
            title="Notifications"
          />
        </Section>
        <Section title="Privacy and safety">
          <PublicCollectionSwitch icon={RectangleStackIcon} />
          <ScreenLink
            to="BlockedPlayers"
            icon={NoSymbolIcon}
            title="Blocked players"
          />
        </Section>
        <Section title="About">
          {Object.entries(INFO_PAGES).map(([page, {title, icon}]) => (
            <ScreenLink
              key={page}
              to="InfoPage"
              params={{page}}
              icon={icon}
              title={title}
            />
          ))}
        </Section>
        <ScreenLink
          to="DeleteAccount"
          icon={TrashIcon}
          tone="error"
          title="Delete account"
        />
      </ScrollBody>
    </Screen>
  );
}
