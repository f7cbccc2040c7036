import {Modal, ScrollView, StyleSheet} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/QuestionMarkCircleIcon';
import {colors, spacing, tones} from '../theme';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import IconDisc from './IconDisc';
import Row from './Row';
import Text from './Text';

export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  onAnswer,
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Column centred gap="sm">
            <IconDisc
              size={64}
              icon={
                destructive ? ExclamationTriangleIcon : QuestionMarkCircleIcon
              }
              tone={destructive ? tones.error : tones.neutral}
            />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text variant="small" tone="quiet" align="center">
              {message}
            </Text>
          </Column>
          <Row wrap>
            <Button
              variant="secondary"
              title={cancelLabel}
              onPress={() => onAnswer(false)}
              style={styles.answer}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              title={confirmLabel}
              onPress={() => onAnswer(true)}
              style={styles.answer}
            />
          </Row>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {backgroundColor: colors.scrim},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    paddingTop: spacing.lg,
  },
  answer: {flexGrow: 1},
});
