import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** The title over part of a list. `action` is `{label, onPress}`, drawn as a link. */
export default function ListHeading({title, action}) {
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable style={styles.action} {...action}>
          <Text variant="label" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_SIZE, paddingHorizontal: 4},
  title: {flex: 1},
  action: {justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
