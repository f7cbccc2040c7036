import {DIFFICULTIES} from '@tablemoot/rules/events';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import FactTiles from '../../components/FactTiles';
import {useVenueTime} from '../../hooks/useVenueTime';
import {daysBetween} from '../../utils/wallClock';

const DAY_MS = 86_400_000;
const NO_BREAK = '\u00a0';

function describeHours(event, {day, clock, zone}) {
  const {localStart, localEnd} = event;
  const lastsDays = new Date(event.endsAt) - new Date(event.startsAt) >= DAY_MS;
  // A narrow tile must not part a time from its AM or PM.
  const [start, end] = [localStart, localEnd].map(time =>
    clock(time).replace(' ', NO_BREAK),
  );
  const [bareStart, halfOfDay] = start.split(NO_BREAK);
  const isOneHalf =
    halfOfDay &&
    end.endsWith(halfOfDay) &&
    daysBetween(localStart, localEnd) === 0;
  const hours = `${isOneHalf ? bareStart : start} – ${lastsDays ? `${day(localEnd)}, ` : ''}${end}`;
  return [hours, zone(event.timezone)].filter(Boolean).join('\n');
}

export default function EventFacts({event}) {
  const venueTime = useVenueTime();
  const {location, waitlistCount} = event;
  const {label, meaning} = DIFFICULTIES[event.difficulty];
  const facts = [
    {
      icon: CalendarIcon,
      label: 'When',
      value: venueTime.day(event.localStart),
      detail: describeHours(event, venueTime),
    },
    {
      icon: MapPinIcon,
      label: 'Where',
      value:
        location.label ??
        (location.kind === 'home' ? 'A home' : location.address),
      detail: location.town,
    },
    {
      icon: UserGroupIcon,
      label: 'Seats',
      value: `${event.goingCount} of ${event.playerLimit} taken`,
      detail:
        waitlistCount > 0
          ? `${waitlistCount} on the waitlist`
          : event.maxGuests > 0 && 'Guests welcome',
    },
    {
      icon: AcademicCapIcon,
      label: 'Difficulty',
      value: label,
      detail: meaning[0].toUpperCase() + meaning.slice(1),
    },
  ];
  return <FactTiles facts={facts} />;
}
