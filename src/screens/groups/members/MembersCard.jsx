import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import QueryFallback from '../../../components/QueryFallback';
import Skeleton from '../../../components/Skeleton';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {membersQuery} from '../../../services/groups';
import MemberControls from './MemberControls';
import MemberRow from './MemberRow';

const PEOPLE_SHOWN = 6;

export default function MembersCard({group, status, title}) {
  const navigation = useNavigation();
  const query = usePagedQuery(membersQuery(group.id, status));
  const people = query.data;
  return (
    <Card title={title}>
      {people ? (
        <Column gap="sm">
          {people.slice(0, PEOPLE_SHOWN).map(member => (
            <MemberRow key={member.id} member={member}>
              <MemberControls group={group} member={member} />
            </MemberRow>
          ))}
        </Column>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton count={1} />} />
      )}
      {people?.length > PEOPLE_SHOWN && (
        <Button
          variant="secondary"
          title={`All ${title.toLowerCase()}`}
          onPress={() =>
            navigation.navigate('GroupMembers', {id: group.id, status})
          }
        />
      )}
    </Card>
  );
}
