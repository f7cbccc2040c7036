import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SurfaceContext} from '../context/SurfaceContext';
import {colors, radii, spacing, TOUCH_SIZE} from '../theme';
import Column from './Column';
import Doodles from './Doodles';
import Row from './Row';
import Text from './Text';
import Wordmark from './Wordmark';

function Title({text}) {
  if (text === undefined) return <Wordmark />;
  return (
    <Text
      role={text ? 'heading' : undefined}
      variant="heading"
      numberOfLines={1}
      style={styles.title}>
      {text}
    </Text>
  );
}

/** The navy top of a screen: `centre`, else the title, else the wordmark. `flat` suits a navy page. */
export default function Header({
  title,
  centre,
  left,
  right,
  flat,
  doodleRows,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceContext value="navy">
      <View
        style={[
          styles.header,
          !flat && styles.rounded,
          {paddingTop: insets.top + spacing.sm},
          style,
        ]}>
        {!flat && <Doodles rows={doodleRows} />}
        <Row>
          <Row style={styles.side}>{left}</Row>
          <Column fill centred={!centre}>
            {centre ?? <Title text={title} />}
          </Column>
          <Row style={styles.side}>{right}</Row>
        </Row>
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  rounded: {
    overflow: 'hidden',
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.navy,
  },
  side: {minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE},
  title: {maxWidth: '100%'},
});
