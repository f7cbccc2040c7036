import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import {spacing} from '../../theme';

/** Sits at the end of a heading's line without making the line taller. */
export default function SeeAllButton({things, onPress}) {
  return (
    <Button
      variant="quiet"
      title="See all"
      label={`See all ${things}`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {paddingHorizontal: spacing.xs, marginVertical: -spacing.sm},
});
