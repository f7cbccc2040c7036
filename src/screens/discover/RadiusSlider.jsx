import Slider from '@react-native-community/slider';
import {SEARCH_RADII_KM} from '@tablemoot/rules/eventSearch';
import {StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Row from '../../components/Row';
import {colors, TOUCH_SIZE} from '../../theme';

export default function RadiusSlider({value, onChange}) {
  return (
    <Column>
      {/* Screen readers get the stops below, which say kilometres rather than steps. */}
      <Column aria-hidden testID="radius-slider" style={styles.track}>
        <Slider
          step={1}
          maximumValue={SEARCH_RADII_KM.length - 1}
          value={SEARCH_RADII_KM.indexOf(value)}
          onValueChange={step => onChange(SEARCH_RADII_KM[Math.round(step)])}
          tapToSeek
          minimumTrackTintColor={colors.navy}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.navy}
          style={styles.slider}
        />
      </Column>
      <Row spread gap="xs" role="radiogroup" aria-label="Radius">
        {SEARCH_RADII_KM.map(km => (
          <Chip
            key={km}
            role="radio"
            text={`${km} km`}
            selected={km === value}
            onPress={() => onChange(km)}
            style={styles.stop}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {marginHorizontal: 22},
  slider: {height: TOUCH_SIZE},
  stop: {minWidth: 64, flexShrink: 1, paddingHorizontal: 6},
});
