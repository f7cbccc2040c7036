import {useQuery} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import {useDispatch} from 'react-redux';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {nearestPlaceQuery} from '../../services/places';
import {viewSwitched} from '../../store/discover';
import {colors, radii, spacing} from '../../theme';

function usePlaceName(place) {
  const town = useQuery({
    ...nearestPlaceQuery(place),
    enabled: Boolean(place.isDevice),
  }).data;
  return place.label ?? `Near ${town?.name ?? 'you'}`;
}

/** The header's second line: where we look, and the switch between list and map. */
export default function PlaceBar({place, showsMap, onChangePlace}) {
  const dispatch = useDispatch();
  const name = usePlaceName(place);
  return (
    <Row>
      <Touchable
        label={`Change place: ${name}`}
        onPress={onChangePlace}
        style={[styles.pill, styles.place]}>
        <MapPinIcon size={20} color={colors.amber} strokeWidth={2} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <ChevronDownIcon size={16} color={colors.quietOnNavy} strokeWidth={2} />
      </Touchable>
      <Button
        variant="secondary"
        icon={showsMap ? ListBulletIcon : MapIcon}
        title={showsMap ? 'List' : 'Map'}
        onPress={() => dispatch(viewSwitched())}
        style={styles.pill}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {minHeight: 48, paddingHorizontal: 12, borderRadius: radii.pill},
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.glass,
  },
  name: {flex: 1},
});
