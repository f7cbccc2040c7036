import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet} from 'react-native';
import Column from '../../../components/Column';
import {colors, radii, spacing, TOUCH_SIZE} from '../../../theme';
import {joinFacts} from '../../../utils/wording';
import Lettering, {sizeToFit} from '../Lettering';
import Pop from '../picker/Pop';
import {describeDraw, headlineOf} from '../wording';
import {useStageLayout} from './useStageLayout';
import {floodOf} from './verdict';

const ROOM_NEEDED = 104;

/** The result in words: large where the marks leave room, and otherwise in the top bar. */
export default function Caption({result, drawnAt, strip}) {
  const layout = useStageLayout();
  const isFocused = useIsFocused();
  const [headline, detail] = headlineOf(result);
  const color = floodOf(result)?.text ?? colors.white;
  const hasRoom = strip.height >= ROOM_NEEDED;

  return (
    <Column
      centred
      accessible
      role="alert"
      testID="picker-result"
      aria-label={describeDraw(result)}
      style={[
        styles.caption,
        hasRoom ? strip : {top: layout.barTop, height: TOUCH_SIZE},
      ]}>
      {isFocused && color !== colors.white && (
        <StatusBar barStyle="dark-content" />
      )}
      <Pop style={!hasRoom && styles.pill}>
        <Lettering
          align="center"
          color={hasRoom ? color : colors.white}
          size={sizeToFit(headline, layout.width - 2 * spacing.lg, {
            min: 18,
            max: hasRoom ? Math.min(76, strip.height * 0.5) : 18,
          })}>
          {headline}
        </Lettering>
        <Lettering
          align="center"
          color={hasRoom ? color : colors.quietOnNavy}
          size={hasRoom ? 22 : 12}>
          {joinFacts(detail, drawnAt)}
        </Lettering>
      </Pop>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  pill: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
