import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';

/** The frame of a plain tool. */
export default function GameScreen({canReset, onReset, ...screen}) {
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
      {...screen}
    />
  );
}
