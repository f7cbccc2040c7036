import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import HistoryButton from './HistoryButton';
import ResultActions from './ResultActions';
import RosterBar from './RosterBar';
import {useIsTyping} from './useIsTyping';

/** The frame of a picker that draws from the roster. `action` is its main button. */
export default function PickerScreen({
  title,
  picker,
  controls,
  action,
  problem,
  onAgain = action.onPress,
  children,
}) {
  const {result, isRunning} = picker;
  // On a small phone, the keyboard needs the room that the controls take.
  const isTyping = useIsTyping();
  useAnnouncement(problem);
  return (
    <Screen
      surface="navy"
      worksOffline
      title={title}
      right={<HistoryButton disabled={isRunning} />}
      headerContent={
        !isTyping && (
          <Column gap="sm" style={isRunning && styles.locked}>
            <RosterBar disabled={isRunning} />
            {controls}
          </Column>
        )
      }
      footer={
        result ? (
          <ResultActions result={result} onAgain={onAgain} />
        ) : (
          <>
            {problem && (
              <Text role="alert" variant="small" tone="error" align="center">
                {problem}
              </Text>
            )}
            <Button variant="accent" disabled={isRunning} {...action} />
          </>
        )
      }>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  locked: {pointerEvents: 'none'},
});
