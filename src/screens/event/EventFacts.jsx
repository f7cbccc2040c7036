import {DIFFICULTIES} from '@tablemoot/rules/events';
import AcademicCapIcon from 'react-native-heroicons/outline/AcademicCapIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import FactTiles from '../../components/FactTiles';
import {useVenueTime} from '../../hooks/useVenueTime';

const DAY_MS = 86_400_000;

function describeHours(event, {day, zone, ...venueTime}) {
  // A narrow tile must not part a time from its AM or PM.
  const clock = time => venueTime.clock(time).replace(' ', '\u00a0');
  const lastsDays = new Date(event.endsAt) - new Date(event.startsAt) >= DAY_MS;
  const end = `${lastsDays ? `${day(event.localEnd)}, ` : ''}${clock(event.localEnd)}`;
  return [`${clock(event.localStart)} – ${end}`, zone(event.timezone)]
    .filter(Boolean)
    .join('\n');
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
