import {TIERS} from '@tablemoot/rules/tiers';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import Column from '../../components/Column';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import ScrollBody from '../../components/ScrollBody';
import TabScreen from '../../components/TabScreen';
import {useConfirm} from '../../context/ConfirmContext';
import {useSession} from '../../context/SessionContext';
import {useAccount} from '../../hooks/useAccount';
import MyBadges from './badges/MyBadges';
import Identity from './Identity';
import ScreenLink from './ScreenLink';

const SIGN_OUT_QUESTION = {
  title: 'Sign out?',
  message:
    'Unsaved drafts and unsent messages are cleared from this phone. You sign back in with an emailed code.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Stay',
};

export default function ProfileTab({navigation}) {
  const account = useAccount();
  const {signOut} = useSession();
  const confirm = useConfirm();

  async function askToSignOut() {
    if (await confirm(SIGN_OUT_QUESTION)) signOut();
  }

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
        <Identity person={account} detail={account.homeCity ?? account.email}>
          <IconButton
            icon={PencilIcon}
            label="Edit profile"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </Identity>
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
            onPress={askToSignOut}
          />
        </Column>
      </ScrollBody>
    </TabScreen>
  );
}
