import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';

/** A person's photo and name, for a header. `children` sit at the end. */
export default function Identity({person, detail, children}) {
  return (
    <Row gap="md">
      <Avatar person={person} size={64} />
      <Column fill>
        <Text role="heading" variant="title" numberOfLines={2}>
          {person.displayName}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="quiet" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
