import {StyleSheet, View} from 'react-native';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';
import Button from '../../components/Button';
import Column from '../../components/Column';
import IconDisc from '../../components/IconDisc';
import Text from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {colors, radii, spacing} from '../../theme';

const PROBLEMS = {
  denied: 'Camera access is off. Type the number under the barcode instead.',
  unavailable:
    'The camera is not available. Type the number under the barcode instead.',
};

export default function Viewfinder({onScan}) {
  const {BarcodeCamera, links} = useServices();

  const renderProblem = problem => (
    <>
      <IconDisc icon={ViewfinderCircleIcon} />
      <Text variant="small" align="center">
        {PROBLEMS[problem]}
      </Text>
      {problem === 'denied' && (
        <Button
          variant="secondary"
          title="Open Settings"
          onPress={links.openSettings}
        />
      )}
    </>
  );

  return (
    <Column centred gap="md" style={styles.window}>
      <BarcodeCamera onScan={onScan} renderProblem={renderProblem}>
        <View style={styles.target} />
        <Text variant="label" align="center" style={styles.hint}>
          Hold the barcode in the frame
        </Text>
      </BarcodeCamera>
    </Column>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.ink,
  },
  target: {
    width: '85%',
    aspectRatio: 2.2,
    borderWidth: 3,
    borderRadius: radii.lg,
    borderColor: colors.amber,
  },
  hint: {
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.ink,
  },
});
