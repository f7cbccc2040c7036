import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';

/** The frame of a plain tool. `previous` and `next` are its two buttons' props. */
export default function GameScreen({
  canReset,
  onReset,
  previous,
  next,
  ...screen
}) {
  return (
    <Screen
      surface="navy"
      worksOffline
      right={
        <IconButton
          icon={ArrowPathIcon}
          label="Reset"
          disabled={!canReset}
          onPress={onReset}
        />
      }
      footer={
        <Row>
          <Button variant="secondary" title="Previous" {...previous} />
          <Button fill variant="accent" {...next} />
        </Row>
      }
      {...screen}
    />
  );
}
