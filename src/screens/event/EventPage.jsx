import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BackButton from '../../components/BackButton';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import OfflineNotice from '../../components/OfflineNotice';
import Page from '../../components/Page';
import SegmentedTabs from '../../components/SegmentedTabs';
import {useSheets} from '../../hooks/useSheets';
import {gameSystemColors, radii, spacing} from '../../theme';
import Capsule, {CAPSULE_HEIGHT} from './Capsule';
import ChatTab from './ChatTab';
import DetailsTab from './DetailsTab';
import HostActions from './host/HostActions';
import HostSheets from './host/HostSheets';
import GuestsSheet from './seat/GuestsSheet';
import SeatActions from './seat/SeatActions';
import {useMySeat} from './seat/useMySeat';
import ShareEventSheet from './ShareEventSheet';

const TABS = [
  {value: 'details', label: 'Details'},
  {value: 'chat', label: 'Chat'},
];

export default function EventPage({event, invite}) {
  const [tab, setTab] = useState('details');
  const sheets = useSheets();
  const seat = useMySeat(event, invite);
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const showsDetails = tab === 'details';
  const mayChat = event.isHost || Boolean(event.myRegistration);

  return (
    <Page clearance={bottom + CAPSULE_HEIGHT}>
      <Header
        left={<BackButton />}
        centre={<SegmentedTabs options={TABS} value={tab} onChange={setTab} />}
        right={
          <IconButton
            icon={ShareIcon}
            label="Share"
            onPress={() => sheets.open('share')}
          />
        }
        doodleRows={1}
        style={[
          styles.header,
          {backgroundColor: gameSystemColors[event.gameSystem].color},
        ]}>
        <OfflineNotice style={styles.offline} />
      </Header>
      {showsDetails ? (
        <DetailsTab {...{event, invite, seat, sheets}} />
      ) : (
        <ChatTab eventId={event.id} mayChat={mayChat} />
      )}
      {(showsDetails || !mayChat) && (
        <Capsule bottom={bottom}>
          {event.isHost ? (
            <HostActions {...{event, sheets}} />
          ) : (
            <SeatActions {...{event, seat, sheets}} />
          )}
        </Capsule>
      )}
      <ShareEventSheet {...{event, invite}} {...sheets.propsOf('share')} />
      <GuestsSheet {...{event, seat}} {...sheets.propsOf('guests')} />
      {event.isHost && <HostSheets {...{event, sheets}} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {zIndex: 1, gap: spacing.sm, paddingBottom: 12},
  offline: {borderRadius: radii.pill},
});
