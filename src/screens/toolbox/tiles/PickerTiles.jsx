import {StyleSheet} from 'react-native';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import {SurfaceContext} from '../../../context/SurfaceContext';
import {colors, spacing} from '../../../theme';
import {stageColors} from '../../../themeToolbox';
import {FingersArt, OrderArt, SpinArt, YoungestArt} from './PickerArt';

const NAMED_PICKERS = [
  {route: 'SpinPicker', title: 'Spin', Art: SpinArt},
  {route: 'YoungestPicker', title: 'Youngest', Art: YoungestArt},
  {route: 'OrderPicker', title: 'Random order', Art: OrderArt},
];

export function FingerTile({onPress}) {
  return (
    <SurfaceContext value="navy">
      <Card label="Finger chooser" onPress={onPress} style={styles.hero}>
        <Column fill gap="xs">
          <Text variant="title">Finger chooser</Text>
          <Text variant="small" tone="quiet">
            Everyone holds a finger on the screen. No names needed.
          </Text>
        </Column>
        <FingersArt size={96} />
      </Card>
    </SurfaceContext>
  );
}

/** The three pickers that draw from the roster. `onOpen` gets a route's name. */
export default function PickerTiles({onOpen, disabled}) {
  return (
    <SurfaceContext value="navy">
      <Row style={styles.tiles}>
        {NAMED_PICKERS.map(({route, title, Art}) => (
          <Card
            key={route}
            label={title}
            disabled={disabled}
            onPress={() => onOpen(route)}
            style={styles.tile}>
            <Art size={60} />
            <Text variant="label" align="center">
              {title}
            </Text>
          </Card>
        ))}
      </Row>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: stageColors.ground,
  },
  tiles: {alignItems: 'stretch'},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 12,
    backgroundColor: colors.navy,
  },
});
