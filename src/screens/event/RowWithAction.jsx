import {StyleSheet} from 'react-native';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';

/** A row with a control beside it, not inside it, so that each is its own target. */
export default function RowWithAction({children, ...row}) {
  return (
    <Row>
      <ListRow
        bare
        trailing={children ? null : undefined}
        style={styles.row}
        {...row}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1},
});
