import Column from '../../components/Column';
import {radii} from '../../theme';
import Lettering from './Lettering';
import {numberOf, paintOf} from './wording';

/** A player's colour and number. `inverted` suits a ground of that colour. */
export default function PlayerToken({player, size = 32, inverted, style}) {
  const {fill, text} = paintOf(player);
  return (
    <Column
      centred
      aria-hidden
      style={[
        {
          width: size,
          height: size,
          borderRadius: radii.pill,
          backgroundColor: inverted ? text : fill,
        },
        style,
      ]}>
      <Lettering size={size * 0.55} color={inverted ? fill : text}>
        {numberOf(player)}
      </Lettering>
    </Column>
  );
}
