import {useNavigation} from '@react-navigation/native';
import {ROLES} from '@tablemoot/rules/groups';
import Avatar from '../../../components/Avatar';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';

const STANDINGS = {pending: 'Wants to join', banned: 'Banned'};

/** The name opens the player. `children` are the controls beside it. */
export default function MemberRow({member, children}) {
  const navigation = useNavigation();
  return (
    <Row>
      <Column fill>
        <ListRow
          bare
          leading={<Avatar person={member} />}
          title={member.displayName}
          subtitle={STANDINGS[member.status] ?? ROLES[member.role].label}
          trailing={null}
          onPress={() => navigation.navigate('Player', {id: member.id})}
        />
      </Column>
      {children}
    </Row>
  );
}
