import {TIERS} from '@tablemoot/rules/tiers';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import ScrollBody from '../../components/ScrollBody';
import TabScreen from '../../components/TabScreen';
import Text from '../../components/Text';
import {useSession} from '../../context/SessionContext';
import {useAccount} from '../../hooks/useAccount';
import MyBadges from './badges/MyBadges';
import ScreenLink from './ScreenLink';

function Identity({account, onEdit}) {
  return (
    <Row gap="md">
      <Avatar person={account} size={64} />
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {account.homeCity ?? account.email}
        </Text>
      </Column>
      <IconButton icon={PencilIcon} label="Edit profile" onPress={onEdit} />
    </Row>
  );
}

export default function ProfileTab({navigation}) {
  const account = useAccount();
  const {signOut} = useSession();
  return (
    <TabScreen
      title="Profile"
      left={
        <IconButton
          icon={Cog6ToothIcon}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerContent={
        <Identity
          account={account}
          onEdit={() => navigation.navigate('EditProfile')}
        />
      }>
      <ScrollBody>
        <MyBadges />
        <Column gap="sm">
          <ScreenLink to="MyEvents" icon={CalendarIcon} title="My events" />
          <ScreenLink
            to="Decks"
            icon={GAME_SYSTEM_ICONS.mtg}
            title="Magic decks"
          />
          <ScreenLink
            to="Upgrade"
            icon={StarIcon}
            title="Plans"
            subtitle={`You're on ${TIERS[account.tier].label}`}
          />
          <ListRow
            icon={ArrowRightStartOnRectangleIcon}
            title="Sign out"
            trailing={null}
            onPress={signOut}
          />
        </Column>
      </ScrollBody>
    </TabScreen>
  );
}
