import {useState} from 'react';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import Avatar from '../../components/Avatar';
import Column from '../../components/Column';
import OptionRow from '../../components/OptionRow';
import PickerField from '../../components/PickerField';
import QueryFallback from '../../components/QueryFallback';
import Sheet from '../../components/Sheet';
import ShowMore from '../../components/ShowMore';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {membersQuery} from '../../services/groups';

function Members({groupId, host, onChoose}) {
  const members = usePagedQuery(membersQuery(groupId, 'active'));
  if (!members.data) return <QueryFallback query={members} />;
  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label="Host">
        {members.data.map(member => (
          <OptionRow
            key={member.id}
            leading={<Avatar person={member} />}
            title={member.displayName}
            selected={member.id === host.id}
            onPress={() => onChoose(member)}
          />
        ))}
      </Column>
      <ShowMore query={members} title="More members" />
    </>
  );
}

/** Picks one of a group's members. `value` is `{id, displayName}`. */
export default function HostField({groupId, value, onChange, error}) {
  const [isChoosing, setChoosing] = useState(false);

  function choose({id, displayName}) {
    onChange({id, displayName});
    setChoosing(false);
  }

  return (
    <>
      <PickerField
        label="Host"
        hint="The event will be theirs to run."
        icon={UserIcon}
        text={value.displayName}
        error={error}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        title="Host"
        surface="navy"
        visible={isChoosing}
        onClose={() => setChoosing(false)}>
        <Members groupId={groupId} host={value} onChoose={choose} />
      </Sheet>
    </>
  );
}
