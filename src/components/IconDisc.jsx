import {StyleSheet, View} from 'react-native';
import {useSurface} from '../context/SurfaceContext';
import {radii} from '../theme';

/** `tone` is `{color, tint}`, from the theme's tones or game systems. */
export default function IconDisc({icon: Icon, size = 44, tone}) {
  const surface = useSurface();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: tone?.tint ?? surface.tint,
        },
      ]}>
      <Icon size={size * 0.52} color={tone?.color ?? surface.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
