import {useState} from 'react';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import QueryList from '../../components/QueryList';
import SearchPill from '../../components/SearchPill';
import SegmentedTabs from '../../components/SegmentedTabs';
import TabScreen from '../../components/TabScreen';
import {useDebounced} from '../../hooks/useDebounced';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {groupSearchQuery, myGroupsQuery} from '../../services/groups';
import EnterInviteSheet from './EnterInviteSheet';
import GroupCard from './GroupCard';

const TYPING_PAUSE_MS = 250;
const VIEWS = [
  {value: 'mine', label: 'My groups'},
  {value: 'find', label: 'Find groups'},
];

export default function GroupsTab({navigation}) {
  const [view, setView] = useState('mine');
  const [typed, setTyped] = useState('');
  const [isEnteringInvite, setEnteringInvite] = useState(false);
  const words = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const query = usePagedQuery(
    view === 'mine' ? myGroupsQuery : groupSearchQuery(words),
  );

  const create = () => navigation.navigate('GroupEditor');
  const open = id => navigation.navigate('Group', {id});

  function search(text) {
    setTyped(text);
    setView('find');
  }

  function show(nextView) {
    setTyped('');
    setView(nextView);
  }

  const createButton = (
    <Button icon={PlusIcon} title="Create group" onPress={create} />
  );
  const empty =
    view === 'mine' ? (
      <EmptyState
        icon={UserGroupIcon}
        title="Gather your table"
        message="A group keeps your players, plans and game nights in one place.">
        {createButton}
        <Button
          variant="secondary"
          title="I have an invite"
          onPress={() => setEnteringInvite(true)}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={words ? 'No groups match' : 'No groups to join yet'}
        message={
          words
            ? 'Try fewer words, or start the group yourself.'
            : 'Start the first one, and others can find it here.'
        }>
        {createButton}
      </EmptyState>
    );

  return (
    <TabScreen
      title="Groups"
      left={<IconButton icon={PlusIcon} label="New group" onPress={create} />}
      headerContent={
        <SearchPill
          label="Search groups"
          maxLength={100}
          value={typed}
          onChange={search}
        />
      }>
      <QueryList
        query={query}
        header={
          <Column gap="md">
            <SegmentedTabs options={VIEWS} value={view} onChange={show} />
            {view === 'find' && !typed && (
              <ListRow
                title="I have an invite"
                subtitle="Invite-only groups are not listed."
                onPress={() => setEnteringInvite(true)}
              />
            )}
          </Column>
        }
        renderItem={group => (
          <GroupCard brief group={group} onPress={() => open(group.id)} />
        )}
        empty={empty}
      />
      <EnterInviteSheet
        visible={isEnteringInvite}
        onClose={() => setEnteringInvite(false)}
        onJoined={open}
      />
    </TabScreen>
  );
}
