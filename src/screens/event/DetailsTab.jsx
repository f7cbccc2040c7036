import {StyleSheet} from 'react-native';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import Button from '../../components/Button';
import Column from '../../components/Column';
import PoweredByBgg from '../../components/PoweredByBgg';
import ReportSheet from '../../components/ReportSheet';
import ScrollBody from '../../components/ScrollBody';
import {radii} from '../../theme';
import RegistrationDeck from '../decks/RegistrationDeck';
import AboutCard from './AboutCard';
import BringListCard from './bring/BringListCard';
import GamesCard from './GamesCard';
import PlaceCard from './PlaceCard';
import PlayersCard from './roster/PlayersCard';
import RemovedCard from './roster/RemovedCard';
import WaitlistCard from './roster/WaitlistCard';
import StillComingCard from './seat/StillComingCard';
import SummaryCard from './SummaryCard';
import SystemBanner from './SystemBanner';
import TablesCard from './tables/TablesCard';

/** Each card draws nothing until the event has something for it. */
export default function DetailsTab({event, invite, seat, sheets}) {
  const showsGames =
    event.games.length > 0 || event.tables.some(table => table.game);
  return (
    <Column fill style={styles.underHeader}>
      <ScrollBody>
        <SystemBanner event={event} />
        <StillComingCard {...{event, seat}} />
        <SummaryCard {...{event, invite, sheets}} />
        <AboutCard event={event} />
        <PlayersCard {...{event, sheets}} />
        <WaitlistCard {...{event, sheets}} />
        <PlaceCard event={event} />
        <RegistrationDeck event={event} />
        <GamesCard event={event} />
        <TablesCard {...{event, sheets}} />
        <BringListCard {...{event, sheets}} />
        <RemovedCard event={event} />
        {showsGames && <PoweredByBgg />}
        {!event.isHost && (
          <Button
            variant="quiet"
            icon={FlagIcon}
            title="Report this event"
            onPress={() =>
              sheets.open('report', {type: 'event', id: event.id, invite})
            }
          />
        )}
      </ScrollBody>
      <ReportSheet {...sheets.propsOf('report')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Cards slide away behind the header's round corners.
  underHeader: {marginTop: -radii.header},
});
