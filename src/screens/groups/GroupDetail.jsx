import {useQuery} from '@tanstack/react-query';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {useLiveRecord} from '../../hooks/useLiveRecord';
import {useRefreshOnFocus} from '../../hooks/useRefreshOnFocus';
import {groupQuery} from '../../services/groups';
import GroupPlans from '../planning/GroupPlans';
import GroupActions from './GroupActions';
import GroupCard from './GroupCard';
import GroupMenu from './GroupMenu';
import JoinButton from './JoinButton';
import MemberRow from './members/MemberRow';
import MembersCard from './members/MembersCard';
import ScheduleCard from './recurrence/ScheduleCard';
import UpcomingEvents from './UpcomingEvents';

function ForMembers({group}) {
  return (
    <>
      <GroupCard group={group}>
        <GroupActions group={group} />
      </GroupCard>
      {group.requestCount > 0 && (
        <MembersCard title="Join requests" status="pending" group={group} />
      )}
      <UpcomingEvents groupId={group.id} />
      <GroupPlans groupId={group.id} />
      <ScheduleCard group={group} />
      <MembersCard title="Members" status="active" group={group} />
    </>
  );
}

function ForVisitors({group}) {
  const isWaiting = group.myStatus === 'pending';
  return (
    <>
      <Banner
        tone={isWaiting ? 'warning' : 'neutral'}
        text={
          isWaiting
            ? "Your request is with the admins. You'll hear when they answer."
            : "Members see the group's events, plans and chat."
        }
      />
      <GroupCard group={group} />
      <Card title="Run by">
        <MemberRow member={{...group.owner, role: 'owner', status: 'active'}} />
      </Card>
    </>
  );
}

export default function GroupDetail({route}) {
  const {id} = route.params;
  const query = useQuery(groupQuery(id));
  useLiveRecord('group', id);
  useRefreshOnFocus(query);
  const group = query.data;
  const Body = group?.myRole ? ForMembers : ForVisitors;

  return (
    <Screen
      title="Group"
      right={group?.myRole && <GroupMenu group={group} />}
      footer={group && !group.myRole && <JoinButton group={group} />}>
      <ScrollBody>
        {group ? <Body group={group} /> : <QueryFallback query={query} />}
      </ScrollBody>
    </Screen>
  );
}
