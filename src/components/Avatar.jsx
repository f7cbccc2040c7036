import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {gameSystemColors, radii} from '../theme';
import Text from './Text';

const TONES = Object.values(gameSystemColors);

const initialsOf = name =>
  name
    .split(' ')
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const toneOf = name =>
  TONES[
    Array.from(name).reduce(
      (hash, letter) => (hash * 33 + letter.codePointAt(0)) % 997,
      0,
    ) % TONES.length
  ];

/** `person` is `{displayName, photoId?}`. Initials show until a photo covers them. */
export default function Avatar({person, size = 40}) {
  const {serverUrl} = useServices();
  const name = person?.displayName ?? '?';
  const {color, tint} = toneOf(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: tint},
      ]}>
      <Text
        variant="label"
        color={color}
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {initialsOf(name)}
      </Text>
      {person?.photoId && (
        <Image
          source={{uri: `${serverUrl}/api/photos/${person.photoId}`}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
