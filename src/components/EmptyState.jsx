import {StyleSheet, useWindowDimensions} from 'react-native';
import {spacing} from '../theme';
import Column from './Column';
import IconDisc from './IconDisc';
import Text from './Text';

// On a shorter phone the picture would push the buttons under the tab bar.
const HEIGHT_FOR_PICTURE = 640;

/** Says why there is nothing here. `children` are the buttons for what to do next. */
export default function EmptyState({icon, title, message, children}) {
  const isRoomy = useWindowDimensions().height >= HEIGHT_FOR_PICTURE;
  return (
    <Column centred gap="sm" style={isRoomy && styles.roomy}>
      {isRoomy && <IconDisc icon={icon} size={72} />}
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.spaced}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="small" tone="quiet" align="center">
          {message}
        </Text>
      )}
      <Column gap="sm" style={[styles.spaced, styles.actions]}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  roomy: {padding: spacing.lg},
  spaced: {marginTop: spacing.sm},
  actions: {width: '100%', maxWidth: 280},
});
