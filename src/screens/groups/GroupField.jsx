import {countOf} from '@tablemoot/rules/text';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import Column from '../../components/Column';
import OptionRow from '../../components/OptionRow';
import PickerField from '../../components/PickerField';
import QueryFallback from '../../components/QueryFallback';
import Sheet from '../../components/Sheet';
import ShowMore from '../../components/ShowMore';
import Text from '../../components/Text';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {groupQuery, myGroupsQuery} from '../../services/groups';
import GroupAvatar from './GroupAvatar';

/** Picks one of my groups, or none. `value` is its id or null. */
export default function GroupField({value, onChange, error}) {
  const [isOpen, setOpen] = useState(false);
  const mine = usePagedQuery(myGroupsQuery);
  const groups = mine.data?.filter(group => group.myRole);
  const listed = groups?.find(group => group.id === value);
  // The chosen group may be on a page that has not loaded.
  const unlisted = useQuery({
    ...groupQuery(value),
    enabled: Boolean(value && groups && !listed),
  }).data;

  function choose(id) {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <PickerField
        label="Group"
        icon={UserGroupIcon}
        placeholder="No group"
        text={value ? ((listed ?? unlisted)?.name ?? 'Your group') : ''}
        hint="Its members see the event and its address."
        error={error}
        onPress={() => setOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet
        surface="navy"
        visible={isOpen}
        onClose={() => setOpen(false)}
        title="Group">
        {!groups && <QueryFallback query={mine} />}
        {groups?.length === 0 && (
          <Text tone="quiet">
            You are not in a group yet. Create or join one from the Groups tab.
          </Text>
        )}
        <Column gap="sm" role="radiogroup" aria-label="Group">
          {groups?.map(group => (
            <OptionRow
              key={group.id}
              leading={<GroupAvatar group={group} />}
              title={group.name}
              subtitle={countOf(group.memberCount, 'member')}
              selected={group.id === value}
              onPress={() => choose(group.id)}
            />
          ))}
        </Column>
        <ShowMore query={mine} title="More groups" />
      </Sheet>
    </>
  );
}
