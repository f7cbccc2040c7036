import {isAdmin} from '@tablemoot/rules/groups';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Card from '../../../components/Card';
import {optionsOf} from '../../../components/ChoiceField';
import EmptyState from '../../../components/EmptyState';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import SegmentedTabs from '../../../components/SegmentedTabs';
import {useLiveRecord} from '../../../hooks/useLiveRecord';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {groupQuery, membersQuery} from '../../../services/groups';
import {spacing} from '../../../theme';
import MemberControls from './MemberControls';
import MemberRow from './MemberRow';

// The members' own list is never empty: a group always has its owner.
const LISTS = {
  active: {label: 'Members'},
  pending: {
    label: 'Requests',
    empty: {
      title: 'Nobody is waiting',
      message: 'People who ask to join appear here.',
    },
  },
  banned: {
    label: 'Banned',
    empty: {
      title: 'Nobody is banned',
      message: 'If you ban someone, you can lift the ban here.',
    },
  },
};

export default function GroupMembers({route}) {
  const {id} = route.params;
  const [chosenStatus, setStatus] = useState(route.params.status ?? 'active');
  const group = useQuery(groupQuery(id)).data;
  const mayManage = isAdmin(group?.myRole);
  const status = mayManage ? chosenStatus : 'active';
  const query = usePagedQuery(membersQuery(id, status));
  useLiveRecord('group', id);

  return (
    <Screen
      title="Members"
      headerContent={
        mayManage && (
          <SegmentedTabs
            options={optionsOf(LISTS)}
            value={status}
            onChange={setStatus}
          />
        )
      }>
      <QueryList
        query={query}
        renderItem={member => (
          <Card style={styles.member}>
            <MemberRow member={member}>
              {/* Keyed, so that a recycled row never acts on its last person. */}
              {group && (
                <MemberControls key={member.id} group={group} member={member} />
              )}
            </MemberRow>
          </Card>
        )}
        empty={<EmptyState icon={UserGroupIcon} {...LISTS[status].empty} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  member: {paddingVertical: spacing.xs, paddingRight: spacing.sm},
});
