import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {useContentPadding} from './Page';

export default function ScrollBody({gap = 'md', contentStyle, ...props}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        useContentPadding(),
        {gap: spacing[gap]},
        contentStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
