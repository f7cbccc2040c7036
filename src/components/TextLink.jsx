import {StyleSheet} from 'react-native';
import Text from './Text';
import Touchable from './Touchable';

/** Small print that can be tapped. */
export default function TextLink({text, ...props}) {
  return (
    <Touchable label={text} style={styles.link} {...props}>
      <Text variant="caption" tone="quiet" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'center', justifyContent: 'center'},
  text: {textDecorationLine: 'underline'},
});
