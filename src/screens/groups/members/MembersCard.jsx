import {useNavigation} from '@react-navigation/native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CardFallback from '../../../components/CardFallback';
import Column from '../../../components/Column';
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
        <CardFallback query={query} />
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
