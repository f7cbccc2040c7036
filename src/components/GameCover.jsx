import {Image, StyleSheet, View} from 'react-native';
import {gameSystemColors} from '../theme';
import {DieIcon} from './Glyphs';

const TONES = Object.values(gameSystemColors);

/** A die shows until the box art covers it. */
export default function GameCover({game, size = 48}) {
  const {color, tint} = TONES[game.id % TONES.length];
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        {
          width: size,
          height: size,
          borderRadius: size / 4,
          backgroundColor: tint,
        },
      ]}>
      <DieIcon size={size * 0.55} color={color} />
      {Boolean(game.thumbUrl) && (
        <Image
          // A recycled row must not show the last game's box while this one loads.
          key={game.thumbUrl}
          source={{uri: game.thumbUrl}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
