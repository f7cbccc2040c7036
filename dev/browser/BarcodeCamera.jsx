import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Chip from '../../src/components/Chip';
import Row from '../../src/components/Row';
import {BOX_CODES} from '../providers/bggCatalogue.mjs';

/** Tapping a box stands in for holding it up. Blocking the site's camera refuses it. */
export default function BarcodeCamera({onScan, renderProblem, children}) {
  const [permission, setPermission] = useState(null);
  useEffect(() => {
    navigator.permissions.query({name: 'camera'}).then(
      ({state}) => setPermission(state),
      () => setPermission('prompt'),
    );
  }, []);

  if (!permission) return null;
  if (permission === 'denied') return renderProblem('denied');
  return (
    <>
      {children}
      <Row wrap style={styles.boxes}>
        {Object.entries(BOX_CODES).map(([name, code]) => (
          <Chip
            key={code}
            text={name}
            label={`Hold up ${name}`}
            onPress={() => onScan(code)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  boxes: {justifyContent: 'center'},
});
