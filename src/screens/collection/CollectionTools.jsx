import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import {GAME_SYSTEM_ICONS} from '../../components/Glyphs';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import PublicCollectionSwitch from './PublicCollectionSwitch';

const TOOLS = [
  {screen: 'AddGame', icon: PlusIcon, text: 'Add', needsServer: true},
  {
    screen: 'ScanGame',
    icon: ViewfinderCircleIcon,
    text: 'Scan',
    needsServer: true,
  },
  {
    screen: 'ImportCollection',
    icon: ArrowDownTrayIcon,
    text: 'Import',
    needsServer: true,
  },
  {screen: 'Decks', icon: GAME_SYSTEM_ICONS.mtg, text: 'Decks'},
];

export default function CollectionTools() {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <Row>
        {TOOLS.map(({screen, icon: Icon, text, needsServer}) => (
          <Card
            key={screen}
            label={text}
            needsServer={needsServer}
            onPress={() => navigation.navigate(screen)}
            style={styles.tool}>
            <Icon size={24} color={colors.navy} />
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {text}
            </Text>
          </Card>
        ))}
      </Row>
      <PublicCollectionSwitch />
    </Column>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
});
