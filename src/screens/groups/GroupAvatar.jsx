import Avatar from '../../components/Avatar';

export default function GroupAvatar({group, size}) {
  return <Avatar person={{displayName: group.name}} size={size} />;
}
