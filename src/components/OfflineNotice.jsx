import {StyleSheet} from 'react-native';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import {useOnline} from '../hooks/useOnline';
import {OFFLINE_MESSAGE} from '../services/api';
import {spacing} from '../theme';
import Banner from './Banner';

export default function OfflineNotice({style = styles.belowHeader}) {
  return useOnline() ? null : (
    <Banner
      icon={SignalSlashIcon}
      tone="warning"
      text={OFFLINE_MESSAGE}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  belowHeader: {marginHorizontal: spacing.md, marginVertical: spacing.sm},
});
