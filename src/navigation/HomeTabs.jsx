import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import SparklesIcon from 'react-native-heroicons/outline/SparklesIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import MapSolidIcon from 'react-native-heroicons/solid/MapIcon';
import RectangleStackSolidIcon from 'react-native-heroicons/solid/RectangleStackIcon';
import SparklesSolidIcon from 'react-native-heroicons/solid/SparklesIcon';
import UserGroupSolidIcon from 'react-native-heroicons/solid/UserGroupIcon';
import UserSolidIcon from 'react-native-heroicons/solid/UserIcon';
import TabBar from '../components/TabBar';
import CollectionTab from '../screens/collection/CollectionTab';
import {useCollectionKeptOffline} from '../screens/collection/useCollectionKeptOffline';
import DiscoverTab from '../screens/discover/DiscoverTab';
import {useMyEventsKeptOffline} from '../screens/discover/useMyEventsKeptOffline';
import GroupsTab from '../screens/groups/GroupsTab';
import {useIncomingNotices} from '../screens/inbox/useIncomingNotices';
import ProfileTab from '../screens/profile/ProfileTab';
import {useToolUseSync} from '../screens/profile/useToolUseSync';
import ToolboxTab from '../screens/toolbox/ToolboxTab';

const Tabs = createBottomTabNavigator();

const ICONS = {
  Discover: {outline: MapIcon, solid: MapSolidIcon},
  Groups: {outline: UserGroupIcon, solid: UserGroupSolidIcon},
  Collection: {outline: RectangleStackIcon, solid: RectangleStackSolidIcon},
  Toolbox: {outline: SparklesIcon, solid: SparklesSolidIcon},
  Profile: {outline: UserIcon, solid: UserSolidIcon},
};

const renderTabBar = props => <TabBar {...props} icons={ICONS} />;

// What goes on for as long as someone is signed in, whichever screen is in front.
function BackgroundWork() {
  useIncomingNotices();
  useMyEventsKeptOffline();
  useCollectionKeptOffline();
  useToolUseSync();
  return null;
}

export default function HomeTabs() {
  return (
    <>
      <BackgroundWork />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        <Tabs.Screen name="Discover" component={DiscoverTab} />
        <Tabs.Screen name="Groups" component={GroupsTab} />
        <Tabs.Screen name="Collection" component={CollectionTab} />
        <Tabs.Screen name="Toolbox" component={ToolboxTab} />
        <Tabs.Screen name="Profile" component={ProfileTab} />
      </Tabs.Navigator>
    </>
  );
}
