import {StyleSheet} from 'react-native';
import {colors, radii} from '../theme';
import Column from './Column';
import Row from './Row';
import Text from './Text';

/** Two tiles a row, inside a light card. `facts` are `{icon, label, value, detail?}`. */
export default function FactTiles({facts}) {
  return (
    <Row wrap style={styles.tiles}>
      {facts.map(({icon: Icon, label, value, detail}) => (
        <Column key={label} accessible style={styles.tile}>
          <Row gap="xs">
            <Icon size={14} color={colors.quiet} strokeWidth={2} />
            <Text variant="caption" tone="quiet">
              {label}
            </Text>
          </Row>
          <Text variant="bodyStrong" numberOfLines={2}>
            {value}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" tone="quiet">
              {detail}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    width: '40%',
    gap: 2,
    padding: 10,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
