import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {SurfaceContext} from '../../context/SurfaceContext';
import {colors, radii, shadows, spacing} from '../../theme';
import {describePlace} from '../../utils/events';
import SpotEvent from './SpotEvent';

/** The card of a chosen pin, which steps through the events that share it. */
export default function SpotCard({events, onClose}) {
  const [step, setStep] = useState(0);
  const count = events.length;
  const index = step % count;

  return (
    <Column style={styles.spot}>
      <SurfaceContext value="navy">
        <Row style={styles.bar}>
          <Column fill aria-live="polite">
            <Text variant="label" numberOfLines={1}>
              {describePlace(events[index])}
            </Text>
            {count > 1 && (
              <Text variant="caption" tone="accent">
                {index + 1} of {count} events here
              </Text>
            )}
          </Column>
          {count > 1 && (
            <>
              <IconButton
                plain
                icon={ChevronLeftIcon}
                label="Previous event here"
                onPress={() => setStep(index + count - 1)}
              />
              <IconButton
                plain
                icon={ChevronRightIcon}
                label="Next event here"
                onPress={() => setStep(index + 1)}
              />
            </>
          )}
          <IconButton
            plain
            icon={XMarkIcon}
            label="Close card"
            onPress={onClose}
          />
        </Row>
      </SurfaceContext>
      <SpotEvent event={events[index]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  spot: {
    padding: 2,
    borderRadius: radii.xl + 2,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
  bar: {gap: 0, paddingLeft: spacing.md},
});
