import {JOIN_POLICIES, ROLES} from '@tablemoot/rules/groups';
import {countOf} from '@tablemoot/rules/text';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import {tones} from '../../theme';
import GroupAvatar from './GroupAvatar';

/** `brief` clips the name and description, for a list. */
export default function GroupCard({group, brief, children, ...card}) {
  const lines = brief ? 2 : undefined;
  return (
    <Card {...card}>
      <Row gap="md">
        <GroupAvatar group={group} size={48} />
        <Column fill>
          <Text
            role={brief ? undefined : 'heading'}
            variant={brief ? 'heading' : 'title'}
            numberOfLines={lines}>
            {group.name}
          </Text>
        </Column>
      </Row>
      {Boolean(group.description) && (
        <Text variant="small" tone="quiet" numberOfLines={lines}>
          {group.description}
        </Text>
      )}
      <Row wrap>
        {group.myRole && (
          <Tag text={ROLES[group.myRole].label} tone={tones.highlight} />
        )}
        {group.myStatus === 'pending' && (
          <Tag text="Requested" tone={tones.warning} />
        )}
        <Tag icon={UserGroupIcon} text={countOf(group.memberCount, 'member')} />
        <Tag
          icon={group.joinPolicy === 'invite' && LockClosedIcon}
          text={JOIN_POLICIES[group.joinPolicy].label}
        />
      </Row>
      {children}
    </Card>
  );
}
