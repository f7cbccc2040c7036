import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {countOf} from '@tablemoot/rules/text';
import {tones} from '../theme';
import {joinFacts} from './wording';

export const describeSystem = ({gameSystem, format}) =>
  joinFacts(GAME_SYSTEMS[gameSystem].label, format);

export function describeSeats({
  status,
  playerLimit,
  goingCount,
  waitlistCount,
}) {
  if (status === 'cancelled') return {text: 'Cancelled', tone: tones.error};
  if (status === 'completed')
    return {text: `${goingCount} played`, tone: tones.neutral};
  if (goingCount < playerLimit)
    return {
      text: `${countOf(playerLimit - goingCount, 'seat')} left`,
      tone: tones.success,
    };
  return {
    text: waitlistCount > 0 ? `Full, ${waitlistCount} waiting` : 'Full',
    tone: tones.warning,
  };
}

export function describeRole({isHost, myRegistration, status}) {
  if (status !== 'scheduled') return null;
  return isHost
    ? 'Hosting'
    : {going: 'Going', waitlist: 'Waiting'}[myRegistration?.status];
}

export function describePlace({location, distanceKm}) {
  const place =
    location.label ?? location.address ?? `A home in ${location.town}`;
  if (distanceKm === undefined) return place;
  // Neither a home nor the phone is placed more closely than a kilometre.
  return `${distanceKm < 1 ? 'Under 1' : distanceKm} km · ${place}`;
}
