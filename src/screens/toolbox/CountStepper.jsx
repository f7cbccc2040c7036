import {AccessibilityInfo} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';

/** "3 teams" between two buttons. Each step acts at once, so it cannot be typed. */
export default function CountStepper({noun, value, min, max, onChange}) {
  function stepTo(count) {
    onChange(count);
    AccessibilityInfo.announceForAccessibility(`${count} ${noun}`);
  }

  return (
    <Row spread>
      <IconButton
        icon={MinusIcon}
        label={`Fewer ${noun}`}
        disabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      <Text variant="heading">
        {value} {noun}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );
}
