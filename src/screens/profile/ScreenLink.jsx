import {useNavigation} from '@react-navigation/native';
import ListRow from '../../components/ListRow';

/** A row that opens the screen named `to`. */
export default function ScreenLink({to, params, ...row}) {
  const navigation = useNavigation();
  return (
    <ListRow
      label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => navigation.navigate(to, params)}
      {...row}
    />
  );
}
