import {StyleSheet, View} from 'react-native';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import {useSurface} from '../context/SurfaceContext';
import {radii, spacing} from '../theme';
import Column from './Column';
import Text from './Text';
import Touchable from './Touchable';

/** One line of a list or menu. `bare` drops its own ground, for use inside a card. */
export default function ListRow({
  icon: Icon,
  leading,
  title,
  subtitle,
  trailing,
  tone = 'text',
  bare,
  style,
  ...props
}) {
  const surface = useSurface();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      style={[
        styles.row,
        !bare && [styles.filled, {backgroundColor: surface.card}],
        style,
      ]}
      {...props}>
      {Icon ? <Icon size={22} color={surface[tone]} /> : leading}
      <Column fill>
        <Text variant="bodyStrong" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing === undefined && props.onPress ? (
        <ChevronRightIcon size={18} color={surface.quiet} />
      ) : (
        trailing
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12},
  filled: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
});
