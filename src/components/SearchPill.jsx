import {StyleSheet} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSurface} from '../context/SurfaceContext';
import {radii, spacing} from '../theme';
import IconButton from './IconButton';
import Input from './Input';
import Row from './Row';

export default function SearchPill(props) {
  const surface = useSurface();
  return (
    <Row style={[styles.pill, {backgroundColor: surface.tint}]}>
      <MagnifyingGlassIcon size={20} color={surface.text} />
      <Input
        placeholder={props.label}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {Boolean(props.value) && (
        <IconButton
          plain
          icon={XMarkIcon}
          label="Clear search"
          onPress={() => props.onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
  },
  input: {flex: 1},
});
