import {StyleSheet, useWindowDimensions} from 'react-native';
import Column from '../../components/Column';
import Row from '../../components/Row';
import {colors, radii, spacing} from '../../theme';
import Lettering, {FittedName} from './Lettering';
import PlayerToken from './PlayerToken';
import {nameOf, paintOf} from './wording';

const CAPTION_SIZE = 16;
const MUTED = {fill: colors.slate, text: colors.white};

export const usePlateHeight = () =>
  Math.min(112, useWindowDimensions().height * 0.125);

/** One player's name in their colour, large enough for the far side of a table. */
export default function NamePlate({player, caption, muted, ...props}) {
  const height = usePlateHeight();
  const room = useWindowDimensions().width - height * 0.55 - 5 * spacing.md;
  const {fill, text} = muted ? MUTED : paintOf(player);
  const twoLineSize = (height - CAPTION_SIZE - spacing.md) / 3;
  return (
    <Row
      gap="md"
      style={[styles.plate, {height, backgroundColor: fill}]}
      {...props}>
      <PlayerToken inverted={!muted} player={player} size={height * 0.55} />
      <Column fill>
        <FittedName
          name={nameOf(player)}
          width={room}
          min={twoLineSize}
          max={height * 0.44}
          color={text}
        />
        {Boolean(caption) && (
          <Lettering size={CAPTION_SIZE} color={text} numberOfLines={1}>
            {caption}
          </Lettering>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plate: {paddingHorizontal: spacing.md, borderRadius: radii.xl},
});
