import {StyleSheet} from 'react-native';
import Column from '../../components/Column';
import Text from '../../components/Text';
import {spacing} from '../../theme';

/** A labelled run of settings rows. */
export default function Section({title, children}) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" tone="quiet" style={styles.title}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: {marginLeft: spacing.xs},
});
